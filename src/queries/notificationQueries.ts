import type { PagedQuery } from '../services/database/DocumentQuery';

const NOTIFICATION_PAGE_SIZE = 30;
/** Every launch reads this page, so it is small. The badge shows a full one as "9+". */
export const UNREAD_PAGE_SIZE = 10;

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

/** The unread notifications that were created after `startTime`. */
export function buildNewNotificationsQuery(
  userId: string,
  startTime: number,
): PagedQuery<'notifications'> {
  const { where = [], ...query } = buildUnreadNotificationsQuery(userId);
  return {
    ...query,
    where: [...where, ['createdAt', '>', startTime]],
    limit: NOTIFICATION_PAGE_SIZE,
  };
}
