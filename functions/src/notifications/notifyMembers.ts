import { DAY_MS, type NotificationContent } from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { deriveId } from '../database/deriveId';

const NOTIFICATION_LIFETIME_MS = 60 * DAY_MS;

/** Writes a notification for each of `userIds` who is an active member and is not the actor. */
export function notifyMembers(
  { database, transaction, group, now }: GroupTransactionContext,
  userIds: string[],
  content: NotificationContent,
): void {
  const recipientIds = group.memberIds.filter(
    userId => userIds.includes(userId) && userId !== content.actorId,
  );
  for (const userId of recipientIds) {
    const id = deriveId(userId, content, now);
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
}
