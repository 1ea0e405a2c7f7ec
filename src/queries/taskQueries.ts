import type { DocumentQuery, PagedQuery } from '../services/database/DocumentQuery';

const DONE_PAGE_SIZE = 20;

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

export function buildDoneTasksQuery(groupId: string, userId: string): PagedQuery<'tasks'> {
  return {
    collection: 'tasks',
    groupId,
    whereAny: [
      ['status', '==', 'closed'],
      ['approvedUserIds', 'array-contains', userId],
    ],
    orderBy: 'finishedAt',
    limit: DONE_PAGE_SIZE,
  };
}

export function buildNewestOccurrenceQuery(
  groupId: string,
  seriesId: string,
): DocumentQuery<'tasks'> {
  return {
    collection: 'tasks',
    groupId,
    where: [
      ['seriesId', '==', seriesId],
      ['nextOccurrenceId', '==', null],
    ],
  };
}
