import { getMembershipId, type InvitationPreview, type JoinGroupInput } from '@tallystar/domain';
import type { CommandContext } from '../commands/commandContext';
import { readDocuments } from '../database/documents';
import { readInviteWithRateLimit, readInvitingGroup } from '../groups/joinGroup';
import { assertSessionNotRevoked, getRevocationReference } from '../sessions/sessionRevocations';

/** Changes no group, so it needs no receipt. An unknown code counts as a failed join. */
export async function previewInvitation(
  commandContext: CommandContext,
  { inviteCode }: JoinGroupInput,
): Promise<InvitationPreview> {
  const { database, userId } = commandContext;
  await readInviteWithRateLimit(commandContext, inviteCode);
  return database.firestore.runTransaction(
    async transaction => {
      const [revocation] = await readDocuments(
        transaction,
        getRevocationReference(database, userId),
      );
      assertSessionNotRevoked(commandContext, revocation);
      const group = await readInvitingGroup({ ...commandContext, transaction }, inviteCode);
      const [creator] = await readDocuments(
        transaction,
        database.memberships.doc(getMembershipId(group.id, group.creatorId)),
      );
      return {
        groupId: group.id,
        groupName: group.name,
        emoji: group.emoji,
        creatorName: creator?.displayName ?? '',
        memberCount: group.memberIds.length,
      };
    },
    { readOnly: true },
  );
}
