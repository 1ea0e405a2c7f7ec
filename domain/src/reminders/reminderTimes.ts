import dayjs from 'dayjs';
import { MINUTE_MS } from '../common';
import { findQuietPeriod, type QuietHours } from '../notifications';
import type { Reminder } from './reminder';
import { listPendingDates, type TargetDate, type TargetState } from './targetDates';

const REPEAT_INTERVAL_DAYS = { daily: 1, weekly: 7 };

export type ReminderTiming = Pick<Reminder, 'targetType' | 'offsetMinutes' | 'repeat'>;
export type UserReminderTiming = ReminderTiming & Pick<Reminder, 'userId'>;

export interface TriggerOptions {
  now: number;
  limit: number;
  quietHours: QuietHours | null;
}

export interface ReminderTrigger {
  triggerAt: number;
  date: TargetDate;
}

type ReminderTimesInput = ReminderTiming & Pick<TargetDate, 'targetAt' | 'endAt'> & TriggerOptions;

/** Postpones `time` to the end of quiet hours or, where that passes `targetAt`, to before them. */
function applyQuietHours(time: number, targetAt: number, quietHours: QuietHours | null): number {
  const period = findQuietPeriod(quietHours, time);
  if (!period) {
    return time;
  }
  return time <= targetAt && targetAt < period.endAt ? period.startAt - MINUTE_MS : period.endAt;
}

/** The next `limit` times after `now`. Repeats keep their clock time in the device's time zone. */
export function listReminderTimes(input: ReminderTimesInput): number[] {
  const { targetType, targetAt, offsetMinutes, repeat, endAt, now, limit, quietHours } = input;
  const offsetMs = offsetMinutes * MINUTE_MS;
  const firstAt = targetType === 'fulfillment' ? targetAt + offsetMs : targetAt - offsetMs;
  const lastAt = endAt ?? Infinity;
  if (repeat === 'none') {
    const time = applyQuietHours(firstAt, targetAt, quietHours);
    return time > now && time <= lastAt && limit > 0 ? [time] : [];
  }

  const times: number[] = [];
  for (let dayCount = 0; times.length < limit; dayCount += REPEAT_INTERVAL_DAYS[repeat]) {
    // Adding 0 days would move a `firstAt` in the repeated hour of a daylight saving change.
    const repeatAt = dayCount === 0 ? firstAt : dayjs(firstAt).add(dayCount, 'day').valueOf();
    const time = applyQuietHours(repeatAt, targetAt, quietHours);
    if (time > lastAt) {
      break;
    }
    if (time > now) {
      times.push(time);
    }
  }
  return times;
}

/** The next triggers for the user's pending dates. A time that dates share is the earliest date's. */
export function listReminderTriggers(
  timing: UserReminderTiming,
  state: TargetState,
  options: TriggerOptions,
): ReminderTrigger[] {
  return listPendingDates(state, timing.userId, options.now)
    .flatMap(date =>
      listReminderTimes({ ...timing, ...date, ...options }).map(triggerAt => ({ triggerAt, date })),
    )
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .filter(({ triggerAt }, index, triggers) => triggerAt !== triggers[index - 1]?.triggerAt)
    .slice(0, options.limit);
}
