import type { PagedQuery } from '../services/database/DocumentQuery';

const NOTIFICATION_PAGE_SIZE = 30;
/** The smallest count that a badge shows as "99+". */
const UNREAD_PAGE_SIZE = 100;

export function buildNotificationsQuery(userId: string): PagedQuery<'notifications'> {
  return {
    collection: 'notifications',
    groupId: null,
    where: [['userId', '==', userId]],
    orderBy: 'createdAt',
    limit: NOTIFICATION_PAGE_SIZE,
  };
}

export function buildUnreadNotificationsQuery(userId: string): PagedQuery<'notifications'> {
  return {
    collection: 'notifications',
    groupId: null,
    where: [
      ['userId', '==', userId],
      ['read', '==', false],
    ],
    orderBy: 'createdAt',
    limit: UNREAD_PAGE_SIZE,
  };
}
