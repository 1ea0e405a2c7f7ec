import { isMembershipEndNotification, type UserNotification } from '@tallystar/domain';
import { NOTIFICATION_PRESENTATIONS } from '../../../format/notificationPresentations';
import { isTopRoute } from '../../../routes/pushRoute';

/** By the current screen, or by `useMembershipEndRedirect`. */
export function isAnnouncedElsewhere(notification: UserNotification): boolean {
  const { getDestination, isAnnouncedByDestination = false } =
    NOTIFICATION_PRESENTATIONS[notification.type];
  return (
    isMembershipEndNotification(notification) ||
    (isAnnouncedByDestination && isTopRoute(getDestination(notification)))
  );
}
