import { isMessageRemoved, type MessageInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { readReferences } from '../database/documents';
import { readGroupDocument } from '../groups/readGroupDocument';
import { notifyMembers } from '../notifications/notifyMembers';

export async function reportMessage(
  context: GroupCommandContext,
  { messageId }: MessageInput,
): Promise<void> {
  const { database, transaction, group, userId } = context;
  const message = await readGroupDocument(context, database.messages.doc(messageId));
  const earlierReports = await readReferences(
    transaction,
    database.notifications
      .where('type', '==', 'messageReported')
      .where('subjectId', '==', messageId)
      .where('actorId', '==', userId)
      .limit(1),
  );
  if (isMessageRemoved(message) || earlierReports.length > 0) {
    return;
  }

  // The report holds only the message's id, so removing the message leaves no copy of its text.
  notifyMembers(context, group.adminIds, {
    type: 'messageReported',
    actorId: userId,
    subjectId: messageId,
    title: group.name,
    emoji: group.emoji,
  });
}
