import {
  findReminderError,
  getTargetTime,
  isTargetParticipant,
  listReminderTriggers,
  type QuietHours,
  type TargetDocument,
  type TargetState,
  type UserReminderTiming,
} from '@tallystar/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { Notice } from '../../../components/ui/Notice/Notice';
import { formatDayAndTime, formatInlineDayAndTime } from '../../../format';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { selectQuietHours } from '../../../redux/reminders/reminderSelectors';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './ReminderPreview.styles';

interface ReminderPreviewProps {
  timing: UserReminderTiming;
  state: TargetState;
  now: number;
}

const PREVIEW_TIME_COUNT = 3;

function describeRepeatEnd(timing: UserReminderTiming, document: TargetDocument): string {
  switch (timing.targetType) {
    case 'taskDeadline':
      return isTargetParticipant(document, timing.userId) ? 'you submit' : 'the deadline';
    case 'taskSeries':
      return 'you submit';
    case 'rewardExpiry':
      return 'it expires';
    case 'fulfillment':
      return 'it is fulfilled';
  }
}

function describeRepeats(
  timing: UserReminderTiming,
  document: TargetDocument,
  hasLaterTime: boolean,
): string {
  const repeatEnd = describeRepeatEnd(timing, document);
  if (timing.targetType === 'taskSeries') {
    const repeats = timing.repeat === 'none' ? '' : `, then ${timing.repeat} until ${repeatEnd}`;
    return `Rings each time this task is yours to do${repeats}.`;
  }
  return hasLaterTime
    ? `Repeats ${timing.repeat} until ${repeatEnd}.`
    : `There is no time for a repeat before ${repeatEnd}.`;
}

function getPastTimeAdvice(
  { targetType }: UserReminderTiming,
  document: TargetDocument,
  now: number,
): string {
  if (targetType === 'fulfillment') {
    return 'Choose a longer time, or make it repeat.';
  }
  return (getTargetTime(document) ?? 0) > now
    ? 'There is less time left than that. Choose a shorter time.'
    : 'The deadline has passed. Make it repeat to be reminded until you submit.';
}

/** The next times of a reminder, or what to change when it has none. */
export function ReminderPreview({ timing, state, now }: ReminderPreviewProps): ReactElement | null {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const userQuietHours = useAppSelector(selectQuietHours);

  function listTimes(quietHours: QuietHours | null): number[] {
    const options = { now, limit: PREVIEW_TIME_COUNT, quietHours };
    return listReminderTriggers(timing, state, options).map(({ triggerAt }) => triggerAt);
  }

  const error = findReminderError(timing, state, now);
  if (error) {
    return error.code === 'REMINDER_IN_PAST' ? (
      <Notice
        tone="warning"
        text={getPastTimeAdvice(timing, state.document, now)}
        style={styles.preview}
      />
    ) : null;
  }
  const [nextAt, ...laterTimes] = listTimes(userQuietHours);
  if (nextAt === undefined) {
    const text =
      timing.targetType === 'taskSeries'
        ? 'It will ring when this task is next yours to do.'
        : "That time is in your quiet hours, so it won't ring.";
    return <Notice text={text} style={styles.preview} />;
  }

  return (
    <Card variant="tint" style={styles.preview}>
      <View style={styles.firstRow}>
        <View style={styles.firstTime}>
          <AppText variant="overline" tone="onTint">
            Next reminder
          </AppText>
          <AppText variant="heading" tone="onTint">
            {formatDayAndTime(nextAt, now)}
          </AppText>
          {nextAt !== listTimes(null)[0] && (
            <AppText variant="caption" tone="onTint">
              Moved out of your quiet hours
            </AppText>
          )}
        </View>
        <BellRing size={sizes.iconLarge} color={colors.onTint} />
      </View>
      {(timing.repeat !== 'none' || timing.targetType === 'taskSeries') && (
        <Card variant="onTint" contentStyle={styles.laterTimes}>
          {laterTimes.map(time => (
            <AppText key={time} variant="bodyStrong" tone="onTint">
              {`Then ${formatInlineDayAndTime(time, now)}`}
            </AppText>
          ))}
          <AppText variant="caption" tone="onTint">
            {describeRepeats(timing, state.document, laterTimes.length > 0)}
          </AppText>
        </Card>
      )}
    </Card>
  );
}
