import { DAY_MS } from '../common';
import { isRewardExpired, type Redemption, type Reward } from '../rewards';
import type { TaskSeries } from '../series';
import { getEnrolleeState, hasDeadlinePassed, type Task } from '../tasks';

const FINISHED_TASK_RETENTION_MS = 7 * DAY_MS;

/** The document that a reminder or a calendar export refers to. */
export type TargetDocument = Task | TaskSeries | Reward | Redemption;

export function isTask(target: TargetDocument): target is Task {
  return 'deadline' in target;
}

export function isSeries(target: TargetDocument): target is TaskSeries {
  return 'upcomingDates' in target;
}

export function isRedemption(target: TargetDocument): target is Redemption {
  return 'redeemedAt' in target;
}

/** The time that reminder offsets count from, or null when the target has no date. */
export function getTargetTime(target: TargetDocument): number | null {
  if (isTask(target)) {
    return target.deadline;
  }
  if (isSeries(target)) {
    return target.currentScheduledAt;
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
  if (isSeries(target)) {
    return target.status === 'ended';
  }
  if (isRedemption(target)) {
    return target.state !== 'redeemed';
  }
  return target.state !== 'active' || isRewardExpired(target, now);
}

/** `submitted` becomes `pending` again when the work is rejected or retracted. */
export type TargetStatus = 'pending' | 'submitted' | 'finished';

/** Whether `userId` can still act on the date of `target`. */
export function getTargetStatus(target: TargetDocument, userId: string, now: number): TargetStatus {
  if (getTargetTime(target) === null || isTargetFinished(target, now)) {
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

/** A reminder or calendar event follows a task for a week after its deadline, since it may reopen. */
export function isTargetObsolete(target: TargetDocument, userId: string, now: number): boolean {
  const isRetained =
    isTask(target) &&
    target.deadline !== null &&
    now < target.deadline + FINISHED_TASK_RETENTION_MS;
  return !isRetained && getTargetStatus(target, userId, now) !== 'pending';
}
