import {
  DEFAULT_GROUP_EMOJI,
  DEFAULT_TIME_ZONE,
  getGroupEntitlement,
  type CommandResult,
  type CreateGroupInput,
  type Group,
} from '@tallystar/domain';
import type { UserCommandContext } from '../commands/commandContext';
import { readDocuments } from '../database/documents';
import { assertTimeZone } from '../days/timeZones';
import { createInviteCode, findUnusedInviteCode } from './inviteCodes';
import { assertBelowGroupLimit, buildMembership, readCallerFields } from './memberships';

const CREATOR_COLOR_INDEX = 0;

export async function createGroup(
  context: UserCommandContext,
  { name, emoji = DEFAULT_GROUP_EMOJI, timeZone }: CreateGroupInput,
): Promise<CommandResult<'createGroup'>> {
  const { database, transaction, userId, now } = context;
  assertTimeZone(timeZone ?? DEFAULT_TIME_ZONE, 'timeZone');
  const groupReference = database.groups.doc();
  const userFields = await readCallerFields(context);
  const [[entitlement], inviteCode] = await Promise.all([
    readDocuments(transaction, database.entitlements.doc(userId)),
    findUnusedInviteCode(context),
    assertBelowGroupLimit(context),
  ]);

  const group: Group = {
    id: groupReference.id,
    name,
    emoji,
    creatorId: userId,
    createdAt: now,
    timeZone: timeZone ?? DEFAULT_TIME_ZONE,
    isTimeZoneSet: timeZone !== undefined,
    isApprovalRequiredByDefault: true,
    absences: [],
    entitlement: getGroupEntitlement(entitlement, now),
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
