import type { DaySummary, Membership } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UserAvatar } from '../../../components/accounts/UserAvatar/UserAvatar';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { GoalCard } from '../../../components/rewards/GoalCard/GoalCard';
import { StreakPill } from '../../../components/statistics/StreakPill/StreakPill';
import { TodayItemRow } from '../../../components/today/TodayItemRow/TodayItemRow';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import { formatDayStatus } from '../../../format/formatAgenda';
import { useAccountName } from '../../../hooks/family/useAccountName';
import { useStreak } from '../../../hooks/statistics/useStreak';
import { useAgenda } from '../../../hooks/today/useAgenda';
import { useTodayList } from '../../../hooks/today/useTodayList';
import { useStyles } from '../../../theme';
import { buildStyles } from './BoardColumn.styles';
import { FailedEntriesNotice } from './FailedEntriesNotice';

const STATUS_EMOJIS = { finished: '🎉', empty: '🌤️', absent: '🏖️' };

function MemberStreak({ membership }: { membership: Membership }): ReactElement {
  return <StreakPill dayCount={useStreak(membership.groupId, membership.userId)} />;
}

function DayStatusCard({ summary }: { summary: DaySummary }): ReactElement | null {
  const styles = useStyles(buildStyles);
  // `status` ignores undated work, which the column lists with the rest.
  if (summary.status === 'pending' || summary.nextTitle !== null) {
    return null;
  }
  return (
    <Card variant="tint" contentStyle={styles.status}>
      <AppText aria-hidden variant="display">
        {STATUS_EMOJIS[summary.status]}
      </AppText>
      <AppText variant="heading" tone="onTint">
        {formatDayStatus(summary)}
      </AppText>
    </Card>
  );
}

/** The enclosing user's day. */
export function BoardColumn(): ReactElement {
  const styles = useStyles(buildStyles);
  const name = useAccountName();
  const agenda = useAgenda();
  const { items, summary, retainTask } = useTodayList(agenda);
  const ownItems = items.filter(({ section }) => section !== 'available');
  const membership = agenda.groups[0]?.membership;

  return (
    <View testID={`board-column-${agenda.userId}`} style={styles.column}>
      <View style={styles.heading}>
        <UserAvatar size="large" />
        <View style={styles.names}>
          <AppText role="heading" variant="heading" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          {membership && <MemberStreak membership={membership} />}
        </View>
        {membership && <StarPill stars={membership.starBalance} size="large" />}
      </View>
      {ownItems.length > 0 && (
        <ListCard>
          {ownItems.map(item => (
            <TodayItemRow key={item.id} item={item} agenda={agenda} onCirclePress={retainTask} />
          ))}
        </ListCard>
      )}
      <FailedEntriesNotice />
      <LoadFallback state={agenda}>{summary && <DayStatusCard summary={summary} />}</LoadFallback>
      {membership && <GoalCard membership={membership} />}
    </View>
  );
}
