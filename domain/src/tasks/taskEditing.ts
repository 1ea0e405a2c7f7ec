import dayjs from 'dayjs';
import { DAYS_PER_WEEK } from '../common';
import { getDay } from '../days';
import { DEFAULT_DEADLINE_HOUR } from './deadlineShortcuts';
import { hasDeadlinePassed, type Recurrence, type Task, type TaskContent } from './task';
import type { SubtaskInput } from './taskSchemas';

/** `TaskFields` with every optional field present. */
export interface EditableTaskFields
  extends Omit<TaskContent, 'subtasks'>, Pick<Task, 'deadline' | 'recurrence'> {
  subtasks: SubtaskInput[];
}

/** Monday = 1, in the device's time zone. */
export function getIsoWeekday(time: number): number {
  return dayjs(time).day() || DAYS_PER_WEEK;
}

/** Monday = 1, in `timeZone`. */
export function getZonedWeekday(time: number, timeZone: string): number {
  return new Date(getDay(time, timeZone)).getUTCDay() || DAYS_PER_WEEK;
}

/** The first time after `now` that has the clock time of `time`: today, or else tomorrow. */
function getNextClockTime(time: number, now: number): number {
  const todayTime = dayjs(now).startOf('day').hour(dayjs(time).hour()).minute(dayjs(time).minute());
  return (todayTime.isAfter(now) ? todayTime : todayTime.add(1, 'day')).valueOf();
}

/** Today at `hour`, in the device's time zone. */
export function getTodayAtHour(hour: number, now: number): number {
  return dayjs(now).startOf('day').hour(hour).valueOf();
}

/** The first future date of `recurrence` from `preferredDeadline` on, at the same clock time. */
export function getFirstSeriesDeadline(
  { frequency, weekdays, timeZone }: Recurrence,
  preferredDeadline: number | null,
  now: number,
): number {
  const preferredTime = preferredDeadline ?? getTodayAtHour(DEFAULT_DEADLINE_HOUR, now);
  const earliestTime = preferredTime > now ? preferredTime : getNextClockTime(preferredTime, now);
  if (frequency !== 'weekly') {
    return earliestTime;
  }
  const earliestWeekday = getZonedWeekday(earliestTime, timeZone);
  const dayOffsets = weekdays.map(
    weekday => (weekday - earliestWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
  return dayjs(earliestTime)
    .add(Math.min(...dayOffsets), 'day')
    .valueOf();
}

/**
 * The start of a new daily series whose deadline changes from `previousTime` to `selectedTime`.
 * While only the clock time changes, it starts today if that time has not passed, else tomorrow.
 */
export function getDailySeriesStart(
  previousTime: number,
  selectedTime: number,
  now: number,
): number {
  const isEarliestStart = previousTime === getNextClockTime(previousTime, now);
  return isEarliestStart && dayjs(selectedTime).isSame(previousTime, 'day')
    ? getNextClockTime(selectedTime, now)
    : selectedTime;
}

/** A weekly recurrence with one weekday moves to the weekday of `deadline`. */
export function alignRecurrence(
  recurrence: Recurrence | null,
  deadline: number | null,
): Recurrence | null {
  if (recurrence?.frequency !== 'weekly' || recurrence.weekdays.length > 1 || deadline === null) {
    return recurrence;
  }
  return { ...recurrence, weekdays: [getZonedWeekday(deadline, recurrence.timeZone)] };
}

/** True for a daily series and for one with several weekdays. */
export function isDueDayOnlyByDefault(recurrence: Recurrence | null): boolean {
  return (
    recurrence !== null && (recurrence.frequency === 'daily' || recurrence.weekdays.length > 1)
  );
}

/** The deadline for a duplicate of `task`. Nobody could enroll under one that has passed. */
export function getDuplicateDeadline(task: Task, now: number): number | null {
  if (!hasDeadlinePassed(task, now)) {
    return task.deadline;
  }
  return task.recurrence && getFirstSeriesDeadline(task.recurrence, task.deadline, now);
}

/** A newly chosen deadline must be in the future. The stored one stays valid after it passes. */
export function isDeadlineAllowed(
  deadline: number | null,
  storedDeadline: number | null,
  now: number,
): boolean {
  return deadline === storedDeadline || !hasDeadlinePassed({ deadline }, now);
}
