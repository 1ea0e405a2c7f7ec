import type { NotificationContent, Task } from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { notifyMembers } from '../notifications/notifyMembers';

export function notifyAboutTask(
  context: GroupTransactionContext,
  { id, title, emoji }: Task,
  userIds: string[],
  content: Omit<NotificationContent, 'subjectId' | 'title' | 'emoji'>,
): void {
  notifyMembers(context, userIds, { ...content, subjectId: id, title, emoji });
}
