import { isMembershipEndNotification, type UserNotification } from '@tallystar/domain';
import { useMemo } from 'react';
import { useAsyncAction, type AsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useAppDispatch } from '../../../hooks/common/storeHooks';
import { useUserId } from '../../../hooks/common/useUserId';
import { usePagedQuery, type PagingState } from '../../../hooks/data/usePagedQuery';
import type { QueryState } from '../../../hooks/data/useQuery';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import { useOptimisticNotifications } from '../../../hooks/notifications/useOptimisticNotifications';
import { useUnreadNotifications } from '../../../hooks/notifications/useUnreadNotifications';
import { buildNotificationsQuery } from '../../../queries/notificationQueries';
import { markAllNotificationsRead } from '../../../redux/notifications/markNotificationsRead';

interface Activity {
  notifications: QueryState<UserNotification> & PagingState;
  hasUnread: boolean;
  markingAllRead: AsyncAction<[], void>;
}

/** The cached pages date from the last visit, while the unread query has had a listener since. */
function prependNewerNotifications(
  notifications: UserNotification[],
  unreadNotifications: UserNotification[],
): UserNotification[] {
  const newestTime = notifications[0]?.createdAt ?? 0;
  const newerNotifications = unreadNotifications.filter(({ createdAt }) => createdAt > newestTime);
  const newerIds = newerNotifications.map(({ id }) => id);
  return [...newerNotifications, ...notifications.filter(({ id }) => !newerIds.includes(id))];
}

export function useActivity(): Activity {
  const dispatch = useAppDispatch();
  const pages = usePagedQuery(buildNotificationsQuery(useUserId()));
  const pagedNotifications = useOptimisticNotifications(pages.documents);
  const unread = useUnreadNotifications();
  const memberships = useMyMemberships();

  const documents = useMemo(() => {
    const groupIds = memberships.documents.map(({ groupId }) => groupId);
    return prependNewerNotifications(pagedNotifications, unread.notifications).filter(
      notification =>
        groupIds.includes(notification.groupId) || isMembershipEndNotification(notification),
    );
  }, [memberships.documents, pagedNotifications, unread.notifications]);

  return {
    notifications: {
      ...pages,
      documents,
      status: pages.status === 'ready' ? memberships.status : pages.status,
    },
    hasUnread: unread.badgeCount !== 0,
    markingAllRead: useAsyncAction(() => dispatch(markAllNotificationsRead(unread.notifications)), {
      requiresConnection: true,
    }),
  };
}
