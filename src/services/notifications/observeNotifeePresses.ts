import notifee, {
  EventType,
  type Event as NotifeeEvent,
  type Notification as NotifeeNotification,
} from '@notifee/react-native';
import { decodeNotification } from './notifeeEncoding';
import type { LocalNotification, NotificationScheduler } from './NotificationScheduler';

/**
 * A press arrives as a foreground event, a background event or the initial notification, often as
 * two of them, and on a cold start before the navigator exists.
 */
export function observeNotifeePresses(): NotificationScheduler['onPress'] {
  const pressedIds = new Set<string>();
  let pendingNotification: LocalNotification | null = null;
  let pressListener: ((notification: LocalNotification) => void) | null = null;

  function flushPendingPress(): void {
    if (pendingNotification && pressListener) {
      pressListener(pendingNotification);
      pendingNotification = null;
    }
  }

  function handlePress(notifeeNotification: NotifeeNotification | undefined): void {
    const notification = decodeNotification(notifeeNotification);
    if (notification && !pressedIds.has(notification.id)) {
      pressedIds.add(notification.id);
      pendingNotification = notification;
      flushPendingPress();
    }
  }

  async function handleEvent({ type, detail }: NotifeeEvent): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    pressListener = listener;
    flushPendingPress();
    // Android reads it from the activity, which does not exist yet when a headless task starts.
    void notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
    return () => {
      pressListener = null;
    };
  };
}
