import {
  findGroupFullError,
  throwIfError,
  type AddManagedMemberInput,
  type CommandResult,
} from '@tallystar/domain';
import { addGroupAbsenceDays } from '../absences/groupAbsenceDays';
import { ignoreAuthError } from '../accounts/ignoreAuthError';
import type { CommandContext, GroupCommandContext } from '../commands/commandContext';
import { runGroupTransaction } from '../commands/transactions';
import { updateDocument } from '../database/documents';
import { buildMembership } from '../groups/memberships';
import { createManagedLogin } from './managedLogins';

type AddResult = CommandResult<'addManagedMember'>;

async function createProfileAndMembership(
  context: GroupCommandContext,
  { displayName, avatarEmoji }: AddManagedMemberInput,
): Promise<AddResult> {
  const { database, transaction, group, now } = context;
  throwIfError(findGroupFullError(group, now));

  const profileReference = database.users.doc();
  const userId = profileReference.id;
  const sharedFields = { displayName, avatarEmoji, isManaged: true };
  const membership = buildMembership(group, { ...sharedFields, userId }, group.nextColorIndex, now);
  transaction.create(profileReference, {
    ...sharedFields,
    id: userId,
    email: null,
    createdAt: now,
    managedGroupId: group.id,
    addedByUserId: context.userId,
  });
  transaction.create(database.memberships.doc(membership.id), membership);
  updateDocument(transaction, database.groups.doc(group.id), {
    memberIds: [...group.memberIds, userId],
    nextColorIndex: group.nextColorIndex + 1,
  });
  addGroupAbsenceDays(context, userId);
  return { userId };
}

/**
 * The login follows the commit, so a rejected request leaves none. If the call is interrupted in
 * between, its retry or the first pairing creates the login.
 */
export async function addManagedMember(
  commandContext: CommandContext,
  input: AddManagedMemberInput,
): Promise<AddResult> {
  const { database, auth } = commandContext;
  const { userId } = await runGroupTransaction(
    commandContext,
    input.groupId,
    'admin',
    [],
    context => createProfileAndMembership(context, input),
  );
  await createManagedLogin(auth, userId);

  // A retry can arrive after the member's removal, which has already deleted the first login.
  const profile = (await database.users.doc(userId).get()).data();
  if (!profile || profile.isDeleting) {
    await ignoreAuthError('auth/user-not-found', auth.deleteUser(userId));
  }
  return { userId };
}
