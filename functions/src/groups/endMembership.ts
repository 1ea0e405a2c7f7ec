import type { Membership } from '@tallystar/domain';
import { queryMemberExports, removeExporter } from '../calendar/calendarExports';
import type { GroupTransactionContext } from '../commands/commandContext';
import { deleteDocuments, readQuery, readReferences, updateDocument } from '../database/documents';
import { readMemberWithdrawals, writeWithdrawal } from '../enrollments/withdrawal';
import { queryMemberReminders } from '../reminders/reminderQueries';

// Keeps the commit within Firestore's size limit. The TTL policy deletes any older notifications.
const MAX_DELETED_NOTIFICATIONS = 1000;

/**
 * Makes `membership` former, and keeps its stars, submitted work and history. It reads and then
 * writes, so the caller does its own reads before it and its own writes after it.
 */
export async function endMembership(
  context: GroupTransactionContext,
  membership: Membership,
): Promise<void> {
  const { database, transaction, group } = context;
  const { userId } = membership;
  const [withdrawals, reminders, notifications, calendarExports] = await Promise.all([
    readMemberWithdrawals(context, userId),
    readReferences(transaction, queryMemberReminders(database, membership)),
    readReferences(
      transaction,
      database.notifications
        .where('groupId', '==', group.id)
        .where('userId', '==', userId)
        .orderBy('createdAt', 'desc')
        .limit(MAX_DELETED_NOTIFICATIONS),
    ),
    readQuery(transaction, queryMemberExports(database, membership)),
  ]);

  updateDocument(transaction, database.memberships.doc(membership.id), {
    status: 'former',
    role: 'member',
  });
  updateDocument(transaction, database.groups.doc(group.id), {
    memberIds: group.memberIds.filter(id => id !== userId),
    adminIds: group.adminIds.filter(id => id !== userId),
  });
  withdrawals.forEach(withdrawal => writeWithdrawal(context, withdrawal));
  deleteDocuments(transaction, [...reminders, ...notifications]);
  calendarExports.forEach(calendarExport => removeExporter(context, calendarExport, userId));
}
