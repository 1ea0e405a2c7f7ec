import { useState, type ReactElement } from 'react';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import type { PurchaseOutcome } from '../../../services/billing/BillingService';
import { showToast } from '../../../toast/showToast';
import { formatProductPrice, PENDING_PURCHASE_MESSAGE } from './billingText';
import type { ProductState } from './usePremiumProduct';
import { useRestorePurchases } from './useRestorePurchases';

interface SubscribeBarProps {
  productState: ProductState;
  onPurchased: () => void;
}

/** Its parent unmounts it when the listener reports an active entitlement. */
export function SubscribeBar({ productState, onPurchased }: SubscribeBarProps): ReactElement {
  const { product } = productState;
  const { billing } = useServices();
  const offlineReason = useOfflineReason();
  const restorePurchases = useRestorePurchases();
  const [lastOutcome, setLastOutcome] = useState<PurchaseOutcome | null>(null);
  const purchase = useAsyncAction(
    async () => {
      setLastOutcome(null);
      const outcome = await billing.purchase();
      setLastOutcome(outcome);
      if (outcome === 'purchased') {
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

  if (lastOutcome === 'unconfirmed') {
    return (
      <BottomActionBar hint={offlineReason}>
        <Notice
          tone="warning"
          title="We're still confirming your payment"
          text="Premium starts once that's done, so don't pay again."
        />
        <Button
          label="Check again"
          variant="tint"
          isLoading={restorePurchases.isRunning}
          disabled={!!offlineReason}
          onPress={restorePurchases.run}
        />
      </BottomActionBar>
    );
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
      {lastOutcome === 'pending' && (
        <Notice title={PENDING_PURCHASE_MESSAGE.title} text={PENDING_PURCHASE_MESSAGE.message} />
      )}
      {!!purchase.errorMessage && <Notice tone="danger" text={purchase.errorMessage} />}
      <Button
        label={product ? `Subscribe · ${formatProductPrice(product)}` : 'Subscribe'}
        isLoading={
          purchase.isRunning || lastOutcome === 'purchased' || (!product && !offlineReason)
        }
        disabled={!!offlineReason}
        onPress={purchase.run}
      />
    </BottomActionBar>
  );
}
