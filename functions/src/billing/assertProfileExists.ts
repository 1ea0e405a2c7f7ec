import { DomainError } from '@tallystar/domain';
import type { UserCommandContext } from '../commands/commandContext';
import { readDocuments } from '../database/documents';

/** An ID token outlives its account, and a purchase bound to a deleted user is not restorable. */
export async function assertProfileExists({
  database,
  transaction,
  userId,
}: UserCommandContext): Promise<void> {
  const [user] = await readDocuments(transaction, database.users.doc(userId));
  if (!user) {
    throw new DomainError('PROFILE_REQUIRED', `userId=${userId} has no profile`);
  }
}
