import { DomainError, getMembershipId } from '@tallystar/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../sessions/caller';

/**
 * Removes the caller's device from their device count as it signs out. It is not a command, because
 * signing out erases the outbox.
 */
export async function unpairDevice(
  { database }: Dependencies,
  caller: Caller | undefined,
): Promise<void> {
  if (!caller) {
    throw new DomainError('UNAUTHENTICATED', 'unpairDevice requires an ID token');
  }
  const profile = (await database.users.doc(caller.userId).get()).data();
  if (profile?.managedGroupId && !profile.isDeleting) {
    await database.memberships
      .doc(getMembershipId(profile.managedGroupId, profile.id))
      .update({ pairingTimes: FieldValue.arrayRemove(caller.authenticatedAt) });
  }
}
