import {
  getTargetTime,
  isSeries,
  type ReminderTiming,
  type TargetDate,
  type TargetDocument,
  type TargetType,
} from '@tallystar/domain';
import { formatClockTime, formatInlineDayAndTime, formatInlineDayLabel } from './formatDates';
import { formatCount } from './formatNumbers';
import { formatRecurrenceLabel } from './formatRecurrence';
import { isSameLocalDay } from './isSameLocalDay';

const OFFSET_UNITS = [
  { name: 'week', minutes: 7 * 24 * 60 },
  { name: 'day', minutes: 24 * 60 },
  { name: 'hour', minutes: 60 },
];

const TARGET_VERBS = {
  taskDeadline: { future: 'Due', past: 'Was due' },
  taskSeries: { future: 'Due', past: 'Was due' },
  rewardExpiry: { future: 'Expires', past: 'Expired' },
  fulfillment: { future: 'Redeemed', past: 'Redeemed' },
};

/** "Due tomorrow, 18:00", as read at `now`. */
export function describeTargetDate(
  { targetType, targetAt }: Pick<TargetDate, 'targetType' | 'targetAt'>,
  now: number,
): string {
  const verb = TARGET_VERBS[targetType][targetAt < now ? 'past' : 'future'];
  return `${verb} ${formatInlineDayAndTime(targetAt, now)}`;
}

/** `describeTargetDate` for a document, or for a series "Every day, 18:00". */
export function describeTargetTime(
  targetType: TargetType,
  target: TargetDocument,
  now: number,
): string {
  const targetAt = getTargetTime(target);
  if (targetAt === null) {
    return 'No date';
  }
  return isSeries(target)
    ? `${formatRecurrenceLabel(target.recurrence)}, ${formatClockTime(targetAt)}`
    : describeTargetDate({ targetType, targetAt }, now);
}

/** "Rings at 18:00" on the day of `now`, and otherwise "Rings tomorrow". */
export function describeNextTrigger(triggerAt: number, now: number): string {
  return isSameLocalDay(triggerAt, now)
    ? `Rings at ${formatClockTime(triggerAt)}`
    : `Rings ${formatInlineDayLabel(triggerAt, now)}`;
}

/** "At the time", "90 minutes before" or "1 day after". */
export function describeReminderOffset({
  targetType,
  offsetMinutes,
}: Omit<ReminderTiming, 'repeat'>): string {
  if (offsetMinutes === 0) {
    return 'At the time';
  }
  const unit = OFFSET_UNITS.find(({ minutes }) => offsetMinutes % minutes === 0);
  const duration = unit
    ? formatCount(offsetMinutes / unit.minutes, unit.name)
    : formatCount(offsetMinutes, 'minute');
  return `${duration} ${targetType === 'fulfillment' ? 'after' : 'before'}`;
}

/** "Home · Due today, 18:00", or `text` alone until the group has loaded. */
export function prependGroupName(groupName: string | undefined, text: string): string {
  return groupName ? `${groupName} · ${text}` : text;
}
