import {
  decodeTimeFields,
  DomainError,
  getAuthenticatedAt,
  isSessionRevoked,
  type RevocationReason,
  type SessionRevocation,
} from '@tallystar/domain';
import type { Auth } from 'firebase/auth';
import {
  doc,
  runTransaction,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import { awaitFirestoreRequest } from '../database/firestoreErrors';
import { runAuthRequest } from './authErrors';

export function getRevocationReference(firestore: Firestore, userId: string): DocumentReference {
  return doc(firestore, 'sessionRevocations', userId);
}

/** Null unless the revocation in `snapshot` covers the current session. */
export async function findRevocationReason(
  { currentUser: user }: Auth,
  snapshot: DocumentSnapshot,
): Promise<RevocationReason | null> {
  if (!snapshot.exists() || user?.uid !== snapshot.id) {
    return null;
  }
  const revocation = { ...decodeTimeFields(snapshot.data()), id: user.uid } as SessionRevocation;
  const { claims } = await runAuthRequest(() => user.getIdTokenResult());
  return isSessionRevoked(getAuthenticatedAt(claims), revocation) ? revocation.reason : null;
}

/** Rejects with UNAUTHENTICATED while signed out, and once the server has revoked the session. */
export async function assertSessionActive(auth: Auth, firestore: Firestore): Promise<void> {
  if (!auth.currentUser) {
    throw new DomainError('UNAUTHENTICATED', 'auth.currentUser is null');
  }
  const reference = getRevocationReference(firestore, auth.currentUser.uid);
  // Any other read would return the last result of this document's listener.
  const snapshot = await awaitFirestoreRequest(
    runTransaction(firestore, transaction => transaction.get(reference), { maxAttempts: 1 }),
  );
  const reason = await findRevocationReason(auth, snapshot);
  if (reason) {
    throw new DomainError('UNAUTHENTICATED', `The session was revoked with reason=${reason}`);
  }
}
