import { joinDetails } from '../../../src/format';
import type {
  LocalNotification,
  NotificationAccess,
  NotificationScheduler,
  ReminderNotification,
} from '../../../src/services/notifications/NotificationScheduler';
import { showToast } from '../../../src/toast/showToast';
import { isPermissionDenied } from '../../app/devSettings';
import { openStoredValue } from './openStoredValue';

const POLL_INTERVAL_MS = 1000;

/** Shows each due notification as a banner, as soon as the signed-in screens are mounted. */
export function createBrowserScheduler(): NotificationScheduler {
  const wasRequested = openStoredValue('notificationsRequested', false);
  const notifications = openStoredValue<ReminderNotification[]>('notifications', []);
  const displayed = openStoredValue<LocalNotification[]>('displayedNotifications', []);
  let pressListener: ((notification: LocalNotification) => void) | null = null;

  function getAccess(): NotificationAccess {
    return { isGranted: wasRequested.read(), hasExactAlarms: true };
  }

  function removeNotifications(shouldRemove: (notification: LocalNotification) => boolean): void {
    notifications.write(notifications.read().filter(notification => !shouldRemove(notification)));
    displayed.write(displayed.read().filter(notification => !shouldRemove(notification)));
  }

  function showNextBanner(): void {
    const notification =
      displayed.read()[0] ?? notifications.read().find(({ triggerAt }) => triggerAt <= Date.now());
    if (!notification || !pressListener) {
      return;
    }
    removeNotifications(({ id }) => id === notification.id);
    if (wasRequested.read() && !isPermissionDenied('notifications')) {
      showToast({
        tone: 'info',
        title: joinDetails(notification.accountName, notification.title),
        message: notification.body,
        onPress: () => pressListener?.(notification),
      });
    }
  }

  // As on a phone, a notification in another format is cancelled.
  removeNotifications(({ userId }) => userId === undefined);
  setInterval(showNextBanner, POLL_INTERVAL_MS);

  return {
    getAccess: async () => getAccess(),
    async requestAccess() {
      wasRequested.write(true);
      return getAccess();
    },
    openAlarmSettings: async () =>
      showToast({ tone: 'info', title: 'Android opens its alarm settings here' }),
    listScheduled: async () => notifications.read(),
    async schedule(notification) {
      removeNotifications(({ id }) => id === notification.id);
      notifications.write([...notifications.read(), notification]);
    },
    cancel: async notificationId => removeNotifications(({ id }) => id === notificationId),
    display: async notification => displayed.write([...displayed.read(), notification]),
    cancelAll: async userId => removeNotifications(notification => notification.userId === userId),
    onPress(listener) {
      pressListener = listener;
      return () => {
        pressListener = null;
      };
    },
  };
}
