import type { DocumentQuery } from '../services/database/DocumentQuery';

/** Every task of the Open, Mine and Submitted filters. */
export function buildCurrentTasksQuery(groupId: string, userId: string): DocumentQuery<'tasks'> {
  return {
    collection: 'tasks',
    groupId,
    whereAny: [
      ['status', '==', 'open'],
      ['hasSubmissions', '==', true],
      ['enrolledUserIds', 'array-contains', userId],
    ],
  };
}

/** The tasks that the user has still to finish. */
export function buildEnrolledTasksQuery(groupId: string, userId: string): DocumentQuery<'tasks'> {
  return { collection: 'tasks', groupId, where: [['enrolledUserIds', 'array-contains', userId]] };
}
