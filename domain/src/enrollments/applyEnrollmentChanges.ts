import { isFullyApproved, moveEnrollee, type Task } from '../tasks';
import type { EnrollmentChange } from './enrollment';
import { getMissTime } from './missedWork';

function closeIfFullyApproved(task: Task, now: number): Task {
  if (!isFullyApproved(task)) {
    return { ...task, isClosedByApproval: false };
  }
  return task.status === 'open'
    ? { ...task, status: 'closed', finishedAt: now, isClosedByApproval: true }
    : task;
}

/** `task` after `changes`, with every field that derives from its enrollments. */
export function applyEnrollmentChanges(task: Task, changes: EnrollmentChange[], now: number): Task {
  const changedTask = changes.reduce<Task>(moveEnrollee, task);
  const missCheckAt = changedTask.enrolledUserIds.length > 0 ? getMissTime(changedTask) : null;
  // An offer is taken by enrolling, which requires status=open.
  const offeredUserIds = changedTask.status === 'open' ? changedTask.offeredUserIds : [];
  return closeIfFullyApproved({ ...changedTask, missCheckAt, offeredUserIds }, now);
}
