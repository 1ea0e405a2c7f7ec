import type { EditGroupInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { updateDocument } from '../database/documents';

export async function editGroup(
  { database, transaction, group }: GroupCommandContext,
  { name, emoji }: EditGroupInput,
): Promise<void> {
  updateDocument(transaction, database.groups.doc(group.id), { name, emoji: emoji ?? group.emoji });
}
