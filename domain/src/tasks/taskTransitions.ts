import { isAbsent } from '../absences/absence';
import { removeFormerMembers, selectAssignees, type GroupAvailability } from './assignment';
import {
  hasDeadlinePassed,
  hasSubmittedWork,
  isFullyApproved,
  listEnrolleeIds,
  type Assignment,
  type Task,
} from './task';
import { listUnsubmittedUserIds, moveEnrollee } from './taskEnrollees';

// Each function returns the task as it should be stored, with its enrollee lists.

function enrollUsers(task: Task, userIds: string[]): Task {
  const enrolleeIds = listEnrolleeIds(task);
  return userIds
    .filter(userId => !enrolleeIds.includes(userId))
    .reduce((result, userId) => moveEnrollee(result, { userId, state: 'enrolled' }), task);
}

export function releaseEnrollees(task: Task, userIds: string[]): Task {
  return userIds.reduce(
    (result, userId) => moveEnrollee(result, { userId, state: 'withdrawn' }),
    task,
  );
}

/** The enrollees of `task` who are not enrollees of `previousTask`. */
export function listAddedEnrolleeIds(previousTask: Task | null, task: Task): string[] {
  const previousIds = previousTask ? listEnrolleeIds(previousTask) : [];
  return listEnrolleeIds(task).filter(userId => !previousIds.includes(userId));
}

export function markClosed(task: Task, now: number): Task {
  return task.status === 'open' ? { ...task, status: 'closed', finishedAt: now } : task;
}

export function closeIfOverdue(task: Task, now: number): Task {
  return hasDeadlinePassed(task, now) ? markClosed(task, now) : task;
}

/** Closes `task` and releases its unsubmitted work. */
export function markSkipped(task: Task, now: number): Task {
  const releasedIds = listUnsubmittedUserIds(task);
  return {
    ...markClosed(releaseEnrollees(task, releasedIds), now),
    isSkipped: true,
    isAutoSkipped: false,
    skippedUserIds: [...task.skippedUserIds, ...releasedIds],
  };
}

/** Skips `task` because of a pause or an absence, if it is an unfinished occurrence. */
export function markAutoSkipped(task: Task, now: number): Task {
  if (!task.recurrence || task.isSkipped || task.status === 'archived' || isFullyApproved(task)) {
    return task;
  }
  return { ...markSkipped(task, now), isAutoSkipped: task.status === 'open' };
}

/** Enrolls the members among `userIds` who are present on the due day, and records the absent. */
export function enrollPresentUsers(task: Task, userIds: string[], group: GroupAvailability): Task {
  const memberIds = [...new Set(userIds)].filter(userId => group.memberIds.includes(userId));
  const absentUserIds = memberIds.filter(userId => isAbsent(group, userId, task.dueDay));
  const presentIds = memberIds.filter(userId => !absentUserIds.includes(userId));
  return { ...enrollUsers(task, presentIds), absentUserIds };
}

/** Enrolls whom the assignment of `task` selects. A turn that someone already holds stays theirs. */
export function enrollAssignees(task: Task, group: GroupAvailability, rotationIndex: number): Task {
  const { assignment, dueDay } = task;
  if (assignment?.mode === 'all') {
    return enrollPresentUsers(task, assignment.userIds, group);
  }
  if (!assignment || listEnrolleeIds(task).length > 0) {
    return task;
  }
  const turnUserIds = selectAssignees(assignment, rotationIndex, group, dueDay);
  // If every assignee is absent, that is recorded, so that the first to return gets the turn.
  return enrollPresentUsers(task, turnUserIds.length > 0 ? turnUserIds : assignment.userIds, group);
}

/** In mode `all`, earlier offers, reassignments and releases stay. A turn is assigned again. */
function restoreSkippedWork(task: Task, group: GroupAvailability, rotationIndex: number): Task {
  const { assignment, skippedUserIds, absentUserIds } = task;
  const userIds = assignment?.mode === 'all' ? [...skippedUserIds, ...absentUserIds] : [];
  const restoredTask = enrollPresentUsers({ ...task, skippedUserIds: [] }, userIds, group);
  return listEnrolleeIds(restoredTask).length > 0
    ? restoredTask
    : enrollAssignees(restoredTask, group, rotationIndex);
}

/** Opens `task`. A skipped occurrence gets its assignees back. */
export function markReopened(task: Task, group: GroupAvailability, rotationIndex: number): Task {
  const openTask: Task = {
    ...task,
    assignment: removeFormerMembers(task.assignment, group),
    status: 'open',
    isSkipped: false,
    isAutoSkipped: false,
    isClosedByApproval: false,
    // The task stays in the Done list of each approved member, which `finishedAt` orders.
    finishedAt: task.approvedUserIds.length > 0 ? task.finishedAt : null,
  };
  return task.isSkipped ? restoreSkippedWork(openTask, group, rotationIndex) : openTask;
}

/** Who of `holderIds` keeps their unsubmitted work in `task` under `assignment`. */
function listRetainedIds(task: Task, holderIds: string[], { mode, userIds }: Assignment): string[] {
  if (task.assignment?.mode === mode) {
    // A member who took over someone's work is in neither list.
    const previousIds = task.assignment.userIds;
    return holderIds.filter(id => userIds.includes(id) || !previousIds.includes(id));
  }
  const listedIds = userIds.filter(id => holderIds.includes(id));
  const freeTurnCount = hasSubmittedWork(task) ? 0 : 1;
  return mode === 'all' ? listedIds : listedIds.slice(0, freeTurnCount);
}

/** The new and the absent assignees. One who was released or replaced is not enrolled again. */
function listPendingAssigneeIds(task: Task, { userIds }: Assignment): string[] {
  const previousIds = task.assignment?.mode === 'all' ? task.assignment.userIds : [];
  return userIds.filter(id => !previousIds.includes(id) || task.absentUserIds.includes(id));
}

/** Releases whom `assignment` removes and enrolls whom it adds. Submitted work stays. */
export function changeAssignment(
  task: Task,
  assignment: Assignment | null,
  group: GroupAvailability,
  rotationIndex: number,
): Task {
  const changedTask = { ...task, assignment, absentUserIds: [] };
  if (!assignment) {
    return changedTask;
  }

  const pendingIds = listPendingAssigneeIds(task, assignment);
  if (task.isSkipped) {
    const retainedIds = listRetainedIds(task, task.skippedUserIds, assignment);
    return { ...changedTask, skippedUserIds: [...new Set([...retainedIds, ...pendingIds])] };
  }

  const unsubmittedIds = listUnsubmittedUserIds(task);
  const retainedIds = listRetainedIds(task, unsubmittedIds, assignment);
  const releasedIds = unsubmittedIds.filter(id => !retainedIds.includes(id));
  const releasedTask = releaseEnrollees(changedTask, releasedIds);
  return assignment.mode === 'all' && listEnrolleeIds(releasedTask).length > 0
    ? enrollPresentUsers(releasedTask, pendingIds, group)
    : enrollAssignees(releasedTask, group, rotationIndex);
}
