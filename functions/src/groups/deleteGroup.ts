import {
  DomainError,
  getMembershipId,
  type CollectionName,
  type GroupInput,
} from '@tallystar/domain';
import { openAvailabilityChanges } from '../availability/availabilityChanges';
import { deleteGroupReports } from '../chat/messageReports';
import type { CommandContext, UserCommandContext } from '../commands/commandContext';
import { runUserTransaction } from '../commands/transactions';
import type { Database } from '../database/database';
import { deleteQueryResults } from '../database/deleteQueryResults';
import { deleteDocuments, readDocuments, readQuery, updateDocument } from '../database/documents';
import {
  eraseManagedAccounts,
  queryManagedProfiles,
} from '../managedMembers/managedAccountDeletion';
import { deleteGroupPhotos } from '../media/deletePhotos';
import { notifyFormerMembers } from '../notifications/notifyFormerMembers';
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
async function markGroupDeleting(context: UserCommandContext, groupId: string): Promise<void> {
  const { database, transaction, userId, now } = context;
  const [group] = await readDocuments(transaction, database.groups.doc(groupId));
  if (group?.creatorId !== userId) {
    throw new DomainError('FORBIDDEN', `userId=${userId} is not the creator of groupId=${groupId}`);
  }
  const inviteCodes = await readInviteCodes(context, groupId);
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
 * The receipt is in the first commit, which cannot be undone. The group and the creator's membership
 * are in the last one, so the creator can finish an interrupted deletion with any `requestId`.
 */
export async function deleteGroup(
  commandContext: CommandContext,
  { groupId }: GroupInput,
): Promise<void> {
  const { database, userId } = commandContext;
  await runUserTransaction(commandContext, context => markGroupDeleting(context, groupId), groupId);
  await eraseManagedAccounts(commandContext, groupId);
  await deleteGroupData(database, groupId);
  await database.firestore
    .batch()
    .delete(database.memberships.doc(getMembershipId(groupId, userId)))
    .delete(database.groups.doc(groupId))
    .commit();
}
