import {
  findDelegationError,
  getMembershipId,
  throwIfError,
  type MemberInput,
  type Membership,
} from '@tallystar/domain';
import { authorizeMember } from '../commands/authorizeMember';
import type { CommandContext } from '../commands/commandContext';
import { assertInGroup } from '../database/documents';
import { assertSessionNotRevoked } from '../sessions/sessionRevocations';

export function assertDelegationAllowed(
  actor: Membership,
  target: Membership | undefined,
): asserts target is Membership {
  assertInGroup(target, actor.groupId, 'The managed member');
  throwIfError(findDelegationError(actor, target));
}

/** Checks that the caller may act for `userId`, for work that runs outside a group transaction. */
export async function authorizeDelegation(
  context: CommandContext,
  { groupId, userId }: MemberInput,
): Promise<void> {
  const { database, userId: callerId } = context;
  const [groupSnapshot, actorSnapshot, targetSnapshot] = await Promise.all([
    database.groups.doc(groupId).get(),
    database.memberships.doc(getMembershipId(groupId, callerId)).get(),
    database.memberships.doc(getMembershipId(groupId, userId)).get(),
  ]);
  assertSessionNotRevoked(context, actorSnapshot.data());
  const { membership } = authorizeMember(
    { groupId, userId: callerId },
    'admin',
    groupSnapshot.data(),
    actorSnapshot.data(),
  );
  assertDelegationAllowed(membership, targetSnapshot.data());
}
