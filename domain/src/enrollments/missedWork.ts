import { isAbsent } from '../absences/absence';
import { DAY_MS } from '../common';
import type { GroupAvailability, Task } from '../tasks';
import type { Enrollment } from './enrollment';
import { listRejections } from './enrollmentLists';

const MAX_OVERDUE_MS = 7 * DAY_MS;
const GRACE_PERIOD_MS = DAY_MS;

type MissTimeFields = Pick<Task, 'deadline' | 'isDueDayOnly' | 'dueDayEndAt' | 'nextOccurrenceAt'>;

/** When unsubmitted work on a task becomes missed. Null for a task without a deadline. */
export function getMissTime(task: MissTimeFields): number | null {
  const { deadline, nextOccurrenceAt } = task;
  if (deadline === null) {
    return null;
  }
  if (task.isDueDayOnly) {
    return task.dueDayEndAt;
  }
  const missTime = Math.min(nextOccurrenceAt ?? Infinity, deadline + MAX_OVERDUE_MS);
  // An occurrence can be moved past the next one.
  return Math.max(missTime, deadline);
}

/**
 * `taskMissTime`, postponed to give a day to work that was rejected, or that the member received
 * only after `taskMissTime`.
 */
export function getEnrollmentMissTime(enrollment: Enrollment, taskMissTime: number): number {
  const { enrolledAt } = enrollment;
  const [rejection] = listRejections(enrollment);
  return Math.max(
    taskMissTime,
    rejection ? rejection.at + GRACE_PERIOD_MS : 0,
    enrolledAt >= taskMissTime ? enrolledAt + GRACE_PERIOD_MS : 0,
  );
}

/** A skip or an absence leaves finished work in place, which may become unsubmitted again later. */
export function isExemptFromMiss(task: Task, userId: string, group: GroupAvailability): boolean {
  return task.isSkipped || isAbsent(group, userId, task.dueDay);
}
