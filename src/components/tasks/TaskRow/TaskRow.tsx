import type { Task } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount, formatNumber, formatStars, joinDetails } from '../../../format';
import { preventBreaksInShortDetails } from '../../../format/joinDetails';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useStyles, type TextTone } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { CountBadge } from '../../ui/CountBadge/CountBadge';
import { EmojiTile } from '../../ui/EmojiTile/EmojiTile';
import { ListRow, type ListRowProps } from '../../ui/ListRow/ListRow';
import { StarIcon } from '../../ui/StarIcon/StarIcon';
import { buildStyles } from './TaskRow.styles';

export interface TaskRowProps extends Pick<
  ListRowProps,
  'leading' | 'trailing' | 'action' | 'hasChevron'
> {
  task: Pick<Task, 'id' | 'groupId' | 'title' | 'emoji' | 'stars'>;
  /** Replaces the task's current value, for work that was paid. */
  stars?: number;
  /** Follows the stars on the second line, such as "by 18:00". */
  details?: string;
  detailsTone?: TextTone;
  isDimmed?: boolean;
  unreadCount?: number;
  /** By default the row opens the task. */
  onPress?(): void;
}

const STAR_ICON_SIZE = 13;

/** A task as one row of a `ListCard` or `ListCardCell`. */
export function TaskRow({
  task,
  stars = task.stars,
  details,
  detailsTone = 'secondary',
  isDimmed = false,
  unreadCount = 0,
  onPress,
  ...rowProps
}: TaskRowProps): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowWindow();
  const accessibilityLabel = [
    task.title,
    formatStars(stars),
    details,
    unreadCount > 0 && formatCount(unreadCount, 'new message'),
  ]
    .filter(Boolean)
    .join(', ');

  function openTask(): void {
    navigation.navigate('TaskDetail', { groupId: task.groupId, taskId: task.id });
  }

  return (
    <ListRow
      title={task.title}
      titleLineCount={2}
      accessibilityLabel={accessibilityLabel}
      leading={
        <View>
          <EmojiTile emoji={task.emoji} size="small" isDimmed={isDimmed} />
          <CountBadge count={unreadCount} style={styles.unreadCount} />
        </View>
      }
      subtitle={
        <View style={styles.details}>
          <View style={styles.star}>
            <StarIcon size={STAR_ICON_SIZE} />
          </View>
          <AppText
            variant={isNarrow ? 'footnote' : 'caption'}
            tone={detailsTone}
            style={styles.detailsText}
          >
            {preventBreaksInShortDetails(joinDetails(formatNumber(stars), details))}
          </AppText>
        </View>
      }
      onPress={onPress ?? openTask}
      {...rowProps}
    />
  );
}
