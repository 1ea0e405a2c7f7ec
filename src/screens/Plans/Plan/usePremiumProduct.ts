import { useEffect, useEffectEvent, useState } from 'react';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import type { PremiumProduct } from '../../../services/billing/BillingService';

export interface ProductState {
  product: PremiumProduct | null;
  errorMessage: string | undefined;
  retry(): void;
}

/** Asks the store for the price while `isEnabled`, and again after reconnecting. */
export function usePremiumProduct(isEnabled: boolean): ProductState {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [product, setProduct] = useState<PremiumProduct | null>(null);
  const { run: loadProduct, errorMessage } = useAsyncAction(
    async () => setProduct(await billing.getProduct()),
    { errorDisplay: 'inline' },
  );

  const shouldLoad = isEnabled && isOnline && product === null;
  const startLoading = useEffectEvent(loadProduct);
  useEffect(() => {
    if (shouldLoad) {
      void startLoading();
    }
  }, [shouldLoad]);

  return { product, errorMessage, retry: loadProduct };
}
