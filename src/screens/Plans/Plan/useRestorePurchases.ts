import { useAsyncAction, type AsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useAppStore } from '../../../hooks/common/storeHooks';
import { useServices } from '../../../hooks/common/useServices';
import { purchaseSettled, selectUnsettledOutcome } from '../../../redux/plans/purchaseSlice';
import type { RestoreOutcome } from '../../../services/billing/BillingService';
import { showToast } from '../../../toast/showToast';
import { PENDING_PURCHASE_MESSAGE } from './billingText';

type ToastContent = Parameters<typeof showToast>[0];

const RESTORE_TOASTS: Record<Exclude<RestoreOutcome, 'cancelled'>, ToastContent> = {
  restored: { tone: 'success', title: 'Premium restored' },
  pending: { tone: 'info', ...PENDING_PURCHASE_MESSAGE },
  nothingToRestore: {
    tone: 'info',
    title: 'Nothing to restore',
    message: "This device's store account has no active subscription.",
  },
};

export function useRestorePurchases(): AsyncAction<[], void> {
  const { billing } = useServices();
  const store = useAppStore();
  return useAsyncAction(async () => {
    const storeOutcome = await billing.restore();
    // The App Store does not list a purchase that awaits a parent's approval.
    const isPending = selectUnsettledOutcome(store.getState(), Date.now()) === 'pending';
    const outcome = storeOutcome === 'nothingToRestore' && isPending ? 'pending' : storeOutcome;
    if (outcome === 'restored' || outcome === 'nothingToRestore') {
      store.dispatch(purchaseSettled());
    }
    if (outcome !== 'cancelled') {
      showToast(RESTORE_TOASTS[outcome]);
    }
  });
}
