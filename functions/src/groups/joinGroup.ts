import {
  DomainError,
  findGroupFullError,
  getMembershipId,
  hasErrorCode,
  MINUTE_MS,
  throwIfError,
  type CommandResult,
  type Group,
  type InviteCode,
  type JoinGroupInput,
  type Membership,
} from '@tallystar/domain';
import { addGroupAbsenceDays } from '../absences/groupAbsenceDays';
import { applyAvailabilityChanges } from '../availability/applyAvailabilityChanges';
import { recordAvailabilityChange } from '../availability/availabilityChanges';
import type { CommandContext, UserCommandContext } from '../commands/commandContext';
import { runUserTransaction } from '../commands/transactions';
import { readDocuments, updateDocument } from '../database/documents';
import { notifyMembersInBatch } from '../notifications/notifyMembersInBatch';
import { readWithRateLimit, type RateLimit } from '../rateLimits/rateLimits';
import { assertBelowGroupLimit, buildMembership, readCallerFields } from './memberships';
import { notifyJoinDenied } from './notifyJoinDenied';

type JoinResult = CommandResult<'joinGroup'>;

const FAILED_JOIN_LIMIT: RateLimit = {
  name: 'joinGroup',
  maxAttempts: 10,
  windowMs: 15 * MINUTE_MS,
};

export function readInviteWithRateLimit(
  context: CommandContext,
  inviteCode: string,
): Promise<InviteCode | undefined> {
  const reference = context.database.inviteCodes.doc(inviteCode);
  return readWithRateLimit(context, FAILED_JOIN_LIMIT, context.userId, reference);
}

export async function readInvitingGroup(
  { database, transaction }: UserCommandContext,
  inviteCode: string,
): Promise<Group> {
  const [invite] = await readDocuments(transaction, database.inviteCodes.doc(inviteCode));
  const [group] = invite
    ? await readDocuments(transaction, database.groups.doc(invite.groupId))
    : [];
  if (!group) {
    throw new DomainError('INVALID_INVITE_CODE', 'inviteCode matches no group');
  }
  return group;
}

async function addCallerToGroup(
  context: UserCommandContext,
  inviteCode: string,
): Promise<JoinResult> {
  const { database, transaction, userId, now } = context;
  const group = await readInvitingGroup(context, inviteCode);
  const userFields = await readCallerFields(context);
  const membershipReference = database.memberships.doc(getMembershipId(group.id, userId));
  const [storedMembership] = await readDocuments(transaction, membershipReference);
  if (storedMembership?.status === 'active') {
    return { groupId: group.id };
  }
  await assertBelowGroupLimit(context);
  throwIfError(findGroupFullError(group, now));

  await notifyMembersInBatch({ ...context, group }, group.adminIds, {
    type: 'memberJoined',
    actorId: userId,
    subjectId: group.id,
    title: group.name,
    emoji: group.emoji,
  });
  const membership: Membership = storedMembership
    ? { ...storedMembership, ...userFields, status: 'active', role: 'member', joinedAt: now }
    : buildMembership(group, userFields, group.nextColorIndex, now);
  transaction.set(membershipReference, membership);
  updateDocument(transaction, database.groups.doc(group.id), {
    memberIds: [...group.memberIds, userId],
    nextColorIndex: storedMembership ? group.nextColorIndex : group.nextColorIndex + 1,
  });
  addGroupAbsenceDays({ ...context, group }, userId);
  recordAvailabilityChange({ ...context, group }, { type: 'membershipStart', userId });
  return { groupId: group.id };
}

/** The rate limit counter and the `joinDenied` notification commit apart from the denied join. */
export async function joinGroup(
  commandContext: CommandContext,
  { inviteCode }: JoinGroupInput,
): Promise<JoinResult> {
  const invite = await readInviteWithRateLimit(commandContext, inviteCode);
  try {
    // Runs for an unknown code too: a retried join has a receipt even if the code has changed since.
    const result = await runUserTransaction(
      commandContext,
      context => addCallerToGroup(context, inviteCode),
      invite?.groupId,
    );
    await applyAvailabilityChanges(commandContext, result.groupId);
    return result;
  } catch (error) {
    if (invite && hasErrorCode(error, 'GROUP_FULL')) {
      await notifyJoinDenied(commandContext, invite.groupId);
    }
    throw error;
  }
}
