import { DomainError } from '../common';
import { hasRole, type Group, type Membership } from '../groups';
import { findTaskAvailabilityError, getEnrolleeState, type Task } from '../tasks';
import type { Enrollment } from './enrollment';
import { getMissingRequirements, type ProgressEntries } from './submission';

function findAlreadyApprovedError(task: Task, userId: string): DomainError | null {
  return getEnrolleeState(task, userId) === 'approved'
    ? new DomainError('ALREADY_APPROVED', `userId=${userId} is approved for taskId=${task.id}`)
    : null;
}

export function findNotEnrolledError(task: Task, userId: string): DomainError | null {
  const state = getEnrolleeState(task, userId) ?? 'none';
  if (state === 'enrolled') {
    return null;
  }
  return new DomainError(
    'NOT_ENROLLED',
    `userId=${userId} has state=${state} in taskId=${task.id}, expected state=enrolled`,
    { state },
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

export function findEnrollError(task: Task, userId: string, now: number): DomainError | null {
  if (task.status !== 'open') {
    return new DomainError('TASK_NOT_OPEN', `taskId=${task.id} has status=${task.status}`);
  }
  return findAlreadyApprovedError(task, userId) ?? findTaskAvailabilityError(task, now);
}

/** Why the user of `actorMembership` cannot leave `task`, or release `userId` from it. */
export function findWithdrawError(
  task: Task,
  userId: string,
  actorMembership: Membership,
): DomainError | null {
  if (userId !== actorMembership.userId && !hasRole(actorMembership, 'admin')) {
    return new DomainError('FORBIDDEN', `Withdrawing userId=${userId} requires role=admin`);
  }
  return findNotEnrolledError(task, userId);
}

export function findSubmitError(
  task: Task,
  userId: string,
  progress: ProgressEntries,
): DomainError | null {
  return (
    findAlreadyApprovedError(task, userId) ??
    findNotEnrolledError(task, userId) ??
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

/** Why `adminId` cannot approve or reject `submissionNumber` of `enrollment`. */
export function findDecisionError(
  enrollment: Pick<Enrollment, 'userId' | 'state' | 'submissionNumber'>,
  submissionNumber: number,
  adminId: string,
  { adminIds }: Pick<Group, 'adminIds'>,
): DomainError | null {
  if (enrollment.state !== 'submitted' || enrollment.submissionNumber !== submissionNumber) {
    return new DomainError(
      'STALE_SUBMISSION',
      `submissionNumber=${submissionNumber} is not pending: the enrollment has ` +
        `state=${enrollment.state} and submissionNumber=${enrollment.submissionNumber}`,
    );
  }
  if (enrollment.userId === adminId && adminIds.length > 1) {
    return new DomainError(
      'SELF_APPROVAL',
      `adminId=${adminId} is the submitter, and the group has adminCount=${adminIds.length}`,
    );
  }
  return null;
}
