import type { UserNotification } from '@tallystar/domain';
import { useCallback } from 'react';
import { pushRoute } from '../../routes/pushRoute';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { useServices } from '../common/useServices';
import { NOTIFICATION_PRESENTATIONS } from './notificationPresentations';

/** Opens a notification's subject and marks it as read. `onRead` follows the server's reply. */
export function useOpenNotification(
  onRead?: (notificationIds: string[]) => void,
): (notification: UserNotification) => void {
  const { database, errorReporter } = useServices();

  return useCallback(
    notification => {
      const { id, type, read } = notification;
      pushRoute(NOTIFICATION_PRESENTATIONS[type].getDestination(notification));
      if (!read) {
        // After a failure the notification stays unread, which needs no error message.
        void reportFailures(errorReporter, 'markNotificationRead', [
          database.markNotificationsRead([id]).then(() => onRead?.([id])),
        ]);
      }
    },
    [database, errorReporter, onRead],
  );
}
