import { isAbsent } from '../absences';
import { DomainError } from '../common';
import {
  findTaskArchivedError,
  hasDeadlinePassed,
  isFullyApproved,
  listEnrolleeIds,
  markAutoSkipped,
  removeFormerMembers,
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
  // An assignment lists a former member until their departure is applied to it.
  const userIds = removeFormerMembers(assignment, group)?.userIds;
  return userIds
    ? userIds.every(userId => isAbsent(group, userId, day))
    : isAbsent(group, null, day);
}

/** Skips an occurrence that was created for, or assigned to, members who were already absent. */
export function skipIfNobodyAvailable(task: Task, group: GroupAvailability, now: number): Task {
  const hasEnrollees = listEnrolleeIds(task).length > 0;
  return !hasEnrollees && isNobodyAvailable(task.assignment, group, task.dueDay)
    ? markAutoSkipped(task, now)
    : task;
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
