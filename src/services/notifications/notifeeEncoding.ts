import { AndroidStyle, type Notification as NotifeeNotification } from '@notifee/react-native';
import { Platform } from 'react-native';
import * as z from 'zod/mini';
import { parseStoredValue } from '../storage/parseStoredValue';
import type { LocalNotification, NotificationChannel } from './NotificationScheduler';

const payloadSchema = z.object({
  id: z.string(),
  userId: z.string(),
  route: z.object({ name: z.string() }),
});

/** On Android, notifee renders every text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

export function encodeNotification(
  notification: LocalNotification,
  channel: NotificationChannel,
): NotifeeNotification {
  const { id, title, accountName } = notification;
  const body = escapeText(notification.body);
  return {
    id,
    title: escapeText(title),
    ...(accountName !== null && { subtitle: escapeText(accountName) }),
    body,
    data: { payload: JSON.stringify(notification) },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      // Android 7 has no channels to take the sound from.
      sound: 'default',
      pressAction: { id: 'default' },
      // Without this style, Android shows one line of the body. Notifee rejects it with no text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: 'default', threadId: `${notification.userId}/${channel}` },
  };
}

/** Null for a notification in another format. */
export function decodeNotification<Decoded extends LocalNotification>(
  notification: NotifeeNotification | undefined,
): Decoded | null {
  const payload = notification?.data?.payload;
  return typeof payload === 'string' ? parseStoredValue(payload, payloadSchema) : null;
}
