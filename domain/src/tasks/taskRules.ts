import { DomainError } from '../common';
import type { Group } from '../groups';
import { getPlanLimits } from '../plans';
import { getRemainingCapacity, hasDeadlinePassed, listEnrolleeIds, type Task } from './task';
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

/** Why `task` could not take one more enrollee, even with status open. */
export function findTaskAvailabilityError(task: Task, now: number): DomainError | null {
  const { id, deadline, maxEnrollees } = task;
  if (hasDeadlinePassed(task, now)) {
    return new DomainError('DEADLINE_PASSED', `deadline=${deadline} is not after now=${now}`);
  }
  if (getRemainingCapacity(task) <= 0) {
    return new DomainError('TASK_FULL', `taskId=${id} has reached maxEnrollees=${maxEnrollees}`, {
      maxEnrollees,
    });
  }
  return null;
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

function findRecurrenceEditError(
  task: Task,
  { deadline, recurrence = task.recurrence }: Pick<TaskFields, 'deadline' | 'recurrence'>,
): DomainError | null {
  const { nextOccurrenceId } = task;
  if (recurrence && nextOccurrenceId !== null) {
    return new DomainError(
      'OCCURRENCE_SUPERSEDED',
      `The recurrence of taskId=${task.id} has moved to nextOccurrenceId=${nextOccurrenceId}`,
      { nextOccurrenceId },
    );
  }
  if (recurrence && deadline === null) {
    return new DomainError('INVALID_INPUT', 'deadline=null requires recurrence=null', {
      field: 'deadline',
    });
  }
  return null;
}

export function findEditTaskError(
  task: Task,
  fields: Pick<TaskFields, 'stars' | 'maxEnrollees' | 'deadline' | 'recurrence'>,
): DomainError | null {
  return (
    findTaskArchivedError(task) ??
    (fields.stars === task.stars ? null : findPendingSubmissionsError(task)) ??
    findCapacityEditError(task, fields.maxEnrollees) ??
    findRecurrenceEditError(task, fields)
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
    findTaskAvailabilityError(task, now) ??
    findOpenTaskLimitError(group, openTaskCount, now)
  );
}
