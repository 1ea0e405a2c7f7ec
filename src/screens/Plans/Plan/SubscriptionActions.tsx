import type { Entitlement } from '@tallystar/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { joinDetails, preventBreaksInShortDetails } from '../../../format';
import { describeRenewal } from '../../../format/formatRenewal';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { useAppTheme } from '../../../theme';
import { describeStore } from './billingText';
import { useRestorePurchases } from './useRestorePurchases';

interface SubscriptionActionsProps {
  /** Null for a user who has never subscribed. */
  entitlement: Entitlement | null;
  now: number;
}

export function SubscriptionActions({ entitlement, now }: SubscriptionActionsProps): ReactElement {
  const { colors } = useAppTheme();
  const { billing, openUrl } = useServices();
  const offlineReason = useOfflineReason();
  const openLink = useAsyncAction(openUrl);
  const restorePurchases = useRestorePurchases();

  return (
    <ListCard>
      {entitlement && (
        <ListRow
          role="link"
          leading={<IconTile icon={CreditCard} />}
          title="Manage subscription"
          subtitle={preventBreaksInShortDetails(
            joinDetails(describeRenewal(entitlement, now), describeStore(entitlement)),
          )}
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
