import { DomainError, MINUTE_MS } from '@tallystar/domain';
import type { CollectionReference, DocumentReference, Transaction } from 'firebase-admin/firestore';
import { openCollection, type Database } from '../database/database';
import { deriveId } from '../database/deriveId';
import { readDocuments } from '../database/documents';
import { runQueuedTransaction } from '../database/runQueuedTransaction';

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

function openCounters(database: Database): CollectionReference<Counter> {
  return openCollection(database.firestore, 'rateLimits');
}

function getCounterReference(
  database: Database,
  { name }: RateLimit,
  key: string,
): DocumentReference<Counter> {
  return openCounters(database).doc(deriveId(name, key));
}

/** Returns the counter of the current window, or throws RATE_LIMITED if no attempt remains. */
async function readCounter(
  transaction: Transaction,
  reference: DocumentReference<Counter>,
  { name, maxAttempts, windowMs }: RateLimit,
  now: number,
): Promise<Counter> {
  const [stored] = await readDocuments(transaction, reference);
  if (!stored || stored.expiresAt <= now) {
    return { id: reference.id, attemptCount: 0, expiresAt: now + windowMs };
  }
  if (stored.attemptCount >= maxAttempts) {
    throw new DomainError('RATE_LIMITED', `limit=${name} reached maxAttempts=${maxAttempts}`, {
      retryAfterMinutes: Math.ceil((stored.expiresAt - now) / MINUTE_MS),
    });
  }
  return stored;
}

/** Counts one attempt for `key` in its own transaction, or throws RATE_LIMITED. */
export function countAttempt(
  { database, now }: RateLimitContext,
  rateLimit: RateLimit,
  key: string,
): Promise<Counter> {
  const reference = getCounterReference(database, rateLimit, key);
  return runQueuedTransaction(database, reference.id, async transaction => {
    const stored = await readCounter(transaction, reference, rateLimit, now);
    const counter = { ...stored, attemptCount: stored.attemptCount + 1 };
    transaction.set(reference, counter);
    return counter;
  });
}

/** Reverts the `countAttempt` that returned `counter`, unless its window has been replaced. */
export function refundAttempt(database: Database, counter: Counter): Promise<void> {
  const reference = openCounters(database).doc(counter.id);
  return runQueuedTransaction(database, reference.id, async transaction => {
    const [stored] = await readDocuments(transaction, reference);
    if (stored?.expiresAt === counter.expiresAt) {
      transaction.set(reference, { ...stored, attemptCount: stored.attemptCount - 1 });
    }
  });
}

/** Reads a document whose id is a secret, and counts an attempt for `key` if it is missing. */
export function readWithRateLimit<Document>(
  { database, now }: RateLimitContext,
  rateLimit: RateLimit,
  key: string,
  documentReference: DocumentReference<Document>,
): Promise<Document | undefined> {
  const reference = getCounterReference(database, rateLimit, key);
  return runQueuedTransaction(database, reference.id, async transaction => {
    const stored = await readCounter(transaction, reference, rateLimit, now);
    const document = (await transaction.get(documentReference)).data();
    // A correct guess writes the counter too, or it would commit ahead of any parallel wrong ones.
    const attemptCount = document ? stored.attemptCount : stored.attemptCount + 1;
    transaction.set(reference, { ...stored, attemptCount });
    return document;
  });
}
