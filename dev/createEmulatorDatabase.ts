import type { App } from 'firebase-admin/app';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import { createDatabase, type Database } from '../functions/src/database/database';

/**
 * When a read times out on a lock, the SDK repeats it in the transaction that has just been aborted.
 * It then restarts the transaction after production's "transaction has expired", but does not
 * recognize the emulator's message for the same state.
 */
function throwRetryableError(error: Error): never {
  throw error.message.includes('Transaction is invalid or closed')
    ? Object.assign(error, { code: GrpcStatus.ABORTED })
    : error;
}

/** A database whose transactions are retried after a lock collision, as in production. */
export function createEmulatorDatabase(app: App): Database {
  const firestore = getFirestore(app);
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (execute, options) =>
    runTransaction(transaction => execute(transaction).catch(throwRetryableError), options);
  return createDatabase(firestore);
}
