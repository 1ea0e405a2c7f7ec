import { isMembershipEndNotification, type UserNotification } from '@tallystar/domain';
import { NOTIFICATION_PRESENTATIONS } from '../../../format/notifications';
import { rootNavigationRef } from '../../../routes/navigationRef';
import { isTopRoute } from '../../../routes/pushRoute';

/** By the current screen, or by `useMembershipEndRedirect`. */
export function isAnnouncedElsewhere(notification: UserNotification): boolean {
  const { getDestination, isAnnouncedByDestination = false } =
    NOTIFICATION_PRESENTATIONS[notification.type];
  const routeName = rootNavigationRef.getCurrentRoute()?.name;
  return (
    isMembershipEndNotification(notification) ||
    // The board shows several users, so a banner's "you" would be ambiguous.
    routeName === 'FamilyBoard' ||
    (notification.type === 'submissionApproved' && routeName === 'Today') ||
    (isAnnouncedByDestination && isTopRoute(getDestination(notification)))
  );
}
