import { isMembershipEndNotification, type UserNotification } from '@tallystar/domain';
import { useCallback } from 'react';
import { NOTIFICATION_PRESENTATIONS } from '../../format/notifications';
import { markNotificationsRead } from '../../redux/notifications/markNotificationsRead';
import { pushRoute } from '../../routes/pushRoute';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { useAppDispatch } from '../common/storeHooks';
import { useServices } from '../common/useServices';

/** Opens a notification's subject and marks it as read. */
export function useOpenNotification(): (notification: UserNotification) => void {
  const dispatch = useAppDispatch();
  const { errorReporter } = useServices();

  return useCallback(
    notification => {
      if (!isMembershipEndNotification(notification)) {
        pushRoute(NOTIFICATION_PRESENTATIONS[notification.type].getDestination(notification));
      }
      // After a failure the notification stays unread, which needs no error message.
      void reportFailures(errorReporter, 'markNotificationRead', [
        dispatch(markNotificationsRead([notification])),
      ]);
    },
    [dispatch, errorReporter],
  );
}
