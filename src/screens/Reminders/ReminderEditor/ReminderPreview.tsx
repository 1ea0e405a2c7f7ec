import {
  getReminderEndTime,
  getTargetStatus,
  getTargetTime,
  listTargetReminderTimes,
  type TargetDocument,
  type UserReminderTiming,
} from '@tallystar/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { Notice } from '../../../components/ui/Notice/Notice';
import { formatDayAndTime, formatInlineDayAndTime } from '../../../format';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './ReminderPreview.styles';

interface ReminderPreviewProps {
  timing: UserReminderTiming;
  document: TargetDocument;
  now: number;
}

const PREVIEW_TIME_COUNT = 3;

function describeRepeatEnd(timing: UserReminderTiming, document: TargetDocument): string {
  switch (timing.targetType) {
    case 'taskDeadline':
      return getReminderEndTime(document, timing.userId) === null ? 'you submit' : 'the deadline';
    case 'rewardExpiry':
      return 'it expires';
    case 'fulfillment':
      return 'it is fulfilled';
  }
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
export function ReminderPreview({
  timing,
  document,
  now,
}: ReminderPreviewProps): ReactElement | null {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  if (getTargetStatus(document, timing.userId, now) !== 'pending') {
    return null;
  }
  const [nextAt, ...laterTimes] = listTargetReminderTimes(
    timing,
    document,
    now,
    PREVIEW_TIME_COUNT,
  );
  if (nextAt === undefined) {
    return (
      <Notice
        tone="warning"
        text={getPastTimeAdvice(timing, document, now)}
        style={styles.preview}
      />
    );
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
        </View>
        <BellRing size={sizes.iconLarge} color={colors.onTint} />
      </View>
      {timing.repeat !== 'none' && (
        <Card variant="onTint" contentStyle={styles.laterTimes}>
          {laterTimes.map(time => (
            <AppText key={time} variant="bodyStrong" tone="onTint">
              {`Then ${formatInlineDayAndTime(time, now)}`}
            </AppText>
          ))}
          <AppText variant="caption" tone="onTint">
            {laterTimes.length > 0
              ? `Repeats ${timing.repeat} until ${describeRepeatEnd(timing, document)}.`
              : `There is no time for a repeat before ${describeRepeatEnd(timing, document)}.`}
          </AppText>
        </Card>
      )}
    </Card>
  );
}
