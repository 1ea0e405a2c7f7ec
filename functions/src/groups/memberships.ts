import {
  DomainError,
  findAccountDeletingError,
  findGroupLimitError,
  findManageMemberError,
  getMembershipId,
  throwIfError,
  type Group,
  type Membership,
  type User,
} from '@tallystar/domain';
import type { GroupCommandContext, UserCommandContext } from '../commands/commandContext';
import { assertInGroup, readDocuments } from '../database/documents';
import { getRevocationReference } from '../sessions/sessionRevocations';

/** The fields of a membership that are copies of the user's own data. */
type UserFields = Pick<
  Membership,
  'userId' | 'displayName' | 'avatarEmoji' | 'isManaged' | 'sessionsRevokedAt'
>;

function assertProfileExists(user: User | undefined, userId: string): asserts user is User {
  if (!user) {
    throw new DomainError('PROFILE_REQUIRED', `userId=${userId} has no users document`);
  }
}

export async function readCallerProfile(context: UserCommandContext): Promise<User> {
  const { database, transaction, userId } = context;
  const [user] = await readDocuments(transaction, database.users.doc(userId));
  assertProfileExists(user, userId);
  return user;
}

export async function readCallerFields(context: UserCommandContext): Promise<UserFields> {
  const { database, transaction, userId } = context;
  const [user, revocation] = await readDocuments(
    transaction,
    database.users.doc(userId),
    getRevocationReference(database, userId),
  );
  assertProfileExists(user, userId);
  throwIfError(findAccountDeletingError(user));
  const fields = { userId, displayName: user.displayName, avatarEmoji: user.avatarEmoji ?? null };
  return revocation ? { ...fields, sessionsRevokedAt: revocation.sessionsRevokedAt } : fields;
}

export async function assertBelowGroupLimit(context: UserCommandContext): Promise<void> {
  const { database, transaction, userId } = context;
  const snapshot = await transaction.get(
    database.memberships.where('userId', '==', userId).where('status', '==', 'active').count(),
  );
  throwIfError(findGroupLimitError(snapshot.data().count));
}

/** The membership of `userId`, after checking that the caller may manage it. */
export async function readTargetMembership(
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
  userFields: UserFields,
  colorIndex: number,
  now: number,
): Membership {
  return {
    ...userFields,
    id: getMembershipId(group.id, userFields.userId),
    groupId: group.id,
    role: userFields.userId === group.creatorId ? 'creator' : 'member',
    status: 'active',
    colorIndex,
    joinedAt: now,
    starBalance: 0,
    earnedStars: 0,
    spentStars: 0,
    contributedStars: 0,
    ledgerEntryCount: 0,
  };
}
