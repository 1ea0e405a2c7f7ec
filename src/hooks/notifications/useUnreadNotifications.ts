import type { UserNotification } from '@tallystar/domain';
import { buildUnreadNotificationsQuery } from '../../queries/notificationQueries';
import { useQuery } from '../data/useQuery';
import { useUserId } from '../common/useUserId';

/** The newest page of the user's unread notifications. */
export function useUnreadNotifications(): UserNotification[] {
  return useQuery(buildUnreadNotificationsQuery(useUserId())).documents;
}
