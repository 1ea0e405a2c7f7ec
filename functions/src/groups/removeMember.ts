import type { MemberInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { notifyFormerMembers } from '../notifications/notifyFormerMembers';
import { endMembership } from './endMembership';
import { prepareInviteCodeRotation, rotateInviteCode } from './inviteCodes';
import { readManagedMembership } from './memberships';

export async function removeMember(
  context: GroupCommandContext,
  { groupId, userId }: MemberInput,
): Promise<void> {
  const target = await readManagedMembership(context, userId);
  const rotation = await prepareInviteCodeRotation(context, groupId);

  endMembership(context, target);
  // The removed member knows the current code and could rejoin with it.
  rotateInviteCode(context, rotation);
  notifyFormerMembers(context, [userId], 'memberRemoved');
}
