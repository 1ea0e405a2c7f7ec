import { hasDeadlinePassed, type Task } from '@tallystar/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/ui/AppText/AppText';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import { describeRecurrence, formatInlineDayAndTime, joinDetails } from '../../../format';
import { useUnreadCounts } from '../../../hooks/chat/useUnreadCounts';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useStyles } from '../../../theme';
import { TaskMenu } from './menu/TaskMenu';
import { buildStyles } from './TaskHeader.styles';
import type { TaskProps } from './TaskProps';

const MAX_SHORT_TITLE_LENGTH = 30;

function describeDeadline(task: Task, now: number): string {
  if (task.deadline === null) {
    return 'No deadline';
  }
  const prefix = hasDeadlinePassed(task, now) ? 'Was due' : 'Due';
  return `${prefix} ${formatInlineDayAndTime(task.deadline, now)}`;
}

function describeSchedule(task: Task, now: number): string {
  return joinDetails(
    task.status === 'closed' && 'Closed',
    task.status === 'archived' && 'Archived',
    describeDeadline(task, now),
    task.recurrence && describeRecurrence(task.recurrence),
  );
}

export function TaskHeader({ task, now }: TaskProps): ReactElement {
  const { groupId, id: taskId } = task;
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const { isAdmin } = useGroup(groupId);
  const { countsByChannelId } = useUnreadCounts(groupId);
  const isNarrow = useIsNarrowWindow();
  const hasLongTitle = task.title.length > MAX_SHORT_TITLE_LENGTH;
  // The header does not scroll, so the star value moves up when the title needs its width.
  const isCompact = hasLongTitle || isNarrow;
  const starPill = <StarPill size="large" stars={task.stars} />;

  return (
    <ScreenHeader
      variant="tinted"
      onBack={navigation.goBack}
      actions={
        <>
          {isCompact && starPill}
          <IconButton
            icon={MessageCircle}
            label="Chat"
            badgeCount={countsByChannelId[taskId]}
            onPress={() => navigation.navigate('TaskChat', { groupId, taskId })}
          />
          {isAdmin && <TaskMenu task={task} now={now} />}
        </>
      }
    >
      <View style={styles.row}>
        <EmojiTile emoji={task.emoji} size={isCompact ? 'medium' : 'large'} variant="surface" />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={hasLongTitle ? 'subheading' : 'title'}
            tone="onTint"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {task.title}
          </AppText>
          <AppText variant="caption" tone="onTint" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {describeSchedule(task, now)}
          </AppText>
        </View>
        {!isCompact && starPill}
      </View>
    </ScreenHeader>
  );
}
