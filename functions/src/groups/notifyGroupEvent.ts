import type { NotificationContent } from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { notifyMembers } from '../notifications/notifyMembers';

/** Writes notifications whose subject is the group itself. */
export function notifyGroupEvent(
  context: GroupTransactionContext,
  userIds: string[],
  event: Pick<NotificationContent, 'type' | 'actorId' | 'note'>,
): void {
  const { id, name, emoji } = context.group;
  notifyMembers(context, userIds, { ...event, subjectId: id, title: name, emoji });
}
