import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { createKeyedQueue } from '@tallystar/domain';
import { CHANNEL_ID, decodeNotification, encodeNotification } from './notifeeEncoding';
import type {
  NotificationAccess,
  NotificationScheduler,
  ReminderNotification,
} from './NotificationScheduler';
import { observeNotifeePresses } from './observeNotifeePresses';

async function getAccess(): Promise<NotificationAccess> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return {
    isGranted: authorizationStatus >= AuthorizationStatus.AUTHORIZED && !isChannelBlocked,
    hasExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function createTrigger(notification: ReminderNotification): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const { hasExactAlarms } = await getAccess();
  await notifee.createTriggerNotification(encodeNotification(notification), {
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
    async listScheduled() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(({ notification }) => decodeNotification(notification) ?? []);
    },
    schedule: notification => enqueue('triggers', () => createTrigger(notification)),
    cancel: notificationId =>
      enqueue('triggers', () => notifee.cancelTriggerNotification(notificationId)),
    cancelAll: () => enqueue('triggers', () => notifee.cancelAllNotifications()),
    onPress: observeNotifeePresses(),
  };
}
