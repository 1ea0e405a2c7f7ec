import { DomainError } from '../common';
import { hasRole, type Group, type Membership } from '../groups';
import { getPlanLimits } from '../plans';
import { isRewardExpired, type Redemption, type Reward } from '../rewards';
import { getEnrolleeState, hasDeadlinePassed, type Task } from '../tasks';

/** The document that a reminder or a calendar export refers to. */
export type TargetDocument = Task | Reward | Redemption;

function isTask(target: TargetDocument): target is Task {
  return 'deadline' in target;
}

function isRedemption(target: TargetDocument): target is Redemption {
  return 'redeemedAt' in target;
}

/** The time that reminder offsets count from, or null when the target has no date. */
export function getTargetTime(target: TargetDocument): number | null {
  if (isTask(target)) {
    return target.deadline;
  }
  return isRedemption(target) ? target.redeemedAt : target.expiresAt;
}

/** True when no member of the group has anything left to do for `target`. */
export function isTargetFinished(target: TargetDocument, now: number): boolean {
  if (isTask(target)) {
    // Closing blocks only new enrollments, so a closed task can still have work in progress.
    const hasWorkInProgress =
      target.enrolledUserIds.length > 0 || target.submittedUserIds.length > 0;
    return target.status !== 'open' && !hasWorkInProgress;
  }
  if (isRedemption(target)) {
    return target.state !== 'redeemed';
  }
  return target.state !== 'active' || isRewardExpired(target, now);
}

/** Only an exportable target counts toward the plan's calendar limit. */
export function isTargetExportable(target: TargetDocument, now: number): boolean {
  return getTargetTime(target) !== null && !isTargetFinished(target, now);
}

/** `submitted` becomes `pending` again when the work is rejected or retracted. */
export type TargetStatus = 'pending' | 'submitted' | 'finished';

/** Whether `userId` can still act on the date of `target`. */
export function getTargetStatus(target: TargetDocument, userId: string, now: number): TargetStatus {
  if (!isTargetExportable(target, now)) {
    return 'finished';
  }
  if (!isTask(target)) {
    return 'pending';
  }
  switch (getEnrolleeState(target, userId)) {
    case 'enrolled':
      return 'pending';
    case 'submitted':
      return 'submitted';
    case 'approved':
    case 'missed':
      return 'finished';
    case null:
      return target.status === 'open' && !hasDeadlinePassed(target, now) ? 'pending' : 'finished';
  }
}

/** The last time at which a reminder may fire, or null when only a change of state ends it. */
export function getReminderEndTime(target: TargetDocument, userId: string): number | null {
  const isEnrolled = isTask(target) && getEnrolleeState(target, userId) === 'enrolled';
  return isEnrolled || isRedemption(target) ? null : getTargetTime(target);
}

export function findCalendarExportError(
  target: TargetDocument,
  actor: Membership,
  now: number,
): DomainError | null {
  if (isRedemption(target) && !hasRole(actor, 'admin')) {
    return new DomainError('FORBIDDEN', `role=${actor.role} cannot export a fulfillment`);
  }
  if (!isTargetExportable(target, now)) {
    return new DomainError('TARGET_FINISHED', `targetId=${target.id} is finished or has no date`);
  }
  return null;
}

/** Applies to an item that no member has exported yet. `exportCount` counts exportable items. */
export function findCalendarLimitError(
  group: Group,
  exportCount: number,
  now: number,
): DomainError | null {
  const { maxCalendarExports } = getPlanLimits(group, now);
  if (exportCount >= maxCalendarExports) {
    return new DomainError(
      'CALENDAR_EXPORT_LIMIT',
      `exportCount=${exportCount} has reached maxCalendarExports=${maxCalendarExports}`,
      { maxCalendarExports },
    );
  }
  return null;
}
