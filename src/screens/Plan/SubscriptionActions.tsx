import type { Entitlement } from '@tallystar/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListCard } from '../../components/ListCard/ListCard';
import { ListRow } from '../../components/ListRow/ListRow';
import { showToast } from '../../components/Toast/showToast';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction';
import { useOfflineReason } from '../../hooks/session/useConnectivity';
import { useServices } from '../../hooks/useServices';
import type { RestoreOutcome } from '../../services/billing/BillingService';
import { useAppTheme } from '../../theme';
import { describeRenewal, PENDING_PURCHASE_MESSAGE, STORE_NAMES } from './billingText';

interface SubscriptionActionsProps {
  /** Null for a user who has never subscribed. */
  entitlement: Entitlement | null;
  now: number;
}

const RESTORE_TOASTS: Record<
  Exclude<RestoreOutcome, 'cancelled'>,
  Parameters<typeof showToast>[0]
> = {
  restored: { tone: 'success', title: 'Premium restored' },
  pending: { tone: 'info', ...PENDING_PURCHASE_MESSAGE },
  nothingToRestore: {
    tone: 'info',
    title: 'Nothing to restore',
    message: "This phone's store account has no active subscription.",
  },
};

export function SubscriptionActions({ entitlement, now }: SubscriptionActionsProps): ReactElement {
  const { colors } = useAppTheme();
  const { billing, openUrl } = useServices();
  const offlineReason = useOfflineReason();
  const openLink = useAsyncAction(openUrl);
  const restorePurchases = useAsyncAction(async () => {
    const outcome = await billing.restore();
    if (outcome !== 'cancelled') {
      showToast(RESTORE_TOASTS[outcome]);
    }
  });

  return (
    <ListCard>
      {entitlement && (
        <ListRow
          role="link"
          leading={<IconTile icon={CreditCard} />}
          title="Manage subscription"
          subtitle={`${describeRenewal(entitlement, now)} · ${STORE_NAMES[entitlement.billingStore]}`}
          hasChevron
          onPress={() => openLink.run(billing.getManagementUrl(entitlement.billingStore))}
        />
      )}
      <ListRow
        leading={<IconTile icon={RotateCcw} isDimmed={!!offlineReason} />}
        title="Restore purchases"
        subtitle={offlineReason}
        trailing={restorePurchases.isRunning && <ActivityIndicator color={colors.primary} />}
        disabled={!!offlineReason}
        onPress={restorePurchases.run}
      />
    </ListCard>
  );
}
