import {
  copyEntitlementStatus,
  DEFAULT_GROUP_EMOJI,
  type CommandResult,
  type CreateGroupInput,
  type Group,
} from '@tallystar/domain';
import type { UserCommandContext } from '../commands/commandContext';
import { readDocuments } from '../database/documents';
import { createInviteCode, findUnusedInviteCode } from './inviteCodes';
import { buildMembership, readCallerFields } from './memberships';

const CREATOR_COLOR_INDEX = 0;

export async function createGroup(
  context: UserCommandContext,
  { name, emoji = DEFAULT_GROUP_EMOJI }: CreateGroupInput,
): Promise<CommandResult<'createGroup'>> {
  const { database, transaction, userId, now } = context;
  const groupReference = database.groups.doc();
  const userFields = await readCallerFields(context);
  const [[entitlement], inviteCode] = await Promise.all([
    readDocuments(transaction, database.entitlements.doc(userId)),
    findUnusedInviteCode(context),
  ]);

  const group: Group = {
    id: groupReference.id,
    name,
    emoji,
    creatorId: userId,
    createdAt: now,
    entitlement: copyEntitlementStatus(entitlement),
    memberIds: [userId],
    adminIds: [userId],
    nextColorIndex: CREATOR_COLOR_INDEX + 1,
    isDeleting: false,
  };
  const membership = buildMembership(group, userFields, CREATOR_COLOR_INDEX, now);
  transaction.create(groupReference, group);
  transaction.create(database.memberships.doc(membership.id), membership);
  createInviteCode(context, group.id, inviteCode);
  return { groupId: group.id, inviteCode };
}
