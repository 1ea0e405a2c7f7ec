import {
  DomainError,
  findManageMemberError,
  getMembershipId,
  throwIfError,
  type Group,
  type Membership,
  type User,
} from '@tallystar/domain';
import type { GroupCommandContext, UserCommandContext } from '../commands/commandContext';
import { assertInGroup, readDocuments } from '../database/documents';

/** The caller's profile, which a membership copies its display name from. */
export async function readCallerProfile({
  database,
  transaction,
  userId,
}: UserCommandContext): Promise<User> {
  const [user] = await readDocuments(transaction, database.users.doc(userId));
  if (!user) {
    throw new DomainError('PROFILE_REQUIRED', `userId=${userId} has no users document`);
  }
  return user;
}

/** The membership of `userId`, after checking that the caller may manage it. */
export async function readManagedMembership(
  { database, transaction, group, membership }: GroupCommandContext,
  userId: string,
): Promise<Membership> {
  const [target] = await readDocuments(
    transaction,
    database.memberships.doc(getMembershipId(group.id, userId)),
  );
  assertInGroup(target, group.id, `userId=${userId}`);
  throwIfError(findManageMemberError(membership, target));
  return target;
}

/** The membership of a user who has never been in `group`. */
export function buildMembership(
  group: Group,
  user: User,
  colorIndex: number,
  now: number,
): Membership {
  return {
    id: getMembershipId(group.id, user.id),
    groupId: group.id,
    userId: user.id,
    role: user.id === group.creatorId ? 'creator' : 'member',
    status: 'active',
    displayName: user.displayName,
    colorIndex,
    joinedAt: now,
    starBalance: 0,
    earnedStars: 0,
    spentStars: 0,
    contributedStars: 0,
    ledgerEntryCount: 0,
  };
}
