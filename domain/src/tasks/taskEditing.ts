import dayjs from 'dayjs';
import { getDefaultDeadline } from './deadlineShortcuts';
import { hasDeadlinePassed, type Recurrence, type Task } from './task';

const DAYS_PER_WEEK = 7;

/** Monday = 1, in the device's time zone. */
export function getIsoWeekday(time: number): number {
  return dayjs(time).day() || DAYS_PER_WEEK;
}

/** A deadline for a series that has none: the default one, moved on to the series' next weekday. */
export function getFirstSeriesDeadline(
  { frequency, weekdays }: Pick<Recurrence, 'frequency' | 'weekdays'>,
  now: number,
): number {
  const defaultDeadline = getDefaultDeadline(now);
  if (frequency !== 'weekly') {
    return defaultDeadline;
  }
  const dayOffsets = weekdays.map(
    weekday => (weekday - getIsoWeekday(defaultDeadline) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
  return dayjs(defaultDeadline)
    .add(Math.min(...dayOffsets), 'day')
    .valueOf();
}

/** The deadline for a duplicate of `task`. Nobody could enroll under one that has passed. */
export function getDuplicateDeadline(task: Task, now: number): number | null {
  if (!hasDeadlinePassed(task, now)) {
    return task.deadline;
  }
  return task.recurrence && getFirstSeriesDeadline(task.recurrence, now);
}

/** A newly chosen deadline must be in the future. The stored one stays valid after it passes. */
export function isDeadlineAllowed(
  deadline: number | null,
  storedDeadline: number | null,
  now: number,
): boolean {
  return deadline === storedDeadline || !hasDeadlinePassed({ deadline }, now);
}
