import { findLeaveGroupError, throwIfError } from '@tallystar/domain';
import type { CommandContext } from '../commands/commandContext';
import { readDocuments, readQuery, updateDocument } from '../database/documents';
import { assertRecentSignIn } from '../sessions/assertRecentSignIn';
import { eraseAccount, queryActiveMemberships } from './eraseAccount';
import { ignoreAuthError } from './ignoreAuthError';

/** The only step that a rule can reject. The flag then keeps what it has checked true. */
function markAccountDeleting({ database, userId }: CommandContext): Promise<void> {
  return database.firestore.runTransaction(async transaction => {
    const reference = database.users.doc(userId);
    const [user] = await readDocuments(transaction, reference);
    const memberships = await readQuery(transaction, queryActiveMemberships(database, userId));
    memberships.forEach(membership => throwIfError(findLeaveGroupError(membership)));
    if (user) {
      updateDocument(transaction, reference, { isDeleting: true });
    }
  });
}

export async function deleteAccount(context: CommandContext): Promise<void> {
  const { auth, userId, now } = context;
  const login = await ignoreAuthError('auth/user-not-found', auth.getUser(userId));
  // A caller without a login is retrying after a lost reply, and cannot sign in again.
  if (login) {
    assertRecentSignIn(context, login, now);
  }
  await markAccountDeleting(context);
  await eraseAccount(context, userId);
}
