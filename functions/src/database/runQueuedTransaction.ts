import type { Transaction } from 'firebase-admin/firestore';
import type { Database } from './database';

/**
 * Simultaneous transactions on one document abort each other, and in a burst most of them run out
 * of retries. An instance therefore runs those with the same `queueKey` one at a time. Between
 * instances, the transactions alone keep the data correct.
 */
export function runQueuedTransaction<Result>(
  { firestore, enqueue }: Database,
  queueKey: string,
  execute: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return enqueue(queueKey, () => firestore.runTransaction(execute));
}
