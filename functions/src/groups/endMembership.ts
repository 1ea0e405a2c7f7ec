import type { Membership } from '@tallystar/domain';
import { removeGroupAbsenceDays } from '../absences/groupAbsenceDays';
import { recordAvailabilityChange } from '../availability/availabilityChanges';
import type { GroupTransactionContext } from '../commands/commandContext';
import { updateDocument } from '../database/documents';

/**
 * Makes `membership` former, and keeps its stars, submitted work and history. It reads nothing.
 * After the commit, `applyAvailabilityChanges` releases the member's work and deletes their data.
 */
export function endMembership(context: GroupTransactionContext, { id, userId }: Membership): void {
  const { database, transaction, group } = context;
  updateDocument(transaction, database.memberships.doc(id), { status: 'former', role: 'member' });
  updateDocument(transaction, database.groups.doc(group.id), {
    memberIds: group.memberIds.filter(memberId => memberId !== userId),
    adminIds: group.adminIds.filter(adminId => adminId !== userId),
  });
  removeGroupAbsenceDays(context, userId);
  recordAvailabilityChange(context, { type: 'membershipEnd', userId });
}
