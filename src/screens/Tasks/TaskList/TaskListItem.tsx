import { listEnrolleeIds, type Task, type TaskBadge, type TaskListFilter } from '@tallystar/domain';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { AvatarStack } from '../../../components/ui/AvatarStack/AvatarStack';
import { Badge } from '../../../components/ui/Badge/Badge';
import { Card } from '../../../components/ui/Card/Card';
import { CountBadge } from '../../../components/ui/CountBadge/CountBadge';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import { formatCount, formatStars, preventBreaksAfterNumbers } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import type { MembersState } from '../../../hooks/groups/useMembers';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useAppTheme, useStyles } from '../../../theme';
import { describeTaskBadge } from './describeTaskBadge';
import { buildStyles } from './TaskListItem.styles';
import { summarizeParticipation, summarizeSchedule } from './taskSummaries';

interface TaskListItemProps {
  task: Task;
  filter: TaskListFilter;
  badge: TaskBadge | null;
  /** Null unless the user's own work is in progress. */
  tickedCount: number | null;
  unreadCount: number;
  now: number;
  getMember: MembersState['getMember'];
}

const MAX_AVATAR_COUNT = 3;

export const TaskListItem = memo(function TaskListItem({
  task,
  filter,
  badge,
  tickedCount,
  unreadCount,
  now,
  getMember,
}: TaskListItemProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const isNarrow = useIsNarrowWindow();
  const navigation = useAppNavigation();
  const enrolleeIds = listEnrolleeIds(task);
  const schedule = summarizeSchedule(task, filter, now);
  const participation = summarizeParticipation(task, filter, tickedCount, getMember);
  const badgeAppearance = badge && describeTaskBadge(badge, task, now);
  const accessibilityLabel = [
    task.title,
    formatStars(task.stars),
    badgeAppearance?.label,
    schedule,
    participation,
    unreadCount > 0 && formatCount(unreadCount, 'new message'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      onPress={() => navigation.navigate('TaskDetail', { groupId: task.groupId, taskId: task.id })}
    >
      <ListRow
        isCompact
        leading={
          <View>
            <EmojiTile
              emoji={task.emoji}
              size={isNarrow ? 'small' : 'medium'}
              isDimmed={badge === 'missed'}
            />
            <CountBadge count={unreadCount} style={styles.unreadCount} />
          </View>
        }
        title={task.title}
        titleLineCount={3}
        subtitle={schedule}
        trailing={<StarPill stars={task.stars} />}
      />
      <View style={styles.statusRow}>
        {enrolleeIds.length === 0 && <Users size={sizes.iconSmall} color={colors.textSecondary} />}
        <AvatarStack members={enrolleeIds.slice(0, MAX_AVATAR_COUNT).map(getMember)} />
        <AppText variant="caption" tone="secondary" numberOfLines={2} style={styles.participation}>
          {preventBreaksAfterNumbers(participation)}
        </AppText>
        {badgeAppearance && <Badge {...badgeAppearance} />}
      </View>
    </Card>
  );
});
