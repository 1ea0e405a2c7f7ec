import type { MessageInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { readGroupDocument } from '../groups/readGroupDocument';
import { clearNotifications } from '../notifications/clearNotifications';

/** Keeps the message and clears every admin's notification. The operator's record stays. */
export async function dismissReport(
  context: GroupCommandContext,
  { messageId }: MessageInput,
): Promise<void> {
  const { database, group } = context;
  const message = await readGroupDocument(context, database.messages.doc(messageId));
  clearNotifications(context, group.adminIds, { type: 'messageReported', subjectId: message.id });
}
