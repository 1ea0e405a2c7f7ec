import { HOUR_MS, type NotificationContent } from '@tallystar/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import { readQuery, updateDocument } from '../database/documents';
import { listRecipientIds } from './notifyMembers';
import { writeNotification } from './writeNotification';

export const BATCH_WINDOW_MS = HOUR_MS;

/**
 * Counts the event in each recipient's unread notification of the same type from the last
 * `BATCH_WINDOW_MS`, or writes a new one. A batch keeps its `createdAt`, so it is announced once.
 * It reads and then writes: call it between the transaction's last read and its first write.
 */
export async function notifyMembersInBatch(
  context: GroupTransactionContext,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  const { database, transaction, group, now } = context;
  const openBatches = await readQuery(
    transaction,
    database.notifications
      .where('groupId', '==', group.id)
      .where('type', '==', content.type)
      .where('read', '==', false)
      .where('createdAt', '>', Timestamp.fromMillis(now - BATCH_WINDOW_MS)),
  );

  for (const userId of listRecipientIds(group, userIds, content.actorId)) {
    const batch = openBatches.find(notification => notification.userId === userId);
    if (batch) {
      const eventCount = (batch.eventCount ?? 1) + 1;
      updateDocument(transaction, database.notifications.doc(batch.id), { ...content, eventCount });
    } else {
      writeNotification(context, userId, content);
    }
  }
}
