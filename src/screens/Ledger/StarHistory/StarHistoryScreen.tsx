import { getMembershipId, isRevocableByTasker, type LedgerEntry } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { DayList } from '../../../components/common/DayList/DayList';
import {
  LoadFallback,
  ScrollableLoadFallback,
} from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { PendingStarsNotice } from '../../../components/outbox/PendingStarsNotice/PendingStarsNotice';
import { Button } from '../../../components/ui/Button/Button';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { HeroBar } from '../../../components/ui/Hero/HeroBar';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useNow } from '../../../hooks/common/useNow';
import { useUserId } from '../../../hooks/common/useUserId';
import { useDocument } from '../../../hooks/data/useDocument';
import { usePagedQuery } from '../../../hooks/data/usePagedQuery';
import { useQuery } from '../../../hooks/data/useQuery';
import { useGroup } from '../../../hooks/groups/useGroup';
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
import { UndoApprovalSheet } from './UndoApprovalSheet';

/** Equal for an approval row and its reversal. */
function getApprovalKey({ refId, approval }: LedgerEntry): string {
  return `${refId}_${approval?.submissionNumber}`;
}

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
  const { membership: myMembership, isAdmin } = useGroup(groupId);
  const now = useNow();
  const [entryToUndo, setEntryToUndo] = useState<LedgerEntry | null>(null);
  // A reversal is newer than its approval, so it has loaded whenever the approval has.
  const reversedKeys = new Set(
    ledger.documents.filter(({ reason }) => reason === 'reversal').map(getApprovalKey),
  );
  function canUndo(entry: LedgerEntry): boolean {
    return (
      entry.approval !== null &&
      !reversedKeys.has(getApprovalKey(entry)) &&
      (isAdmin || (isOwnHistory && isRevocableByTasker(entry.approval, now)))
    );
  }

  const hasUndoColumn = ledger.documents.some(canUndo);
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

  function renderRow(entry: LedgerEntry): ReactElement {
    return (
      <LedgerRow
        entry={entry}
        isReversed={reversedKeys.has(getApprovalKey(entry))}
        redemptionState={redemptions.find(({ id }) => id === entry.refId)?.state}
        now={now}
        getMember={getMember}
        hasUndoColumn={hasUndoColumn}
        onUndo={canUndo(entry) ? setEntryToUndo : undefined}
      />
    );
  }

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
        renderRow={renderRow}
        ListHeaderComponent={
          <>
            <StarTotals membership={membership.document} />
            {isOwnHistory && <PendingStarsNotice groupId={groupId} style={styles.pendingStars} />}
          </>
        }
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={<LoadFallback state={ledger}>{emptyState}</LoadFallback>}
      />
      {myMembership && entryToUndo?.approval && (
        <UndoApprovalSheet
          entry={entryToUndo}
          approval={entryToUndo.approval}
          tasker={membership.document}
          actor={myMembership}
          now={now}
          onClose={() => setEntryToUndo(null)}
        />
      )}
    </Screen>
  );
}
