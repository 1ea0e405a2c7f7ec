import type { Message } from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { assertInGroup, readDocuments } from '../database/documents';

export async function readMessage(
  { database, transaction, group }: GroupTransactionContext,
  messageId: string,
): Promise<Message> {
  const [message] = await readDocuments(transaction, database.messages.doc(messageId));
  assertInGroup(message, group.id, `messageId=${messageId}`);
  return message;
}
