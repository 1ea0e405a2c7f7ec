import type { UserNotification } from '@tallystar/domain';
import { buildUnreadNotificationsQuery } from '../../queries/notificationQueries';
import { useUserId } from '../common/useUserId';
import { useQuery } from '../data/useQuery';
import { useOptimisticNotifications } from './useOptimisticNotifications';

interface UnreadNotifications {
  /** The newest page. One that has just been read stays in it until the server has confirmed that. */
  notifications: UserNotification[];
  /** A string, such as "9+", when the page is full. */
  badgeCount: number | string;
}

/** Its listener also supplies the push service, see `registerNotificationListeners`. */
export function useUnreadNotifications(): UnreadNotifications {
  const query = buildUnreadNotificationsQuery(useUserId());
  const notifications = useOptimisticNotifications(useQuery(query).documents);
  const unreadCount = notifications.filter(({ read }) => !read).length;
  const mayHaveMore = unreadCount > 0 && notifications.length >= query.limit;
  return {
    notifications,
    badgeCount: mayHaveMore ? `${Math.min(unreadCount, query.limit - 1)}+` : unreadCount,
  };
}
