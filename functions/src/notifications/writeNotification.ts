import { DAY_MS, type NotificationContent } from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { getNotificationId } from './getNotificationId';

const NOTIFICATION_LIFETIME_MS = 60 * DAY_MS;

/** Writes an unread notification, in place of the user's earlier one about the same subject. */
export function writeNotification(
  context: GroupTransactionContext,
  userId: string,
  content: NotificationContent,
): void {
  const { database, transaction, group, now } = context;
  const id = getNotificationId(context, userId, content);
  transaction.set(database.notifications.doc(id), {
    ...content,
    id,
    userId,
    groupId: group.id,
    read: false,
    createdAt: now,
    expiresAt: now + NOTIFICATION_LIFETIME_MS,
  });
}
