import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { createKeyedQueue } from '@tallystar/domain';
import { decodeNotification, encodeNotification } from './notifeeEncoding';
import type {
  LocalNotification,
  NotificationAccess,
  NotificationChannel,
  NotificationScheduler,
  ReminderNotification,
} from './NotificationScheduler';
import { observeNotifeePresses } from './observeNotifeePresses';

const CHANNEL_NAMES: Record<NotificationChannel, string> = {
  reminders: 'Reminders',
  activity: 'Activity',
  chat: 'Chat',
};

async function getAccess(): Promise<NotificationAccess> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  const isChannelBlocked = await notifee.isChannelBlocked('reminders');
  return {
    isGranted: authorizationStatus >= AuthorizationStatus.AUTHORIZED && !isChannelBlocked,
    hasExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function createChannel(channel: NotificationChannel): Promise<void> {
  await notifee.createChannel({
    id: channel,
    name: CHANNEL_NAMES[channel],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

async function createTrigger(notification: ReminderNotification): Promise<void> {
  await createChannel('reminders');
  const { hasExactAlarms } = await getAccess();
  await notifee.createTriggerNotification(encodeNotification(notification, 'reminders'), {
    type: TriggerType.TIMESTAMP,
    timestamp: notification.triggerAt,
    // Without the permission, notifee stores an exact trigger but sets no alarm.
    alarmManager: {
      type: hasExactAlarms
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  });
}

async function displayNotification(
  notification: LocalNotification,
  channel: NotificationChannel,
): Promise<void> {
  await createChannel(channel);
  await notifee.displayNotification(encodeNotification(notification, channel));
}

/** Cancels each trigger in another format, which no session could move or cancel. */
async function listScheduled(): Promise<ReminderNotification[]> {
  const notifications: ReminderNotification[] = [];
  for (const { notification } of await notifee.getTriggerNotifications()) {
    const decodedNotification = decodeNotification<ReminderNotification>(notification);
    if (decodedNotification) {
      notifications.push(decodedNotification);
    } else if (notification.id) {
      await notifee.cancelTriggerNotification(notification.id);
    }
  }
  return notifications;
}

async function cancelUserNotifications(userId: string): Promise<void> {
  const entries = [
    ...(await notifee.getTriggerNotifications()),
    ...(await notifee.getDisplayedNotifications()),
  ];
  await Promise.all(
    entries
      .flatMap(({ notification }) => decodeNotification(notification) ?? [])
      .filter(notification => notification.userId === userId)
      .map(({ id }) => notifee.cancelNotification(id)),
  );
}

/** Call it while the entry file loads: notifee needs its background handler before any render. */
export function createNotifeeScheduler(): NotificationScheduler {
  const enqueue = createKeyedQueue();
  return {
    getAccess,
    async requestAccess() {
      await notifee.requestPermission();
      return getAccess();
    },
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    listScheduled,
    schedule: notification => enqueue('notifications', () => createTrigger(notification)),
    cancel: notificationId =>
      enqueue('notifications', () => notifee.cancelTriggerNotification(notificationId)),
    display: (notification, channel) =>
      enqueue('notifications', () => displayNotification(notification, channel)),
    cancelAll: userId => enqueue('notifications', () => cancelUserNotifications(userId)),
    onPress: observeNotifeePresses(),
  };
}
