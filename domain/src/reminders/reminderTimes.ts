import dayjs from 'dayjs';
import { DAY_MS, DomainError, MINUTE_MS } from '../common';
import type { Reminder } from './reminder';
import {
  getReminderEndTime,
  getTargetStatus,
  getTargetTime,
  isTargetFinished,
  type TargetDocument,
} from './targetRules';

const REPEAT_INTERVAL_DAYS = { daily: 1, weekly: 7 };
const FINISHED_TARGET_RETENTION_MS = 7 * DAY_MS;

export type ReminderTiming = Pick<Reminder, 'targetType' | 'offsetMinutes' | 'repeat'>;
export type UserReminderTiming = ReminderTiming & Pick<Reminder, 'userId'>;

interface ReminderTimesInput extends ReminderTiming {
  targetAt: number;
  /** Inclusive. Null for no end. */
  endAt: number | null;
  now: number;
  limit: number;
}

/** The next `limit` times after `now`. Repeats keep their clock time in the device's time zone. */
export function listReminderTimes({
  targetType,
  targetAt,
  offsetMinutes,
  repeat,
  endAt,
  now,
  limit,
}: ReminderTimesInput): number[] {
  const offsetMs = offsetMinutes * MINUTE_MS;
  const firstAt = targetType === 'fulfillment' ? targetAt + offsetMs : targetAt - offsetMs;
  const lastAt = endAt ?? Infinity;
  if (repeat === 'none') {
    return firstAt > now && firstAt <= lastAt && limit > 0 ? [firstAt] : [];
  }

  const times: number[] = [];
  for (let dayCount = 0; times.length < limit; dayCount += REPEAT_INTERVAL_DAYS[repeat]) {
    // Adding 0 days would move a `firstAt` in the repeated hour of a daylight saving change.
    const time = dayCount === 0 ? firstAt : dayjs(firstAt).add(dayCount, 'day').valueOf();
    if (time > lastAt) {
      break;
    }
    if (time > now) {
      times.push(time);
    }
  }
  return times;
}

/** `listReminderTimes` for the current state of `target`. Empty unless it is pending for the user. */
export function listTargetReminderTimes(
  timing: UserReminderTiming,
  target: TargetDocument,
  now: number,
  limit: number,
): number[] {
  const targetAt = getTargetTime(target);
  if (targetAt === null || getTargetStatus(target, timing.userId, now) !== 'pending') {
    return [];
  }
  const endAt = getReminderEndTime(target, timing.userId);
  return listReminderTimes({ ...timing, targetAt, endAt, now, limit });
}

/** Rejects a reminder that would never fire. */
export function findReminderError(
  timing: UserReminderTiming,
  target: TargetDocument,
  now: number,
): DomainError | null {
  const status = getTargetStatus(target, timing.userId, now);
  if (status === 'submitted') {
    return new DomainError('NOT_ENROLLED', `taskId=${target.id} is submitted`, { state: status });
  }
  if (status === 'finished') {
    return new DomainError('TARGET_FINISHED', `targetId=${target.id} is finished or has no date`);
  }
  if (listTargetReminderTimes(timing, target, now, 1).length === 0) {
    return new DomainError(
      'REMINDER_IN_PAST',
      `offsetMinutes=${timing.offsetMinutes} with repeat=${timing.repeat} has no time after now=${now}`,
    );
  }
  return null;
}

/** Reminders and calendar events follow a finished target for a week, since it may be reopened. */
export function isTargetObsolete(target: TargetDocument, now: number): boolean {
  const targetAt = getTargetTime(target);
  return (
    targetAt === null ||
    (isTargetFinished(target, now) && targetAt + FINISHED_TARGET_RETENTION_MS <= now)
  );
}
