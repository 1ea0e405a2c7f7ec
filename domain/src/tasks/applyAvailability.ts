import { isAbsent } from '../absences/absence';
import { isAvailable, removeFormerMembers, type GroupAvailability } from './assignment';
import { hasDeadlinePassed, listEnrolleeIds, type Task } from './task';
import {
  enrollAssignees,
  enrollPresentUsers,
  markAutoSkipped,
  releaseEnrollees,
} from './taskTransitions';

export interface AvailabilityContext {
  group: GroupAvailability;
  now: number;
}

/** An absence erases a miss, but the end of a membership does not. */
function listUnavailableIds(task: Task, group: GroupAvailability): string[] {
  return [
    ...task.enrolledUserIds.filter(userId => !isAvailable(group, userId, task.dueDay)),
    ...task.missedUserIds.filter(userId => isAbsent(group, userId, task.dueDay)),
  ];
}

function removeFormerAssignees(task: Task, group: GroupAvailability): Task {
  const assignment = removeFormerMembers(task.assignment, group);
  const minCapacity = assignment ? 1 : listEnrolleeIds(task).length;
  return {
    ...task,
    assignment,
    maxEnrollees: Math.max(task.maxEnrollees, minCapacity),
    absentUserIds: task.absentUserIds.filter(userId => group.memberIds.includes(userId)),
    skippedUserIds: task.skippedUserIds.filter(userId => group.memberIds.includes(userId)),
  };
}

function replaceAssignees(
  { group, now }: AvailabilityContext,
  task: Task,
  releasedIds: string[],
  rotationIndex: number,
): Task {
  // Past the deadline, a new assignee would be charged for a date that they could not see.
  const canEnroll = !hasDeadlinePassed(task, now) && !task.isSkipped;
  if (task.assignment?.mode === 'all') {
    const absentUserIds = group.memberIds.filter(
      id => task.absentUserIds.includes(id) || releasedIds.includes(id),
    );
    return canEnroll ? enrollPresentUsers(task, absentUserIds, group) : { ...task, absentUserIds };
  }
  const needsAssignee = releasedIds.length > 0 || task.absentUserIds.length > 0;
  return canEnroll && needsAssignee ? enrollAssignees(task, group, rotationIndex) : task;
}

/**
 * `task` after an absence or the membership of `userIds` has changed. It releases those who are
 * unavailable, passes on their turn, and enrolls assignees who are present again.
 */
export function applyAvailability(
  context: AvailabilityContext,
  task: Task,
  userIds: string[],
  rotationIndex: number,
): Task {
  const { group, now } = context;
  const releasedIds = listUnavailableIds(task, group).filter(userId => userIds.includes(userId));
  if (task.status === 'archived') {
    return releaseEnrollees(task, releasedIds);
  }
  const releasedTask = removeFormerAssignees(releaseEnrollees(task, releasedIds), group);
  const result = replaceAssignees(context, releasedTask, releasedIds, rotationIndex);

  const hasLostAllAssignees =
    result.assignment !== null && releasedIds.length > 0 && listEnrolleeIds(result).length === 0;
  const shouldSkip = hasLostAllAssignees || isAbsent(group, null, task.dueDay);
  return shouldSkip ? markAutoSkipped(result, now) : result;
}
