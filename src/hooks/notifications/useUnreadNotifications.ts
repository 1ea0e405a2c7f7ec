import type { UserNotification } from '@tallystar/domain';
import { buildUnreadNotificationsQuery } from '../../queries/notificationQueries';
import { useUserId } from '../common/useUserId';
import { useQuery } from '../data/useQuery';

/** The newest page of the user's unread notifications. */
export function useUnreadNotifications(): UserNotification[] {
  return useQuery(buildUnreadNotificationsQuery(useUserId())).documents;
}
