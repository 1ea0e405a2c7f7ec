import {
  DomainError,
  findLeaveGroupError,
  MINUTE_MS,
  throwIfError,
  type Membership,
} from '@tallystar/domain';
import { deleteBillingData } from '../billing/deleteBillingData';
import type { CommandContext } from '../commands/commandContext';
import { openReceipts } from '../commands/receipts';
import { deleteQueryResults } from '../database/deleteQueryResults';
import { readDocuments, readQuery, updateDocument } from '../database/documents';
import { endMembership } from '../groups/endMembership';
import { openMagicLinks } from '../magicLinks/magicLinkDocuments';
import { deleteUserPhotos } from '../media/deletePhotos';
import { revokeSessions } from '../sessions/sessionRevocations';
import { detachUserPhotos } from './detachUserPhotos';
import { ignoreAuthError } from './ignoreAuthError';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** A revoked session is rejected too, because its ID token stays valid for up to an hour. */
function assertRecentSignIn(
  { authenticatedAt, now }: CommandContext,
  tokensValidAfterTime: string | undefined,
): void {
  const revokedAt = tokensValidAfterTime ? Date.parse(tokensValidAfterTime) : 0;
  const minAuthenticatedAt = Math.max(now - MAX_SIGN_IN_AGE_MS, revokedAt);
  if (authenticatedAt < minAuthenticatedAt) {
    throw new DomainError(
      'RECENT_SIGN_IN_REQUIRED',
      `authenticatedAt=${authenticatedAt} is before minAuthenticatedAt=${minAuthenticatedAt}`,
    );
  }
}

function endMembershipIfActive(
  { database, now }: CommandContext,
  { id, groupId }: Membership,
): Promise<void> {
  return database.firestore.runTransaction(async transaction => {
    const [group, membership] = await readDocuments(
      transaction,
      database.groups.doc(groupId),
      database.memberships.doc(id),
    );
    if (group && membership?.status === 'active') {
      // The creator role may have been transferred to the user since `leaveAllGroups` checked.
      throwIfError(findLeaveGroupError(membership));
      await endMembership({ database, transaction, now, group }, membership);
    }
  });
}

async function leaveAllGroups(context: CommandContext): Promise<void> {
  const snapshot = await context.database.memberships.where('userId', '==', context.userId).get();
  const memberships = snapshot.docs.map(document => document.data());
  memberships.forEach(membership => throwIfError(findLeaveGroupError(membership)));
  for (const membership of memberships) {
    await endMembershipIfActive(context, membership);
  }
}

/** Memberships stay without a display name, because refunds and the balance audit need them. */
function deleteProfile({ database, userId }: CommandContext): Promise<void> {
  return database.firestore.runTransaction(async transaction => {
    const memberships = await readQuery(
      transaction,
      database.memberships.where('userId', '==', userId),
    );
    if (memberships.some(({ status }) => status === 'active')) {
      throw new DomainError(
        'TRANSACTION_ABORTED',
        `userId=${userId} joined a group during deleteAccount`,
      );
    }

    for (const membership of memberships) {
      updateDocument(transaction, database.memberships.doc(membership.id), { displayName: '' });
    }
    transaction.delete(database.users.doc(userId));
  });
}

/** Each step is idempotent and the login outlasts the data, so a retry finishes the deletion. */
export async function deleteAccount(context: CommandContext): Promise<void> {
  const { database, auth, userId, now } = context;
  const login = await ignoreAuthError('auth/user-not-found', auth.getUser(userId));
  // A caller without a login is retrying after a lost reply, and cannot sign in again.
  if (login) {
    assertRecentSignIn(context, login.tokensValidAfterTime);
  }

  await leaveAllGroups(context);
  await Promise.all([
    detachUserPhotos(database, userId, now),
    deleteUserPhotos(database, userId),
    deleteQueryResults(database.reminders.where('userId', '==', userId)),
    deleteQueryResults(database.notifications.where('userId', '==', userId)),
    deleteQueryResults(openReceipts(database).where('userId', '==', userId)),
  ]);
  if (login?.email) {
    await deleteQueryResults(openMagicLinks(database).where('email', '==', login.email));
  }
  await deleteProfile(context);
  // After the profile, without which `syncEntitlement` binds no new purchase.
  await deleteBillingData(database, userId);
  await ignoreAuthError('auth/user-not-found', auth.deleteUser(userId));
  // Otherwise another device could still create a profile and groups with its ID token.
  await revokeSessions(database, userId, now);
}
