import type { DocumentQuery, PagedQuery } from '../services/database/DocumentQuery';

const PAGE_SIZE = 20;

/** The open tasks, and the closed ones that the user has still to finish. */
export function buildCurrentTasksQuery(groupId: string, userId: string): DocumentQuery<'tasks'> {
  return {
    collection: 'tasks',
    groupId,
    whereAny: [
      ['status', '==', 'open'],
      ['enrolledUserIds', 'array-contains', userId],
    ],
  };
}

/** The tasks that the user has still to finish. */
export function buildEnrolledTasksQuery(groupId: string, userId: string): DocumentQuery<'tasks'> {
  return { collection: 'tasks', groupId, where: [['enrolledUserIds', 'array-contains', userId]] };
}

/** The closed tasks with anyone's unsubmitted work. Each leaves when that work is missed. */
export function buildOverdueTasksQuery(groupId: string): DocumentQuery<'tasks'> {
  return {
    collection: 'tasks',
    groupId,
    where: [
      ['status', '==', 'closed'],
      ['missCheckAt', '>', 0],
    ],
    orderBy: 'missCheckAt',
    isTaskDependent: true,
  };
}

export function buildSubmittedTasksQuery(groupId: string): PagedQuery<'tasks'> {
  return {
    collection: 'tasks',
    groupId,
    where: [['hasSubmissions', '==', true]],
    orderBy: 'createdAt',
    limit: PAGE_SIZE,
  };
}

export function buildMySubmittedTasksQuery(groupId: string, userId: string): PagedQuery<'tasks'> {
  return {
    ...buildSubmittedTasksQuery(groupId),
    where: [['submittedUserIds', 'array-contains', userId]],
  };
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
    limit: PAGE_SIZE,
  };
}

export function buildArchivedTasksQuery(groupId: string): PagedQuery<'tasks'> {
  return {
    collection: 'tasks',
    groupId,
    where: [['status', '==', 'archived']],
    orderBy: 'finishedAt',
    limit: PAGE_SIZE,
  };
}
