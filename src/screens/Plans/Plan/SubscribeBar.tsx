import { useState, type ReactElement } from 'react';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../hooks/common/storeHooks';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useNow } from '../../../hooks/common/useNow';
import { useServices } from '../../../hooks/common/useServices';
import { purchaseDelayed, selectUnsettledOutcome } from '../../../redux/plans/purchaseSlice';
import { showToast } from '../../../toast/showToast';
import { formatProductPrice } from './billingText';
import { UnsettledPurchaseBar } from './UnsettledPurchaseBar';
import type { ProductState } from './usePremiumProduct';

interface SubscribeBarProps {
  productState: ProductState;
  onPurchased: () => void;
}

/** Its parent unmounts it when the listener reports an active entitlement. */
export function SubscribeBar({ productState, onPurchased }: SubscribeBarProps): ReactElement {
  const { product } = productState;
  const { billing } = useServices();
  const offlineReason = useOfflineReason();
  const dispatch = useAppDispatch();
  const now = useNow();
  const unsettledOutcome = useAppSelector(state => selectUnsettledOutcome(state, now));
  const [isPurchased, setIsPurchased] = useState(false);
  const purchase = useAsyncAction(
    async () => {
      const outcome = await billing.purchase();
      if (outcome === 'pending' || outcome === 'unconfirmed') {
        dispatch(purchaseDelayed({ outcome, purchasedAt: Date.now() }));
      }
      if (outcome === 'purchased') {
        setIsPurchased(true);
        onPurchased();
      }
      if (outcome === 'alreadySubscribed') {
        showToast({
          tone: 'info',
          title: 'You already have Premium',
          message: "You weren't charged again.",
        });
      }
    },
    { errorDisplay: 'inline' },
  );

  if (unsettledOutcome) {
    return <UnsettledPurchaseBar outcome={unsettledOutcome} />;
  }
  if (productState.errorMessage && !offlineReason) {
    return (
      <BottomActionBar hint={productState.errorMessage} hintTone="danger">
        <Button label="Try again" variant="tint" onPress={productState.retry} />
      </BottomActionBar>
    );
  }
  return (
    <BottomActionBar hint={offlineReason ?? 'Renews automatically. Cancel anytime.'}>
      {!!purchase.errorMessage && <Notice tone="danger" text={purchase.errorMessage} />}
      <Button
        label={product ? `Subscribe · ${formatProductPrice(product)}` : 'Subscribe'}
        isLoading={purchase.isRunning || isPurchased || (!product && !offlineReason)}
        disabled={!!offlineReason}
        onPress={purchase.run}
      />
    </BottomActionBar>
  );
}
