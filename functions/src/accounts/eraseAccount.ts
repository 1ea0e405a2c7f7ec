import type { Membership } from '@tallystar/domain';
import type { Query } from 'firebase-admin/firestore';
import { applyAvailabilityChanges } from '../availability/applyAvailabilityChanges';
import { deleteBillingData } from '../billing/deleteBillingData';
import { deleteUserReports } from '../chat/messageReports';
import type { CommandContext } from '../commands/commandContext';
import { openReceipts } from '../commands/receipts';
import type { Database } from '../database/database';
import { deleteQueryResults } from '../database/deleteQueryResults';
import { readDocuments } from '../database/documents';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import { endMembership } from '../groups/endMembership';
import { openMagicLinks } from '../magicLinks/magicLinkDocuments';
import { deletePairingCodes } from '../managedMembers/pairingCodeDocuments';
import { deleteUserPhotos } from '../media/deletePhotos';
import { revokeSessions } from '../sessions/sessionRevocations';
import { eraseSharedContent } from './eraseSharedContent';
import { ignoreAuthError } from './ignoreAuthError';

type DeletionContext = Pick<CommandContext, 'database' | 'auth' | 'now'>;

export function queryActiveMemberships(database: Database, userId: string): Query<Membership> {
  return database.memberships.where('userId', '==', userId).where('status', '==', 'active');
}

function endMembershipIfActive(
  { database, now }: DeletionContext,
  { id, groupId }: Membership,
): Promise<void> {
  return runQueuedTransaction(database, groupId, async transaction => {
    const [group, membership] = await readDocuments(
      transaction,
      database.groups.doc(groupId),
      database.memberships.doc(id),
    );
    if (group && membership?.status === 'active') {
      endMembership({ database, transaction, now, group }, membership);
    }
  });
}

/**
 * For a user who has `isDeleting` and is the creator of no group. Each step is idempotent and the
 * flagged profile is deleted last, so `finishAccountDeletions` finds an interrupted call.
 */
export async function eraseAccount(context: DeletionContext, userId: string): Promise<void> {
  const { database, auth, now } = context;
  const login = await ignoreAuthError('auth/user-not-found', auth.getUser(userId));
  const memberships = await queryActiveMemberships(database, userId).get();
  for (const membership of memberships.docs) {
    await endMembershipIfActive(context, membership.data());
    await applyAvailabilityChanges(context, membership.data().groupId);
  }

  await Promise.all([
    eraseSharedContent(database, userId, now),
    deleteUserPhotos(database, userId),
    deleteQueryResults(database.reminders.where('userId', '==', userId)),
    deleteQueryResults(database.notifications.where('userId', '==', userId)),
    deleteQueryResults(database.readMarks.where('userId', '==', userId)),
    deleteUserReports(database, userId),
    deleteQueryResults(openReceipts(database).where('userId', '==', userId)),
    deleteBillingData(database, userId),
    deletePairingCodes(database, userId),
  ]);
  if (login?.email) {
    await deleteQueryResults(openMagicLinks(database).where('email', '==', login.email));
  }
  await ignoreAuthError('auth/user-not-found', auth.deleteUser(userId));
  // Otherwise another device could still create a profile and groups with its ID token.
  await revokeSessions(database, userId, now, 'accountDeleted');
  await database.users.doc(userId).delete();
}
