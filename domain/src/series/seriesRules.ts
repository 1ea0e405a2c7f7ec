import { isAbsent } from '../absences';
import { DomainError } from '../common';
import {
  findTaskArchivedError,
  hasDeadlinePassed,
  isAvailable,
  isFullyApproved,
  markAutoSkipped,
  type Assignment,
  type GroupAvailability,
  type Task,
} from '../tasks';
import type { TaskSeries } from './taskSeries';

/** Skips `task` if it is not yet due and a pause until `resumeAt`, or without an end, covers it. */
export function skipIfSuspended(task: Task, resumeAt: number | null, now: number): Task {
  const isCovered = resumeAt === null || hasDeadlinePassed(task, resumeAt);
  return isCovered && !hasDeadlinePassed(task, now) ? markAutoSkipped(task, now) : task;
}

/** Whether the group or every assignee is absent on `day`, which then gets no occurrence. */
export function isNobodyAvailable(
  assignment: Assignment | null,
  group: GroupAvailability,
  day: string | null,
): boolean {
  return assignment
    ? !assignment.userIds.some(userId => isAvailable(group, userId, day))
    : isAbsent(group, null, day);
}

export function findSkipOccurrenceError(task: Task): DomainError | null {
  if (task.recurrence === null) {
    return new DomainError('INVALID_INPUT', `taskId=${task.id} has no recurrence`, {
      field: 'taskId',
    });
  }
  if (isFullyApproved(task) && !task.isSkipped) {
    return new DomainError('TASK_NOT_OPEN', `taskId=${task.id} is fully approved`);
  }
  return findTaskArchivedError(task);
}

/** Why `series` cannot be paused or resumed. */
export function findSeriesEndedError({ id, status }: TaskSeries): DomainError | null {
  return status === 'ended' ? new DomainError('SERIES_ENDED', `seriesId=${id} has ended`) : null;
}

export function findPauseSeriesError(
  series: TaskSeries,
  resumeAt: number | null,
  now: number,
): DomainError | null {
  if (resumeAt !== null && resumeAt <= now) {
    return new DomainError('INVALID_INPUT', `resumeAt=${resumeAt} is not after now=${now}`, {
      field: 'resumeAt',
    });
  }
  return findSeriesEndedError(series);
}
