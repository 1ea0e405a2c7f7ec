import type { Notification as NotifeeNotification } from '@notifee/react-native';
import { reminderTargetSchema } from '@tallystar/domain';
import { Platform } from 'react-native';
import * as z from 'zod/mini';
import { parseStoredValue } from '../storage/parseStoredValue';
import type { ReminderNotification } from './NotificationScheduler';

export const CHANNEL_ID = 'reminders';

const payloadSchema = z.object({
  id: z.string(),
  triggerAt: z.number(),
  target: reminderTargetSchema,
});

/** On Android, notifee renders the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export function encodeNotification(notification: ReminderNotification): NotifeeNotification {
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body: escapeText(notification.body),
    data: { payload: JSON.stringify(notification) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      // Android 7 has no channels to take the sound from.
      sound: 'default',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export function decodeNotification(
  notification: NotifeeNotification | undefined,
): ReminderNotification | null {
  const payload = notification?.data?.payload;
  return typeof payload === 'string' ? parseStoredValue(payload, payloadSchema) : null;
}
