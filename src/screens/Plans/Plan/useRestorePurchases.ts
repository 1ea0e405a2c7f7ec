import { useAsyncAction, type AsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';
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
    message: "This phone's store account has no active subscription.",
  },
};

export function useRestorePurchases(): AsyncAction<[], void> {
  const { billing } = useServices();
  return useAsyncAction(async () => {
    const outcome = await billing.restore();
    if (outcome !== 'cancelled') {
      showToast(RESTORE_TOASTS[outcome]);
    }
  });
}
