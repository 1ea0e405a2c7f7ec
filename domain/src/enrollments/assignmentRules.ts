import { isAbsent } from '../absences';
import { DomainError, HOUR_MS, MINUTE_MS } from '../common';
import type { Group } from '../groups';
import { getEnrolleeState, type Task } from '../tasks';
import { findEnrollError, findNotEnrolledError } from './enrollmentRules';

const NOTIFY_INTERVAL_MS = HOUR_MS;

/** Why `userId` cannot offer their work on `task` to the other members. */
export function findOfferError(task: Task, userId: string, now: number): DomainError | null {
  if (task.assignment === null) {
    return new DomainError('INVALID_INPUT', `taskId=${task.id} has assignment=null`, {
      field: 'taskId',
    });
  }
  const offeredTask = { ...task, offeredUserIds: [userId] };
  return findNotEnrolledError(task, userId) ?? findEnrollError(offeredTask, userId, now);
}

/** Why `userId` cannot take over another member's work on `task`. */
export function findReplacementError(task: Task, userId: string, group: Group): DomainError | null {
  if (!group.memberIds.includes(userId)) {
    return new DomainError('INVALID_INPUT', `userId=${userId} is not in groupId=${group.id}`, {
      field: 'newUserId',
    });
  }
  if (getEnrolleeState(task, userId) !== null) {
    return new DomainError('ALREADY_ENROLLED', `userId=${userId} is in taskId=${task.id}`);
  }
  return isAbsent(group, userId, task.dueDay)
    ? new DomainError('MEMBER_ABSENT', `userId=${userId} is absent on dueDay=${task.dueDay}`)
    : null;
}

export function findReassignError(
  task: Task,
  userId: string,
  newUserId: string,
  group: Group,
): DomainError | null {
  return findNotEnrolledError(task, userId) ?? findReplacementError(task, newUserId, group);
}

/** Why `adminId` cannot notify the members who have not finished `task`. */
export function findNotifyEnrolleesError(
  task: Task,
  adminId: string,
  now: number,
): DomainError | null {
  const { id, enrolledUserIds, enrolleesNotifiedAt } = task;
  if (enrolledUserIds.every(userId => userId === adminId)) {
    return new DomainError('NO_UNFINISHED_WORK', `taskId=${id} has no other enrolled user`);
  }
  const retryAfterMs =
    enrolleesNotifiedAt === null ? 0 : enrolleesNotifiedAt + NOTIFY_INTERVAL_MS - now;
  if (retryAfterMs <= 0) {
    return null;
  }
  return new DomainError(
    'RATE_LIMITED',
    `taskId=${id} has enrolleesNotifiedAt=${enrolleesNotifiedAt}, within an hour of now=${now}`,
    { retryAfterMinutes: Math.ceil(retryAfterMs / MINUTE_MS) },
  );
}
