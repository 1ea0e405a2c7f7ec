import type { SetMemberRoleInput } from '@tallystar/domain';
import { queryMemberExports, removeExporter } from '../calendar/calendarExports';
import type { GroupCommandContext } from '../commands/commandContext';
import { deleteDocuments, readQuery, readReferences, updateDocument } from '../database/documents';
import { readAdminNotifications } from '../notifications/readAdminNotifications';
import { queryMemberReminders } from '../reminders/reminderQueries';
import { readTargetMembership } from './memberships';
import { notifyGroupEvent } from './notifyGroupEvent';

export async function setMemberRole(
  context: GroupCommandContext,
  { userId, role }: SetMemberRoleInput,
): Promise<void> {
  const { database, transaction, group } = context;
  const target = await readTargetMembership(context, userId);
  if (target.role === role) {
    return;
  }
  // Only admins have these documents, so a promotion finds none.
  const [fulfillmentReminders, fulfillmentExports, adminNotifications] = await Promise.all([
    readReferences(
      transaction,
      queryMemberReminders(database, target).where('targetType', '==', 'fulfillment'),
    ),
    readQuery(
      transaction,
      queryMemberExports(database, target).where('targetType', '==', 'fulfillment'),
    ),
    readAdminNotifications(context, userId),
  ]);

  const adminIds =
    role === 'admin' ? [...group.adminIds, userId] : group.adminIds.filter(id => id !== userId);
  updateDocument(transaction, database.memberships.doc(target.id), { role });
  updateDocument(transaction, database.groups.doc(group.id), { adminIds });
  deleteDocuments(transaction, [...fulfillmentReminders, ...adminNotifications]);
  fulfillmentExports.forEach(calendarExport => removeExporter(context, calendarExport, userId));
  notifyGroupEvent(context, [userId], { type: 'roleChanged', actorId: context.userId, note: role });
}
