import { getDisplayedStars, hasDeadlinePassed, isTaskMissed, type Task } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { HeroPanel } from '../../../components/ui/Hero/HeroPanel';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import {
  describeRecurrence,
  formatClockTime,
  formatDayLabel,
  formatInlineDayAndTime,
  joinDetails,
} from '../../../format';
import { preventBreaksInShortDetails } from '../../../format/joinDetails';
import { useUserId } from '../../../hooks/common/useUserId';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useStyles } from '../../../theme';
import { buildStyles } from './TaskHero.styles';
import type { TaskProps } from './TaskProps';

function describeDeadline(task: Task, now: number): string {
  const { deadline } = task;
  if (deadline === null) {
    return 'No deadline';
  }
  return hasDeadlinePassed(task, now)
    ? `Was due ${formatInlineDayAndTime(deadline, now)}`
    : `${formatDayLabel(deadline, now)} by ${formatClockTime(deadline)}`;
}

function describeStatus(task: Task, now: number): string | null {
  if (task.status === 'archived') {
    return 'Archived';
  }
  if (task.isSkipped) {
    return 'Skipped';
  }
  if (isTaskMissed(task, now)) {
    return 'Missed';
  }
  return task.status === 'closed' ? 'Closed' : null;
}

function describeSchedule(task: Task, now: number): string {
  return joinDetails(
    describeStatus(task, now),
    describeDeadline(task, now),
    task.recurrence && describeRecurrence(task.recurrence),
  );
}

/** In a narrow window it is one row, which leaves the checklist in view. */
export function TaskHero({ task, now }: TaskProps): ReactElement {
  const styles = useStyles(buildStyles);
  const userId = useUserId();
  const isNarrow = useIsNarrowWindow();
  return (
    <HeroPanel>
      <View style={isNarrow ? styles.row : styles.column}>
        <EmojiTile emoji={task.emoji} size={isNarrow ? 'medium' : 'large'} variant="surface" />
        <View style={[styles.titles, isNarrow && styles.rowTitles]}>
          <AppText
            role="heading"
            variant={isNarrow ? 'subheading' : 'title'}
            tone="onTint"
            isCentered={!isNarrow}
          >
            {task.title}
          </AppText>
          <AppText variant="caption" tone="onTint" isCentered={!isNarrow}>
            {preventBreaksInShortDetails(describeSchedule(task, now))}
          </AppText>
        </View>
        <View>
          <StarPill size={isNarrow ? 'small' : 'large'} stars={getDisplayedStars(task, userId)} />
        </View>
      </View>
    </HeroPanel>
  );
}
