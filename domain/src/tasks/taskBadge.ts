import { DAY_MS } from '../common';
import type { Enrollment } from '../enrollments/enrollment';
import { getRemainingCapacity, hasDeadlinePassed, type Task } from './task';
import { getEnrolleeState } from './taskEnrollees';

const DUE_SOON_MS = DAY_MS;

export type TaskBadge =
  // The user's own work
  | 'enrolled'
  | 'sentBack'
  | 'submitted'
  | 'approved'
  // The user's own work, or an open task
  | 'overdue'
  // An open task
  | 'full'
  | 'dueSoon'
  // A closed or archived task
  | 'inReview'
  | 'done'
  | 'missed'
  | 'archived';

function getOpenTaskBadge(task: Task, now: number): TaskBadge | null {
  if (hasDeadlinePassed(task, now)) {
    return 'overdue';
  }
  if (getRemainingCapacity(task) <= 0) {
    return 'full';
  }
  return hasDeadlinePassed(task, now + DUE_SOON_MS) ? 'dueSoon' : null;
}

function getClosedTaskBadge(task: Task): TaskBadge {
  if (task.hasSubmissions) {
    return 'inReview';
  }
  return task.approvedUserIds.length > 0 ? 'done' : 'missed';
}

/** The one badge of a list item. `enrollment` is the user's own, and only decides `sentBack`. */
export function getTaskBadge(
  task: Task,
  userId: string,
  enrollment: Pick<Enrollment, 'rejectReason'> | undefined,
  now: number,
): TaskBadge | null {
  const state = getEnrolleeState(task, userId);
  if (state === 'enrolled' && enrollment?.rejectReason) {
    return 'sentBack';
  }
  if (state === 'enrolled' && hasDeadlinePassed(task, now)) {
    return 'overdue';
  }
  if (state !== null) {
    return state;
  }
  switch (task.status) {
    case 'open':
      return getOpenTaskBadge(task, now);
    case 'closed':
      return getClosedTaskBadge(task);
    case 'archived':
      return 'archived';
  }
}
