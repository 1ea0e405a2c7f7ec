import type { EnrollmentState } from '../enrollments/enrollment';
import type { Task } from './task';

type EnrolleeFields = Pick<
  Task,
  'enrolledUserIds' | 'submittedUserIds' | 'approvedUserIds' | 'hasSubmissions'
>;

/** Null for a user who never enrolled in `task`, or who has withdrawn. */
export function getEnrolleeState(
  task: Task,
  userId: string,
): Exclude<EnrollmentState, 'withdrawn'> | null {
  if (task.approvedUserIds.includes(userId)) {
    return 'approved';
  }
  if (task.submittedUserIds.includes(userId)) {
    return 'submitted';
  }
  return task.enrolledUserIds.includes(userId) ? 'enrolled' : null;
}

/** The fields of `task` after the enrollments of `userIds` change to `state`. */
export function moveEnrollees(
  task: Task,
  userIds: string[],
  state: EnrollmentState,
): EnrolleeFields {
  function updateList(listedIds: string[], listState: EnrollmentState): string[] {
    const otherIds = listedIds.filter(userId => !userIds.includes(userId));
    return listState === state ? [...otherIds, ...userIds] : otherIds;
  }

  const submittedUserIds = updateList(task.submittedUserIds, 'submitted');
  return {
    enrolledUserIds: updateList(task.enrolledUserIds, 'enrolled'),
    submittedUserIds,
    approvedUserIds: updateList(task.approvedUserIds, 'approved'),
    hasSubmissions: submittedUserIds.length > 0,
  };
}
