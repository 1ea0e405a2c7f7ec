import { useState, type ReactElement } from 'react';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { PagingIndicator } from '../../../components/common/PagingIndicator/PagingIndicator';
import { PartialListNotice } from '../../../components/common/PartialListNotice/PartialListNotice';
import { Screen } from '../../../components/common/Screen/Screen';
import { AdminOnlyState } from '../../../components/groups/AdminOnlyState/AdminOnlyState';
import { RedemptionCard } from '../../../components/rewards/RedemptionCard/RedemptionCard';
import { Badge } from '../../../components/ui/Badge/Badge';
import { Button } from '../../../components/ui/Button/Button';
import { CardList } from '../../../components/ui/CardList/CardList';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { formatNumber } from '../../../format';
import { useNow } from '../../../hooks/common/useNow';
import { usePagedQuery } from '../../../hooks/data/usePagedQuery';
import { useQuery } from '../../../hooks/data/useQuery';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useQueueMembers } from '../../../hooks/groups/useQueueMembers';
import { useAppendOnlyList } from '../../../hooks/ui/useAppendOnlyList';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import {
  buildPendingRedemptionsQuery,
  buildSettledRedemptionsQuery,
} from '../../../queries/rewardQueries';
import type { RootScreenProps } from '../../../routes/routes';
import { buildFulfillmentRows, type FulfillmentRow } from './buildFulfillmentRows';
import { CancelRedemptionSheet } from './CancelRedemptionSheet';
import { CashOwedCard } from './CashOwedCard';
import { FulfillSheet } from './FulfillSheet';
import type { SettlementSelection } from './PendingRedemptionCard';
import { QueuedRedemptionCard } from './QueuedRedemptionCard';

export function FulfillmentScreen({
  navigation,
  route,
}: RootScreenProps<'Fulfillment'>): ReactElement {
  const { groupId } = route.params;
  useHeaderToasts();
  const now = useNow();
  const { membership, isAdmin } = useGroup(groupId);
  const queue = useQuery(buildPendingRedemptionsQuery(groupId));
  const history = usePagedQuery(buildSettledRedemptionsQuery(groupId));
  const { getMember } = useQueueMembers(
    groupId,
    queue.documents.flatMap(({ userId }) => userId ?? []),
  );
  // The sheets belong to the screen, since a row can leave the list before its reply arrives.
  const [selection, setSelection] = useState<SettlementSelection | null>(null);
  const pendingRedemptions = [...queue.documents].sort(
    (first, second) => first.redeemedAt - second.redeemedAt,
  );
  // A notification can change `groupId` while the screen is open.
  const queuedRedemptions = useAppendOnlyList(pendingRedemptions)
    .map(({ item }) => item)
    .filter(redemption => redemption.groupId === groupId);
  const pendingCount = pendingRedemptions.length;

  if (membership && !isAdmin) {
    return (
      <Screen header={<ScreenHeader title="Fulfillment" onBack={navigation.goBack} />}>
        <AdminOnlyState />
      </Screen>
    );
  }

  function closeSheet(): void {
    setSelection(current => current && { ...current, action: null });
  }

  function renderRow({ item: row }: { item: FulfillmentRow }): ReactElement {
    switch (row.type) {
      case 'partialNotice':
        return <PartialListNotice isPartial />;
      case 'cashOwed':
        return <CashOwedCard totals={row.totals} getMember={getMember} />;
      case 'queued':
        return (
          <QueuedRedemptionCard
            key={row.id}
            isPending={row.isPending}
            redemption={row.redemption}
            getMember={getMember}
            now={now}
            onSelect={setSelection}
          />
        );
      case 'emptyQueue':
        return (
          <EmptyState
            emoji="🎁"
            title="Nothing to hand over"
            text="Rewards wait here once they are redeemed or funded."
            actions={<Button label="Go back" variant="tint" onPress={navigation.goBack} />}
          />
        );
      case 'historyHeading':
        return <SectionTitle title="History" />;
      case 'settled':
        return <RedemptionCard redemption={row.redemption} getMember={getMember} now={now} />;
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Fulfillment"
          onBack={navigation.goBack}
          actions={
            pendingCount > 0 && (
              <Badge tone="info" label={`${formatNumber(pendingCount)} waiting`} />
            )
          }
        />
      }
    >
      {queue.status === 'ready' ? (
        <CardList
          data={buildFulfillmentRows({
            queuedRedemptions,
            pendingRedemptions,
            settledRedemptions: history.documents,
            isQueuePartial: queue.isPartial,
          })}
          getItemType={row => row.type}
          renderItem={renderRow}
          ListFooterComponent={<PagingIndicator paging={history} />}
          onEndReached={history.loadMore}
        />
      ) : (
        <ScrollableLoadFallback state={queue} />
      )}
      {selection && (
        <FulfillSheet
          key={selection.redemption.id}
          redemption={selection.redemption}
          getMember={getMember}
          isVisible={selection.action === 'fulfill'}
          onClose={closeSheet}
        />
      )}
      {selection?.action === 'cancel' && (
        <CancelRedemptionSheet
          redemption={selection.redemption}
          getMember={getMember}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
