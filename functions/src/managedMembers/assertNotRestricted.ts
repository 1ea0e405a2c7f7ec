import {
  findManagedRestrictionError,
  getMembershipId,
  memberInputSchema,
  throwIfError,
  type CommandName,
} from '@tallystar/domain';
import { parseInput } from '../commands/parseInput';
import type { Database } from '../database/database';

/** Who must not be a managed member: the command's caller, or its target, `input.userId`. */
const RESTRICTED_COMMANDS: Partial<Record<CommandName, 'caller' | 'target'>> = {
  createGroup: 'caller',
  joinGroup: 'caller',
  previewInvitation: 'caller',
  leaveGroup: 'caller',
  setDisplayName: 'caller',
  deleteAccount: 'caller',
  getAccountToken: 'caller',
  getEntitlement: 'caller',
  syncEntitlement: 'caller',
  setMemberRole: 'target',
  transferCreatorRole: 'target',
};

/** `isManaged` never changes, so this check can precede the command's transaction. */
export async function assertNotRestricted(
  database: Database,
  callerId: string,
  name: CommandName,
  rawInput: unknown,
): Promise<void> {
  if (RESTRICTED_COMMANDS[name] === 'caller') {
    const profile = await database.users.doc(callerId).get();
    throwIfError(findManagedRestrictionError(profile.data()));
  }
  if (RESTRICTED_COMMANDS[name] === 'target') {
    const { groupId, userId } = parseInput(memberInputSchema, rawInput);
    const membership = await database.memberships.doc(getMembershipId(groupId, userId)).get();
    throwIfError(findManagedRestrictionError(membership.data()));
  }
}
