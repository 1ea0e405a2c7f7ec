import { DomainError } from '../common';
import { hasRole, type Membership } from '../groups';
import {
  findTaskArchivedError,
  findTaskAvailabilityError,
  getEnrolleeState,
  getRemainingCapacity,
  hasDeadlinePassed,
  type Task,
} from '../tasks';
import { isUnsubmittedState } from './enrollment';
import { getMissingRequirements, type ProgressEntries } from './submission';

function findAlreadyApprovedError(task: Task, userId: string): DomainError | null {
  return getEnrolleeState(task, userId) === 'approved'
    ? new DomainError('ALREADY_APPROVED', `userId=${userId} is approved for taskId=${task.id}`)
    : null;
}

/** Why `userId` has no unsubmitted work in `task`. Missed work counts until `task` is archived. */
export function findNotEnrolledError(task: Task, userId: string): DomainError | null {
  const state = getEnrolleeState(task, userId);
  if (isUnsubmittedState(state)) {
    return findTaskArchivedError(task);
  }
  return new DomainError(
    'NOT_ENROLLED',
    `userId=${userId} has state=${state} in taskId=${task.id}, expected enrolled or missed`,
    { state: state ?? 'none' },
  );
}

function findIncompleteError(task: Task, progress: ProgressEntries): DomainError | null {
  const { untickedCount, missingPhotoSubtaskIds } = getMissingRequirements(task, progress);
  const missingPhotoCount = missingPhotoSubtaskIds.length;
  if (untickedCount === 0 && missingPhotoCount === 0) {
    return null;
  }
  return new DomainError(
    'SUBMISSION_INCOMPLETE',
    `Progress has untickedCount=${untickedCount} and missingPhotoCount=${missingPhotoCount}`,
    { untickedCount, missingPhotoCount },
  );
}

/** The enrollee whose offer the next member to enroll takes. */
export function findReplacedUserId(task: Task): string | undefined {
  return getRemainingCapacity(task) > 0 ? undefined : task.offeredUserIds[0];
}

export function findEnrollError(task: Task, userId: string, now: number): DomainError | null {
  if (task.status !== 'open') {
    return new DomainError('TASK_NOT_OPEN', `taskId=${task.id} has status=${task.status}`);
  }
  const hasOpenOffer = findReplacedUserId(task) !== undefined && !hasDeadlinePassed(task, now);
  return (
    findAlreadyApprovedError(task, userId) ??
    (hasOpenOffer ? null : findTaskAvailabilityError(task, now))
  );
}

function findLeaveTaskError(task: Task, userId: string): DomainError | null {
  if (task.assignment !== null) {
    return new DomainError(
      'ENROLLMENT_ASSIGNED',
      `taskId=${task.id} is assigned to userId=${userId}`,
    );
  }
  // Leaving would erase the miss from the member's statistics.
  return task.missedUserIds.includes(userId)
    ? new DomainError('ENROLLMENT_MISSED', `userId=${userId} has missed taskId=${task.id}`)
    : null;
}

/** Why the user of `actorMembership` cannot leave `task`, or release `userId` from it. */
export function findWithdrawError(
  task: Task,
  userId: string,
  actorMembership: Membership,
): DomainError | null {
  if (hasRole(actorMembership, 'admin')) {
    return findNotEnrolledError(task, userId);
  }
  if (userId !== actorMembership.userId) {
    return new DomainError('FORBIDDEN', `Withdrawing userId=${userId} requires role=admin`);
  }
  return findNotEnrolledError(task, userId) ?? findLeaveTaskError(task, userId);
}

export function findBeforeDueDayError(task: Task, now: number): DomainError | null {
  const { isDueDayOnly, dueDayStartAt } = task;
  if (!isDueDayOnly || dueDayStartAt === null || now >= dueDayStartAt) {
    return null;
  }
  return new DomainError('BEFORE_DUE_DAY', `now=${now} is before dueDayStartAt=${dueDayStartAt}`, {
    dueDayStartAt,
  });
}

export function findSubmitError(
  task: Task,
  userId: string,
  progress: ProgressEntries,
  now: number,
): DomainError | null {
  return (
    findAlreadyApprovedError(task, userId) ??
    findNotEnrolledError(task, userId) ??
    findBeforeDueDayError(task, now) ??
    findIncompleteError(task, progress)
  );
}

/** As `findSubmitError`, for a user who first enrolls if they have not. */
export function findCompleteTaskError(
  task: Task,
  userId: string,
  progress: ProgressEntries,
  now: number,
): DomainError | null {
  if (getEnrolleeState(task, userId) !== null) {
    return findSubmitError(task, userId, progress, now);
  }
  return (
    findEnrollError(task, userId, now) ??
    findBeforeDueDayError(task, now) ??
    findIncompleteError(task, progress)
  );
}

export function findRetractError(task: Task, userId: string): DomainError | null {
  if (getEnrolleeState(task, userId) === 'submitted') {
    return null;
  }
  return (
    findAlreadyApprovedError(task, userId) ??
    new DomainError(
      'STALE_SUBMISSION',
      `userId=${userId} has no pending submission in taskId=${task.id}`,
    )
  );
}
