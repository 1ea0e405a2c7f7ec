import {
  DAY_MS,
  DomainError,
  isSessionRevoked,
  type RevocationReason,
  type SessionRevocation,
} from '@tallystar/domain';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { openCollection, type Database } from '../database/database';
import { iteratePages } from '../database/iteratePages';
import type { Caller } from './caller';

/** Longer than an ID token's lifetime. */
const REVOCATION_LIFETIME_MS = DAY_MS;

export function getRevocationReference(
  database: Database,
  userId: string,
): DocumentReference<SessionRevocation> {
  return openCollection<SessionRevocation>(database.firestore, 'sessionRevocations').doc(userId);
}

export function assertSessionNotRevoked(
  { userId, authenticatedAt }: Caller,
  document: { sessionsRevokedAt?: number } | undefined,
): void {
  if (isSessionRevoked(authenticatedAt, document)) {
    throw new DomainError(
      'UNAUTHENTICATED',
      `The session of userId=${userId} with authenticatedAt=${authenticatedAt} is revoked`,
    );
  }
}

/** Ends the access of every session of `userId` that started before `sessionsRevokedAt`. */
export async function revokeSessions(
  database: Database,
  userId: string,
  sessionsRevokedAt: number,
  reason: RevocationReason,
): Promise<void> {
  // Written first, so that a membership created during the loop copies it.
  await getRevocationReference(database, userId).set({
    id: userId,
    sessionsRevokedAt,
    reason,
    expiresAt: sessionsRevokedAt + REVOCATION_LIFETIME_MS,
  });

  const changes = { sessionsRevokedAt: Timestamp.fromMillis(sessionsRevokedAt) };
  for await (const page of iteratePages(database.memberships.where('userId', '==', userId))) {
    await Promise.all(page.map(snapshot => snapshot.ref.update(changes)));
  }
}
