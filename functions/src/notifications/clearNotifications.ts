import type { GroupTransactionContext } from '../commands/commandContext';
import { getNotificationId, type NotificationSubject } from './getNotificationId';

/** Deletes each user's notification about a settled subject, if there is one, without a read. */
export function clearNotifications(
  context: GroupTransactionContext,
  userIds: string[],
  subject: NotificationSubject,
): void {
  const { database, transaction } = context;
  for (const userId of userIds) {
    transaction.delete(database.notifications.doc(getNotificationId(context, userId, subject)));
  }
}
