import { isDeepStrictEqual } from 'node:util';
import {
  isFullyApproved,
  type Schedule,
  type SeriesState,
  type Task,
  type TaskSeries,
} from '@tallystar/domain';
import { getNextDeadline, getSeriesDayEnd } from './deadlines';

export interface Rescheduling {
  series: TaskSeries;
  /** The new deadline of each occurrence that moves. */
  deadlinesByTaskId: Record<string, number>;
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

function rescheduleFromEarlierTask(
  storedState: SeriesState,
  task: Task,
  schedule: Schedule,
  now: number,
): Rescheduling {
  const { startAt } = schedule;
  const series = { ...storedState.series, ...schedule };
  if (!canMove(storedState.series, task, task.deadline ?? startAt, startAt)) {
    return moveCurrentTask(storedState, series, now);
  }
  const previousScheduledAt = Math.max(series.previousScheduledAt ?? 0, startAt);
  const result = moveCurrentTask(storedState, { ...series, previousScheduledAt }, now);
  return { ...result, deadlinesByTaskId: { ...result.deadlinesByTaskId, [task.id]: startAt } };
}

/** Applies the schedule that an admin chose in the editor of `task`, an occurrence of the series. */
export function rescheduleSeries(
  storedState: SeriesState,
  task: Task,
  editedSchedule: Schedule,
  now: number,
): Rescheduling {
  const { series } = storedState;
  const isSameDeadline = editedSchedule.startAt === task.deadline;
  const isSameRecurrence = isDeepStrictEqual(editedSchedule.recurrence, task.recurrence);
  if (isSameDeadline && isSameRecurrence) {
    return { series, deadlinesByTaskId: {} };
  }
  // The task's copy of the recurrence may predate a series edit.
  const schedule = isSameRecurrence
    ? { ...editedSchedule, recurrence: series.recurrence }
    : editedSchedule;
  if (task.id !== series.currentTaskId) {
    return rescheduleFromEarlierTask(storedState, task, schedule, now);
  }
  if (isSameDeadline) {
    // The occurrence may have been moved on its own, which must not move later dates.
    return {
      series: { ...series, ...schedule, startAt: series.currentScheduledAt },
      deadlinesByTaskId: {},
    };
  }
  return moveCurrentTask(storedState, { ...series, ...schedule }, 0);
}
