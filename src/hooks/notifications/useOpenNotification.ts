import { CommonActions } from '@react-navigation/native';
import type { UserNotification } from '@tallystar/domain';
import { useCallback } from 'react';
import { rootNavigationRef } from '../../navigation/navigationRef';
import { useServices } from '../useServices';
import { NOTIFICATION_PRESENTATIONS } from './notificationPresentations';

/** Opens a notification's subject and marks it as read. `onRead` follows the server's reply. */
export function useOpenNotification(
  onRead?: (notificationIds: string[]) => void,
): (notification: UserNotification) => void {
  const { database } = useServices();

  return useCallback(
    notification => {
      const { id, type, read } = notification;
      const { name, params } = NOTIFICATION_PRESENTATIONS[type].getDestination(notification);
      rootNavigationRef.dispatch(CommonActions.navigate(name, params));
      if (!read) {
        // After a failure the notification stays unread, which needs no error message.
        void Promise.allSettled([database.markNotificationsRead([id]).then(() => onRead?.([id]))]);
      }
    },
    [database, onRead],
  );
}
