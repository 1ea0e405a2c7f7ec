import type { User } from '@tallystar/domain';
import type { Query } from 'firebase-admin/firestore';
import { eraseAccount } from '../accounts/eraseAccount';
import type { CommandContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { processDocuments } from '../jobs/processDocuments';

export function queryManagedProfiles(database: Database, groupId: string): Query<User> {
  return database.users.where('managedGroupId', '==', groupId);
}

/**
 * Erases the group's managed accounts that have `isDeleting`. One that fails is logged and left
 * for `finishAccountDeletions`.
 */
export async function eraseManagedAccounts(
  context: CommandContext,
  groupId: string,
): Promise<void> {
  await processDocuments(
    queryManagedProfiles(context.database, groupId).where('isDeleting', '==', true),
    profile => eraseAccount(context, profile.id),
  );
}
