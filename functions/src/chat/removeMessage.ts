import {
  findRemoveMessageError,
  isMessageRemoved,
  throwIfError,
  type MessageInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { updateDocument } from '../database/documents';
import { readGroupDocument } from '../groups/readGroupDocument';
import { deletePhoto } from '../media/deletePhotos';
import { clearNotifications } from '../notifications/clearNotifications';

export async function removeMessage(
  context: GroupCommandContext,
  { messageId }: MessageInput,
): Promise<void> {
  const { database, transaction, group, membership, now } = context;
  const message = await readGroupDocument(context, database.messages.doc(messageId));
  throwIfError(findRemoveMessageError(message, membership));
  if (isMessageRemoved(message)) {
    return;
  }

  if (message.imageKey !== null) {
    await deletePhoto(context, message.imageKey);
  }
  updateDocument(transaction, database.messages.doc(messageId), {
    text: '',
    imageKey: null,
    removedAt: now,
  });
  clearNotifications(context, group.adminIds, { type: 'messageReported', subjectId: messageId });
}
