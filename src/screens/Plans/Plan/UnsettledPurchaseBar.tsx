import type { ReactElement } from 'react';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useAppDispatch } from '../../../hooks/common/storeHooks';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { purchaseSettled, type UnsettledPurchase } from '../../../redux/plans/purchaseSlice';
import { PENDING_PURCHASE_MESSAGE } from './billingText';
import { useRestorePurchases } from './useRestorePurchases';

/** Replaces Subscribe, so that the user does not pay twice. */
export function UnsettledPurchaseBar({
  outcome,
}: Pick<UnsettledPurchase, 'outcome'>): ReactElement {
  const dispatch = useAppDispatch();
  const offlineReason = useOfflineReason();
  const restorePurchases = useRestorePurchases();
  const isPending = outcome === 'pending';

  return (
    <BottomActionBar hint={offlineReason}>
      {isPending ? (
        <Notice title={PENDING_PURCHASE_MESSAGE.title} text={PENDING_PURCHASE_MESSAGE.message} />
      ) : (
        <Notice
          tone="warning"
          title="We're still confirming your payment"
          text="Premium starts once that's done, so don't pay again."
        />
      )}
      <ButtonRow>
        <Button
          label="Check again"
          variant="tint"
          size="small"
          isLoading={restorePurchases.isRunning}
          disabled={!!offlineReason}
          onPress={restorePurchases.run}
        />
        {/* The App Store never reports that a parent declined. */}
        {isPending && (
          <Button
            label="It was declined"
            variant="outline"
            size="small"
            onPress={() => dispatch(purchaseSettled())}
          />
        )}
      </ButtonRow>
    </BottomActionBar>
  );
}
