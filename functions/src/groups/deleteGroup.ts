import {
  DomainError,
  getMembershipId,
  type CollectionName,
  type GroupInput,
} from '@tallystar/domain';
import { openAvailabilityChanges } from '../availability/availabilityChanges';
import { deleteGroupReports } from '../chat/messageReports';
import type { CommandContext } from '../commands/commandContext';
import { getReceiptReference } from '../commands/receipts';
import { runUserTransaction } from '../commands/transactions';
import type { Database } from '../database/database';
import { deleteQueryResults } from '../database/deleteQueryResults';
import { deleteDocuments, readDocuments, readQuery, updateDocument } from '../database/documents';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import {
  eraseManagedAccounts,
  queryManagedProfiles,
} from '../managedMembers/managedAccountDeletion';
import { deleteGroupPhotos } from '../media/deletePhotos';
import { notifyFormerMembers } from '../notifications/notifyFormerMembers';
import { assertSessionNotRevoked, getRevocationReference } from '../sessions/sessionRevocations';
import { readInviteCodes } from './inviteCodes';

const GROUP_DATA_COLLECTIONS: CollectionName[] = [
  'reminders',
  'calendarExports',
  'readMarks',
  'messages',
  'taskSeries',
  'progress',
  'enrollments',
  'tasks',
  'contributions',
  'redemptions',
  'rewards',
  'ledger',
  'memberStatistics',
];

/** Ends the other memberships and the invite code. No document is added to the group after this. */
function markGroupDeleting(context: CommandContext, groupId: string): Promise<void> {
  const { database, userId, now } = context;
  return runQueuedTransaction(database, groupId, async transaction => {
    const [group, revocation] = await readDocuments(
      transaction,
      database.groups.doc(groupId),
      getRevocationReference(database, userId),
    );
    assertSessionNotRevoked(context, revocation);
    if (group?.creatorId !== userId) {
      throw new DomainError(
        'FORBIDDEN',
        `userId=${userId} is not the creator of groupId=${groupId}`,
      );
    }
    const inviteCodes = await readInviteCodes({ database, transaction, now }, groupId);
    const managedProfiles = await readQuery(transaction, queryManagedProfiles(database, groupId));

    for (const { id } of managedProfiles) {
      updateDocument(transaction, database.users.doc(id), { isDeleting: true });
    }
    const otherMemberIds = group.memberIds.filter(id => id !== userId);
    for (const memberId of otherMemberIds) {
      const reference = database.memberships.doc(getMembershipId(groupId, memberId));
      updateDocument(transaction, reference, { status: 'former', role: 'member' });
    }
    updateDocument(transaction, database.groups.doc(groupId), {
      isDeleting: true,
      memberIds: [userId],
      adminIds: [userId],
    });
    deleteDocuments(transaction, inviteCodes);
    notifyFormerMembers({ database, transaction, group, now }, otherMemberIds, 'groupDeleted');
  });
}

async function deleteGroupData(database: Database, groupId: string): Promise<void> {
  for (const collectionName of GROUP_DATA_COLLECTIONS) {
    await deleteQueryResults(database[collectionName].where('groupId', '==', groupId));
  }
  await deleteQueryResults(
    database.notifications.where('groupId', '==', groupId).where('type', '!=', 'groupDeleted'),
  );
  await deleteQueryResults(openAvailabilityChanges(database).where('groupId', '==', groupId));
  await deleteGroupReports(database, groupId);
  await deleteGroupPhotos(database, groupId);
  await deleteQueryResults(
    database.memberships.where('groupId', '==', groupId).where('status', '==', 'former'),
  );
}

/**
 * The group, the creator's membership and the receipt are in the last commit, so the creator can
 * finish an interrupted deletion with any `requestId`.
 */
export async function deleteGroup(context: CommandContext, { groupId }: GroupInput): Promise<void> {
  const { database, userId } = context;
  const receipt = await getReceiptReference(context).get();
  // With a receipt, `runUserTransaction` repeats the first reply or rejects a reused `requestId`.
  if (!receipt.exists) {
    await markGroupDeleting(context, groupId);
    await eraseManagedAccounts(context, groupId);
    await deleteGroupData(database, groupId);
  }
  await runUserTransaction(context, async ({ transaction }) => {
    transaction.delete(database.memberships.doc(getMembershipId(groupId, userId)));
    transaction.delete(database.groups.doc(groupId));
  });
}
