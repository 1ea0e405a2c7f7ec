import { DAY_MS, DomainError } from '@tallystar/domain';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { openCollection, type Database } from '../database/database';
import { iteratePages } from '../database/iteratePages';
import type { Caller } from './caller';

// Firebase accepts an ID token for up to an hour after its session is revoked or its account is
// deleted. The functions and firestore.rules therefore compare its `auth_time` with a stored time.

/** Longer than an ID token's lifetime. */
const REVOCATION_LIFETIME_MS = DAY_MS;

interface SessionRevocation {
  /** The user id. */
  id: string;
  sessionsRevokedAt: number;
  /** The field of the TTL policy. */
  expiresAt: number;
}

export function getRevocationReference(
  database: Database,
  userId: string,
): DocumentReference<SessionRevocation> {
  return openCollection<SessionRevocation>(database.firestore, 'sessionRevocations').doc(userId);
}

/** `document` is the caller's revocation, or one of their memberships, which holds a copy. */
export function assertSessionNotRevoked(
  { userId, authenticatedAt }: Caller,
  document: { sessionsRevokedAt?: number } | undefined,
): void {
  if (authenticatedAt < (document?.sessionsRevokedAt ?? 0)) {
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
): Promise<void> {
  // Written first, so that a membership created during the loop copies it.
  await getRevocationReference(database, userId).set({
    id: userId,
    sessionsRevokedAt,
    expiresAt: sessionsRevokedAt + REVOCATION_LIFETIME_MS,
  });

  const changes = { sessionsRevokedAt: Timestamp.fromMillis(sessionsRevokedAt) };
  for await (const page of iteratePages(database.memberships.where('userId', '==', userId))) {
    await Promise.all(page.map(snapshot => snapshot.ref.update(changes)));
  }
}
