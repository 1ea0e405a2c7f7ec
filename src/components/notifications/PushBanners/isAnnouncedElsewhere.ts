import { isMembershipEndNotification, type UserNotification } from '@tallystar/domain';
import { NOTIFICATION_PRESENTATIONS } from '../../../format/notifications';
import { rootNavigationRef } from '../../../routes/navigationRef';
import { isTopRoute } from '../../../routes/pushRoute';

/** By the current screen, or by `useMembershipEndRedirect`. */
export function isAnnouncedElsewhere(notification: UserNotification): boolean {
  const { getDestination, isAnnouncedByDestination = false } =
    NOTIFICATION_PRESENTATIONS[notification.type];
  return (
    isMembershipEndNotification(notification) ||
    (notification.type === 'submissionApproved' &&
      rootNavigationRef.getCurrentRoute()?.name === 'Today') ||
    (isAnnouncedByDestination && isTopRoute(getDestination(notification)))
  );
}
