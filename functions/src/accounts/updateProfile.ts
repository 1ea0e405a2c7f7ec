import type { SetAvatarEmojiInput, SetDisplayNameInput } from '@tallystar/domain';
import type { UserCommandContext } from '../commands/commandContext';
import { readQuery, updateDocument } from '../database/documents';
import { readCallerProfile } from '../groups/memberships';
import { queryActiveMemberships } from './eraseAccount';

/** Changes the caller's profile, and the copy in each of their active memberships. */
export async function updateProfile(
  context: UserCommandContext,
  changes: SetDisplayNameInput | SetAvatarEmojiInput,
): Promise<void> {
  const { database, transaction, userId } = context;
  const user = await readCallerProfile(context);
  const memberships = await readQuery(transaction, queryActiveMemberships(database, userId));

  updateDocument(transaction, database.users.doc(user.id), changes);
  for (const membership of memberships) {
    updateDocument(transaction, database.memberships.doc(membership.id), changes);
  }
}
