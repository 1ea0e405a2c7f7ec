import { DomainError, MINUTE_MS } from '../common';
import { hasRole, type Group, type Membership } from '../groups';
import { findBalanceError, findSelfApprovalError } from '../ledger';
import {
  findApproval,
  findTaskArchivedError,
  getEnrolleeState,
  getRemainingCapacity,
  type Task,
} from '../tasks';
import type { Approval, Enrollment } from './enrollment';
import { getMissTime } from './missedWork';

const OWN_REVOCATION_WINDOW_MS = 10 * MINUTE_MS;

/** Whether a submission of `enrollment` at `now` is paid without an admin's decision. */
export function isApprovalAutomatic(task: Task, enrollment: Enrollment, now: number): boolean {
  // The time counts too, so that the result does not depend on whether the job has run yet.
  const isMissed = enrollment.state === 'missed' || now >= (getMissTime(task) ?? Infinity);
  return !task.approvalRequired && !enrollment.isReviewRequired && !isMissed;
}

/** Why `adminId` cannot approve or reject `submissionNumber` of `enrollment`. */
export function findDecisionError(
  enrollment: Pick<Enrollment, 'userId' | 'state' | 'submissionNumber'>,
  submissionNumber: number,
  adminId: string,
  group: Pick<Group, 'adminIds'>,
): DomainError | null {
  if (enrollment.state !== 'submitted' || enrollment.submissionNumber !== submissionNumber) {
    return new DomainError(
      'STALE_SUBMISSION',
      `submissionNumber=${submissionNumber} is not pending: the enrollment has ` +
        `state=${enrollment.state} and submissionNumber=${enrollment.submissionNumber}`,
    );
  }
  return findSelfApprovalError(enrollment.userId, adminId, group);
}

/** Why `adminId` cannot approve the work of `userId` without a submission. */
export function findRecordCompletionError(
  task: Task,
  userId: string,
  adminId: string,
  group: Pick<Group, 'adminIds' | 'memberIds'>,
): DomainError | null {
  const { id, maxEnrollees } = task;
  if (!group.memberIds.includes(userId)) {
    return new DomainError('NOT_FOUND', `userId=${userId} is not an active member`);
  }
  const hasCapacity = getEnrolleeState(task, userId) !== null || getRemainingCapacity(task) > 0;
  const capacityError = hasCapacity
    ? null
    : new DomainError('TASK_FULL', `taskId=${id} has no capacity for userId=${userId}`, {
        maxEnrollees,
      });
  return (
    findTaskArchivedError(task) ?? findSelfApprovalError(userId, adminId, group) ?? capacityError
  );
}

/** Whether `userId` has an automatic approval for `task` that is recent enough for them to undo. */
export function canRevokeOwnApproval(task: Task, userId: string, now: number): boolean {
  const approval = findApproval(task, userId);
  return approval !== undefined && isRevocableByTasker(approval, now);
}

export function isRevocableByTasker(
  { method, at }: Pick<Approval, 'method' | 'at'>,
  now: number,
): boolean {
  return method === 'automatic' && now - at <= OWN_REVOCATION_WINDOW_MS;
}

/** Why `actor` cannot undo the approval of `submissionNumber`, which paid `tasker`. */
export function findRevokeError(
  task: Task,
  submissionNumber: number,
  tasker: Membership,
  actor: Membership,
  now: number,
): DomainError | null {
  const { userId } = tasker;
  const isAdmin = hasRole(actor, 'admin');
  if (!isAdmin && actor.userId !== userId) {
    return new DomainError('FORBIDDEN', `Revoking for userId=${userId} requires role=admin`);
  }
  const approval = findApproval(task, userId);
  if (approval?.submissionNumber !== submissionNumber) {
    return new DomainError(
      'STALE_SUBMISSION',
      `submissionNumber=${submissionNumber} of userId=${userId} is not approved`,
    );
  }
  if (!isAdmin && !canRevokeOwnApproval(task, userId, now)) {
    return new DomainError(
      'FORBIDDEN',
      `Revoking an approval with method=${approval.method} and at=${approval.at} requires role=admin`,
    );
  }
  return findTaskArchivedError(task) ?? findBalanceError(tasker, -approval.stars);
}
