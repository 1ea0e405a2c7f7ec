import type { ReminderTarget } from '@tallystar/domain';
import type {
  NotificationAccess,
  NotificationScheduler,
  ReminderNotification,
} from '../../../src/services/notifications/NotificationScheduler';
import { showToast } from '../../../src/toast/showToast';
import { isPermissionDenied } from '../../app/devSettings';
import { openStoredValue } from './openStoredValue';

const POLL_INTERVAL_MS = 1000;

/** Shows each due notification as a banner while the page is open. */
export function createBrowserScheduler(): NotificationScheduler {
  const wasRequested = openStoredValue('notificationsRequested', false);
  const notifications = openStoredValue<ReminderNotification[]>('notifications', []);
  const pressListeners = new Set<(target: ReminderTarget) => void>();

  function getAccess(): NotificationAccess {
    return { isGranted: wasRequested.read(), hasExactAlarms: true };
  }

  function removeNotification(notificationId: string): void {
    notifications.write(notifications.read().filter(({ id }) => id !== notificationId));
  }

  function deliverDueNotification(): void {
    const notification = notifications.read().find(({ triggerAt }) => triggerAt <= Date.now());
    if (!notification) {
      return;
    }
    removeNotification(notification.id);
    if (wasRequested.read() && !isPermissionDenied('notifications')) {
      showToast({
        tone: 'info',
        title: notification.title,
        message: notification.body,
        onPress: () => pressListeners.forEach(listener => listener(notification.target)),
      });
    }
  }

  setInterval(deliverDueNotification, POLL_INTERVAL_MS);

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
      removeNotification(notification.id);
      notifications.write([...notifications.read(), notification]);
    },
    cancel: async notificationId => removeNotification(notificationId),
    cancelAll: async () => notifications.write([]),
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
