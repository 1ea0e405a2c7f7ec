import { DomainError, MINUTE_MS } from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { openCollection, type Database } from '../database/database';
import { deriveId } from '../database/deriveId';
import { readDocuments, updateDocument } from '../database/documents';

/** At most `maxAttempts` per key in a fixed window, which starts at the key's first attempt. */
export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMs: number;
}

interface RateLimitContext {
  database: Database;
  now: number;
}

interface Counter {
  /** A digest, so that no email or IP address is stored. */
  id: string;
  attemptCount: number;
  /** The end of the window, and the field of the TTL policy. */
  expiresAt: number;
}

function getCounterReference(database: Database, counterId: string): DocumentReference<Counter> {
  return openCollection<Counter>(database.firestore, 'rateLimits').doc(counterId);
}

/** Counts one attempt for `key` in its own transaction, or throws RATE_LIMITED. */
export function countAttempt(
  { database, now }: RateLimitContext,
  { name, maxAttempts, windowMs }: RateLimit,
  key: string,
): Promise<Counter> {
  const reference = getCounterReference(database, deriveId(name, key));
  return database.firestore.runTransaction(async transaction => {
    const [stored] = await readDocuments(transaction, reference);
    const { attemptCount, expiresAt } =
      stored && stored.expiresAt > now ? stored : { attemptCount: 0, expiresAt: now + windowMs };
    if (attemptCount >= maxAttempts) {
      throw new DomainError('RATE_LIMITED', `limit=${name} reached maxAttempts=${maxAttempts}`, {
        retryAfterMinutes: Math.ceil((expiresAt - now) / MINUTE_MS),
      });
    }

    const counter = { id: reference.id, attemptCount: attemptCount + 1, expiresAt };
    transaction.set(reference, counter);
    return counter;
  });
}

function revertAttempt(database: Database, { id, expiresAt }: Counter): Promise<void> {
  const reference = getCounterReference(database, id);
  return database.firestore.runTransaction(async transaction => {
    const [stored] = await readDocuments(transaction, reference);
    if (stored?.expiresAt === expiresAt) {
      updateDocument(transaction, reference, { attemptCount: stored.attemptCount - 1 });
    }
  });
}

/**
 * Reads a document whose id is a secret, and counts the read against `rateLimit` if the document
 * is missing. The attempt is counted first and reverted on success, so parallel guesses cannot
 * all pass the check before any of them is counted.
 */
export async function readWithRateLimit<Document>(
  context: RateLimitContext,
  rateLimit: RateLimit,
  key: string,
  reference: DocumentReference<Document>,
): Promise<Document | undefined> {
  const counter = await countAttempt(context, rateLimit, key);
  const snapshot = await reference.get();
  if (snapshot.exists) {
    await revertAttempt(context.database, counter);
  }
  return snapshot.data();
}
