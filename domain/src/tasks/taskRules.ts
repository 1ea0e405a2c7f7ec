import { DomainError } from '../common';
import type { Group } from '../groups';
import { getPlanLimits } from '../plans';
import {
  getRemainingCapacity,
  hasDeadlinePassed,
  isFullyApproved,
  listEnrolleeIds,
  type Task,
} from './task';
import type { TaskFields } from './taskSchemas';

/** Why one more task cannot be open, whether it is added, reopened or created by a series. */
export function findOpenTaskLimitError(
  group: Pick<Group, 'entitlement'>,
  openTaskCount: number,
  now: number,
): DomainError | null {
  const { maxOpenTasks } = getPlanLimits(group, now);
  if (openTaskCount < maxOpenTasks) {
    return null;
  }
  return new DomainError(
    'OPEN_TASK_LIMIT',
    `openTaskCount=${openTaskCount} has reached maxOpenTasks=${maxOpenTasks}`,
    { maxOpenTasks },
  );
}

/** Why `task` cannot be edited, closed or reopened at all. */
export function findTaskArchivedError(task: Task): DomainError | null {
  return task.status === 'archived'
    ? new DomainError('TASK_ARCHIVED', `taskId=${task.id} is archived`)
    : null;
}

/** Why `task` cannot be archived, and why its star value cannot change. */
export function findPendingSubmissionsError(task: Task): DomainError | null {
  const submissionCount = task.submittedUserIds.length;
  if (submissionCount === 0) {
    return null;
  }
  return new DomainError(
    'TASK_HAS_SUBMISSIONS',
    `taskId=${task.id} has submissionCount=${submissionCount} pending`,
    { submissionCount },
  );
}

function findDeadlinePassedError(task: Task, now: number): DomainError | null {
  return hasDeadlinePassed(task, now)
    ? new DomainError('DEADLINE_PASSED', `deadline=${task.deadline} is not after now=${now}`)
    : null;
}

function buildTaskFullError(task: Task): DomainError {
  const maxEnrollees = listEnrolleeIds(task).length;
  return new DomainError(
    'TASK_FULL',
    `taskId=${task.id} has reached maxEnrollees=${maxEnrollees}`,
    { maxEnrollees },
  );
}

/** Why `task` could not take one more enrollee, even with status open. */
export function findTaskAvailabilityError(task: Task, now: number): DomainError | null {
  return (
    findDeadlinePassedError(task, now) ??
    (getRemainingCapacity(task) > 0 ? null : buildTaskFullError(task))
  );
}

function findCapacityEditError(task: Task, maxEnrollees: number): DomainError | null {
  const enrolleeCount = listEnrolleeIds(task).length;
  if (maxEnrollees >= enrolleeCount) {
    return null;
  }
  return new DomainError(
    'CAPACITY_BELOW_ENROLLEES',
    `maxEnrollees=${maxEnrollees} is below enrolleeCount=${enrolleeCount}`,
    { enrolleeCount },
  );
}

/** Why `fields` cannot apply to `task`. A series edit leaves out a fully approved occurrence. */
export function findEditTaskError(
  task: Task,
  {
    stars,
    maxEnrollees,
    assignment = task.assignment,
  }: Pick<TaskFields, 'stars' | 'maxEnrollees' | 'assignment'>,
): DomainError | null {
  return (
    findTaskArchivedError(task) ??
    (stars === task.stars ? null : findPendingSubmissionsError(task)) ??
    (assignment ? null : findCapacityEditError(task, maxEnrollees))
  );
}

export function findReopenTaskError(
  task: Task,
  group: Pick<Group, 'entitlement'>,
  openTaskCount: number,
  now: number,
): DomainError | null {
  return (
    findTaskArchivedError(task) ??
    findDeadlinePassedError(task, now) ??
    // Reopening a skipped occurrence enrolls its released assignees again.
    (isFullyApproved(task) && !task.isSkipped ? buildTaskFullError(task) : null) ??
    findOpenTaskLimitError(group, openTaskCount, now)
  );
}
