import type { Group, NotificationContent } from '@tallystar/domain';
import type { GroupCommandContext, GroupTransactionContext } from '../commands/commandContext';
import { writeNotification } from './writeNotification';

/** Those of `userIds` who are active members, without the actor. */
export function listRecipientIds(
  group: Group,
  userIds: string[],
  actorId: string | null,
): string[] {
  return group.memberIds.filter(userId => userIds.includes(userId) && userId !== actorId);
}

/**
 * Writes one notification per recipient and subject, without a read. Skips `content.actorId`, and
 * the admin who acts for them as `context.delegateId`.
 */
export function notifyMembers(
  context: GroupTransactionContext & Pick<GroupCommandContext, 'delegateId'>,
  userIds: string[],
  content: NotificationContent,
): void {
  for (const userId of listRecipientIds(context.group, userIds, content.actorId)) {
    if (userId !== context.delegateId) {
      writeNotification(context, userId, content);
    }
  }
}
