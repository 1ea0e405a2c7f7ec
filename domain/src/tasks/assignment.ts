import { isAbsent } from '../absences/absence';
import { DomainError } from '../common';
import type { Group } from '../groups';
import type { Assignment } from './task';

export const FIRST_ROTATION_INDEX = 0;

export type GroupAvailability = Pick<Group, 'memberIds' | 'absences'>;

/** Whether work that is due on `day` can be given to `userId`. */
export function isAvailable(group: GroupAvailability, userId: string, day: string | null): boolean {
  return group.memberIds.includes(userId) && !isAbsent(group, userId, day);
}

/** The assignees in the order of their turns, starting at `rotationIndex`. */
export function listTurnOrder({ userIds }: Assignment, rotationIndex: number): string[] {
  return [...userIds.slice(rotationIndex), ...userIds.slice(0, rotationIndex)];
}

/** The index of the assignee whose turn follows that of `userId`. */
export function getNextRotationIndex({ userIds }: Assignment, userId: string): number {
  return (userIds.indexOf(userId) + 1) % userIds.length;
}

/** Whom `assignment` enrolls in work due on `day`. Empty when no assignee is available. */
export function selectAssignees(
  assignment: Assignment,
  rotationIndex: number,
  group: GroupAvailability,
  day: string | null,
): string[] {
  const isSelectable = (userId: string): boolean => isAvailable(group, userId, day);
  return assignment.mode === 'all'
    ? assignment.userIds.filter(isSelectable)
    : listTurnOrder(assignment, rotationIndex).filter(isSelectable).slice(0, 1);
}

/** `assignment` without former members, or null when no assignee remains. */
export function removeFormerMembers(
  assignment: Assignment | null,
  { memberIds }: Pick<Group, 'memberIds'>,
): Assignment | null {
  const userIds = assignment?.userIds.filter(userId => memberIds.includes(userId)) ?? [];
  return assignment && userIds.length > 0 ? { mode: assignment.mode, userIds } : null;
}

export function isSameAssignment(first: Assignment | null, second: Assignment | null): boolean {
  return first?.mode === second?.mode && first?.userIds.join() === second?.userIds.join();
}

export function findAssignmentError(
  assignment: Assignment | null,
  hasRecurrence: boolean,
  { memberIds }: Pick<Group, 'memberIds'>,
): DomainError | null {
  const nonMemberId = assignment?.userIds.find(userId => !memberIds.includes(userId));
  if (nonMemberId !== undefined) {
    return new DomainError('INVALID_INPUT', `userId=${nonMemberId} is not an active member`, {
      field: 'assignment.userIds',
    });
  }
  if (assignment?.mode === 'rotation' && !hasRecurrence) {
    return new DomainError('INVALID_INPUT', 'mode=rotation requires a recurrence', {
      field: 'assignment.mode',
    });
  }
  return null;
}
