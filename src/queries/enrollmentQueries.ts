import type { DocumentQuery } from '../services/database/DocumentQuery';

export function buildPendingSubmissionsQuery(groupId: string): DocumentQuery<'enrollments'> {
  return { collection: 'enrollments', groupId, where: [['state', '==', 'submitted']] };
}

export function buildMyEnrollmentsQuery(
  groupId: string,
  userId: string,
): DocumentQuery<'enrollments'> {
  return {
    collection: 'enrollments',
    groupId,
    where: [
      ['userId', '==', userId],
      ['state', 'in', ['enrolled', 'submitted']],
    ],
  };
}

/** Does not grow with history: approval and withdrawal delete an enrollment's progress. */
export function buildMyProgressQuery(groupId: string, userId: string): DocumentQuery<'progress'> {
  return { collection: 'progress', groupId, where: [['userId', '==', userId]] };
}

/** Includes withdrawn enrollments, which keep their history. */
export function buildTaskEnrollmentsQuery(
  groupId: string,
  taskId: string,
): DocumentQuery<'enrollments'> {
  return { collection: 'enrollments', groupId, where: [['taskId', '==', taskId]] };
}

export function buildTaskProgressQuery(groupId: string, taskId: string): DocumentQuery<'progress'> {
  return { collection: 'progress', groupId, where: [['taskId', '==', taskId]] };
}
