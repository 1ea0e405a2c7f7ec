import type { SetMemberRoleInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { deleteDocuments, readReferences, updateDocument } from '../database/documents';
import { queryMemberReminders } from '../reminders/reminderQueries';
import { readManagedMembership } from './memberships';
import { notifyGroupEvent } from './notifyGroupEvent';

export async function setMemberRole(
  context: GroupCommandContext,
  { userId, role }: SetMemberRoleInput,
): Promise<void> {
  const { database, transaction, group } = context;
  const target = await readManagedMembership(context, userId);
  if (target.role === role) {
    return;
  }
  // Only admins have these, so the list is empty for a promotion.
  const fulfillmentReminders = await readReferences(
    transaction,
    queryMemberReminders(database, target).where('targetType', '==', 'fulfillment'),
  );

  const adminIds =
    role === 'admin' ? [...group.adminIds, userId] : group.adminIds.filter(id => id !== userId);
  updateDocument(transaction, database.memberships.doc(target.id), { role });
  updateDocument(transaction, database.groups.doc(group.id), { adminIds });
  deleteDocuments(transaction, fulfillmentReminders);
  notifyGroupEvent(context, [userId], { type: 'roleChanged', actorId: context.userId, note: role });
}
