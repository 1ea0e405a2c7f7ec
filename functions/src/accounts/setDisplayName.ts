import type { SetDisplayNameInput } from '@tallystar/domain';
import type { UserCommandContext } from '../commands/commandContext';
import { readQuery, updateDocument } from '../database/documents';
import { readCallerProfile } from '../groups/memberships';

export async function setDisplayName(
  context: UserCommandContext,
  { displayName }: SetDisplayNameInput,
): Promise<void> {
  const { database, transaction, userId } = context;
  const user = await readCallerProfile(context);
  const memberships = await readQuery(
    transaction,
    database.memberships.where('userId', '==', userId).where('status', '==', 'active'),
  );

  updateDocument(transaction, database.users.doc(user.id), { displayName });
  for (const membership of memberships) {
    updateDocument(transaction, database.memberships.doc(membership.id), { displayName });
  }
}
