import {
  findAccountDeletingError,
  getGroupEntitlement,
  throwIfError,
  type MemberInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { readDocuments, updateDocument } from '../database/documents';
import { readTargetMembership } from './memberships';
import { notifyGroupEvent } from './notifyGroupEvent';

export async function transferCreatorRole(
  context: GroupCommandContext,
  { userId }: MemberInput,
): Promise<void> {
  const { database, transaction, group, membership } = context;
  const target = await readTargetMembership(context, userId);
  const [user, entitlement] = await readDocuments(
    transaction,
    database.users.doc(userId),
    database.entitlements.doc(userId),
  );
  throwIfError(findAccountDeletingError(user));

  updateDocument(transaction, database.memberships.doc(membership.id), { role: 'admin' });
  updateDocument(transaction, database.memberships.doc(target.id), { role: 'creator' });
  updateDocument(transaction, database.groups.doc(group.id), {
    creatorId: userId,
    adminIds: [...new Set([...group.adminIds, userId])],
    entitlement: getGroupEntitlement(entitlement, context.now, group.entitlement),
  });
  notifyGroupEvent(context, [userId], {
    type: 'roleChanged',
    actorId: context.userId,
    note: 'creator',
  });
}
