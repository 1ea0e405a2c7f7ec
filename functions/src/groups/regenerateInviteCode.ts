import type { CommandResult } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { prepareInviteCodeRotation, rotateInviteCode } from './inviteCodes';

export async function regenerateInviteCode(
  context: GroupCommandContext,
): Promise<CommandResult<'regenerateInviteCode'>> {
  const rotation = await prepareInviteCodeRotation(context, context.group.id);
  rotateInviteCode(context, rotation);
  return { inviteCode: rotation.newCode };
}
