import { DomainError, getMembershipId, hasRole } from '@tallystar/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { readDocuments } from '../database/documents';
import { assertSessionNotRevoked } from '../sessions/sessionRevocations';
import type { MediaContext } from './mediaContext';
import { openPhotos, type StoredPhoto } from './photoCollections';

/** Reads the photo's metadata. Rejects a caller who is not an active member of its group. */
export async function readPhotoAsMember(
  context: MediaContext,
  transaction: Transaction,
): Promise<StoredPhoto | undefined> {
  const { database, userId, storageKey } = context;
  const { groupId } = context.keyFields;
  const [membership, photo] = await readDocuments(
    transaction,
    database.memberships.doc(getMembershipId(groupId, userId)),
    openPhotos(database).doc(storageKey),
  );
  assertSessionNotRevoked(context, membership);
  if (!hasRole(membership, 'member')) {
    throw new DomainError('FORBIDDEN', `userId=${userId} is not a member of groupId=${groupId}`);
  }
  return photo;
}

export function assertUploader({ userId, storageKey, keyFields }: MediaContext): void {
  if (keyFields.userId !== userId) {
    throw new DomainError('FORBIDDEN', `userId=${userId} does not own storageKey=${storageKey}`);
  }
}

/** The read locks the document that `submitEnrollment` writes, which orders the two. */
export async function assertNotSubmitted(
  { database, storageKey }: MediaContext,
  transaction: Transaction,
): Promise<void> {
  const [proofPhoto] = await readDocuments(transaction, database.proofPhotos.doc(storageKey));
  if (proofPhoto?.isSubmitted) {
    throw new DomainError('PROOF_LOCKED', `storageKey=${storageKey} is submitted proof`);
  }
}
