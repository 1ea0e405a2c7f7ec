import { isDeepStrictEqual } from 'node:util';
import {
  isFullyApproved,
  type Schedule,
  type SeriesState,
  type Task,
  type TaskSeries,
} from '@tallystar/domain';
import { getNextDeadline, getSeriesDayEnd } from './deadlines';
import { isOnLaterDate, isSameDayInZone, setClockTime } from './scheduleDays';

export interface Rescheduling {
  series: TaskSeries;
  /** The new deadline of each occurrence that moves. */
  deadlinesByTaskId: Record<string, number>;
}

/** The deadline of `task` without an occurrence edit's postponement. */
function getScheduledAt(series: TaskSeries, task: Task): number {
  const { currentTaskId, currentScheduledAt, previousScheduledAt } = series;
  return task.id === currentTaskId
    ? currentScheduledAt
    : Math.min(task.deadline ?? Infinity, previousScheduledAt ?? currentScheduledAt);
}

/**
 * An occurrence that moved to the day of the following date, or later, would drop its own date.
 * It stays instead, and the new schedule starts with the following occurrence.
 */
function canMove(
  storedSchedule: Schedule,
  task: Task,
  scheduledAt: number,
  deadline: number,
): boolean {
  const followingDeadline = getNextDeadline(
    storedSchedule,
    getSeriesDayEnd(storedSchedule, scheduledAt),
  );
  return !isFullyApproved(task) && getSeriesDayEnd(storedSchedule, deadline) < followingDeadline;
}

/** Moves the newest occurrence to the first date of `series` after `minTime` on an unused day. */
function moveCurrentTask(
  storedState: SeriesState,
  series: TaskSeries,
  minTime: number,
): Rescheduling {
  const { currentTask } = storedState;
  const previousDayEnd = getSeriesDayEnd(series, series.previousScheduledAt ?? 0);
  const deadline = getNextDeadline(series, Math.max(minTime, previousDayEnd));
  return canMove(storedState.series, currentTask, series.currentScheduledAt, deadline)
    ? {
        series: { ...series, currentScheduledAt: deadline },
        deadlinesByTaskId: { [currentTask.id]: deadline },
      }
    : { series, deadlinesByTaskId: {} };
}

function addDeadline(result: Rescheduling, task: Task, deadline: number): Rescheduling {
  return { ...result, deadlinesByTaskId: { ...result.deadlinesByTaskId, [task.id]: deadline } };
}

/** Applies the schedule of `series` to the dates after `task`, which stays where it is. */
function moveLaterDates(
  storedState: SeriesState,
  task: Task,
  series: TaskSeries,
  now: number,
): Rescheduling {
  return task.id === series.currentTaskId
    ? { series, deadlinesByTaskId: {} }
    : moveCurrentTask(storedState, series, now);
}

/** Gives the dates from `task` on the clock time of `deadline`. Each keeps its day. */
function changeClockTime(
  storedState: SeriesState,
  task: Task,
  deadline: number,
  now: number,
): Rescheduling {
  const { series: storedSeries } = storedState;
  const series = {
    ...storedSeries,
    startAt: setClockTime(storedSeries, storedSeries.startAt, deadline),
  };
  if (isFullyApproved(task) || !isSameDayInZone(series, deadline, task.deadline ?? deadline)) {
    return moveLaterDates(storedState, task, series, now);
  }
  if (task.id !== series.currentTaskId) {
    return addDeadline(moveCurrentTask(storedState, series, now), task, deadline);
  }
  const currentScheduledAt = setClockTime(series, series.currentScheduledAt, deadline);
  return { series: { ...series, currentScheduledAt }, deadlinesByTaskId: { [task.id]: deadline } };
}

/** Starts the schedule of `series`, with `task` as its first date if `task` can move there. */
function restartSchedule(
  storedState: SeriesState,
  task: Task,
  series: TaskSeries,
  now: number,
): Rescheduling {
  const { startAt } = series;
  if (task.id === series.currentTaskId) {
    return moveCurrentTask(storedState, series, 0);
  }
  if (!canMove(storedState.series, task, getScheduledAt(series, task), startAt)) {
    return moveCurrentTask(storedState, series, now);
  }
  const previousScheduledAt = Math.max(series.previousScheduledAt ?? 0, startAt);
  const result = moveCurrentTask(storedState, { ...series, previousScheduledAt }, now);
  return addDeadline(result, task, startAt);
}

/** Applies the schedule that an admin chose in the editor of `task`, an occurrence of the series. */
export function rescheduleSeries(
  storedState: SeriesState,
  task: Task,
  { recurrence, startAt: deadline }: Schedule,
  now: number,
): Rescheduling {
  const { series } = storedState;
  const scheduledAt = getScheduledAt(series, task);
  const isSameDeadline = deadline === task.deadline;

  // The editor shows the task's copy of the recurrence, which may predate a series edit.
  if (!isDeepStrictEqual(recurrence, task.recurrence)) {
    // The occurrence may have been moved on its own, which must not move later dates.
    const unmovedStartAt = setClockTime(series, scheduledAt, series.startAt);
    return isSameDeadline
      ? moveLaterDates(storedState, task, { ...series, recurrence, startAt: unmovedStartAt }, now)
      : restartSchedule(storedState, task, { ...series, recurrence, startAt: deadline }, now);
  }
  if (isSameDeadline) {
    return { series, deadlinesByTaskId: {} };
  }

  // A restart on such a day would drop the dates before it.
  const keepsDays =
    isSameDayInZone(series, deadline, task.deadline ?? deadline) ||
    isOnLaterDate(series, scheduledAt, deadline);
  return keepsDays
    ? changeClockTime(storedState, task, deadline, now)
    : restartSchedule(storedState, task, { ...series, startAt: deadline }, now);
}
