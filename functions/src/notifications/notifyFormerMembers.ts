import type { NotificationType } from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { writeNotification } from './writeNotification';

/**
 * Tells users that their membership has ended. The notification has no actor, because its
 * recipients can no longer read the group's memberships.
 */
export function notifyFormerMembers(
  context: GroupTransactionContext,
  userIds: string[],
  type: NotificationType,
): void {
  const { id, name, emoji } = context.group;
  for (const userId of userIds) {
    writeNotification(context, userId, { type, actorId: null, subjectId: id, title: name, emoji });
  }
}
