import type { MemberInput } from '@tallystar/domain';
import type { CommandContext, GroupCommandContext } from '../commands/commandContext';
import { runGroupTransaction } from '../commands/transactions';
import { updateDocument } from '../database/documents';
import { eraseManagedAccounts } from '../managedMembers/managedAccountDeletion';
import { notifyFormerMembers } from '../notifications/notifyFormerMembers';
import { endMembership } from './endMembership';
import { prepareInviteCodeRotation, rotateInviteCode } from './inviteCodes';
import { readTargetMembership } from './memberships';

async function endTargetMembership(context: GroupCommandContext, userId: string): Promise<void> {
  const { database, transaction, group } = context;
  const target = await readTargetMembership(context, userId);
  if (target.isManaged) {
    updateDocument(transaction, database.users.doc(userId), { isDeleting: true });
  } else {
    // The removed member knows the current code and could rejoin with it.
    rotateInviteCode(context, await prepareInviteCodeRotation(context, group.id));
    notifyFormerMembers(context, [userId], 'memberRemoved');
  }
  endMembership(context, target);
}

/** A managed member exists only in this group, so their account is deleted too. */
export async function removeMember(
  commandContext: CommandContext,
  { groupId, userId }: MemberInput,
): Promise<void> {
  await runGroupTransaction(commandContext, groupId, 'creator', [], context =>
    endTargetMembership(context, userId),
  );
  await eraseManagedAccounts(commandContext, groupId);
}
