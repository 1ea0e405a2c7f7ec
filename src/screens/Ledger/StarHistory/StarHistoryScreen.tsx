import { getMembershipId } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { DayList } from '../../../components/common/DayList/DayList';
import {
  LoadFallback,
  ScrollableLoadFallback,
} from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { Button } from '../../../components/ui/Button/Button';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { HeroBar } from '../../../components/ui/Hero/HeroBar';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useUserId } from '../../../hooks/common/useUserId';
import { useDocument } from '../../../hooks/data/useDocument';
import { usePagedQuery } from '../../../hooks/data/usePagedQuery';
import { useQuery } from '../../../hooks/data/useQuery';
import { useMembers } from '../../../hooks/groups/useMembers';
import {
  buildMemberLedgerQuery,
  buildMemberRedemptionsQuery,
} from '../../../queries/rewardQueries';
import type { RootScreenProps } from '../../../routes/routes';
import { useStyles } from '../../../theme';
import { LedgerRow } from './LedgerRow';
import { buildStyles } from './StarHistory.styles';
import { StarTotals } from './StarTotals';

export function StarHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'StarHistory'>): ReactElement {
  const { groupId, userId } = route.params;
  const styles = useStyles(buildStyles);
  const isOwnHistory = useUserId() === userId;
  const { getMember } = useMembers(groupId);
  const membership = useDocument('memberships', getMembershipId(groupId, userId), groupId);
  const ledger = usePagedQuery(buildMemberLedgerQuery(groupId, userId));
  const redemptions = useQuery(buildMemberRedemptionsQuery(groupId, userId)).documents;
  const headerProps = {
    title: 'Star history',
    subtitle: isOwnHistory ? undefined : getMember(userId).name,
    onBack: navigation.goBack,
  };

  const emptyState = (
    <EmptyState
      emoji="🌟"
      title="No stars yet"
      text="Stars arrive here when a task is approved."
      actions={
        isOwnHistory && (
          <Button
            label="Find a task"
            onPress={() => navigation.popTo('GroupHome', { groupId, screen: 'Tasks' })}
          />
        )
      }
    />
  );

  if (!membership.document) {
    return (
      <Screen header={<ScreenHeader variant="tinted" {...headerProps} />}>
        <ScrollableLoadFallback state={membership}>{emptyState}</ScrollableLoadFallback>
      </Screen>
    );
  }

  return (
    <Screen header={<HeroBar {...headerProps} />}>
      <DayList
        pages={ledger}
        getTime={entry => entry.at}
        renderRow={entry => (
          <LedgerRow
            entry={entry}
            redemptionState={redemptions.find(({ id }) => id === entry.refId)?.state}
            getMember={getMember}
          />
        )}
        ListHeaderComponent={<StarTotals membership={membership.document} />}
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={<LoadFallback state={ledger}>{emptyState}</LoadFallback>}
      />
    </Screen>
  );
}
