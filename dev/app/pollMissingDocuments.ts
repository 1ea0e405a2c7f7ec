import { decodeTimeFields, type CollectionName, type Documents } from '@tallystar/domain';
import { doc, runTransaction, type Firestore } from 'firebase/firestore';
import type { DatabaseService } from '../../src/services/database/DatabaseService';

const POLL_INTERVAL_MS = 2000;
const POLLED_COLLECTIONS: CollectionName[] = ['entitlements', 'users'];

/**
 * On the emulator, a listener to a missing entitlement or profile can miss its creation. This polls
 * for the document in a transaction, the only read that bypasses the listeners' stream.
 */
export function pollMissingDocuments(
  database: DatabaseService,
  firestore: Firestore,
): DatabaseService {
  return {
    ...database,
    listenToQuery(query, onResult, ...callbacks) {
      const { collection, documentId } = query;
      if (!documentId || !POLLED_COLLECTIONS.includes(collection)) {
        return database.listenToQuery(query, onResult, ...callbacks);
      }
      const reference = doc(firestore, collection, documentId);
      let timer: ReturnType<typeof setInterval> | undefined;

      function stopPolling(): void {
        clearInterval(timer);
        timer = undefined;
      }

      async function pollDocument(): Promise<void> {
        const snapshot = await runTransaction(
          firestore,
          transaction => transaction.get(reference),
          { maxAttempts: 1 },
        );
        if (snapshot.exists() && timer) {
          stopPolling();
          onResult([
            { ...decodeTimeFields(snapshot.data()), id: snapshot.id } as Documents[CollectionName],
          ]);
        }
      }

      const stopListener = database.listenToQuery(
        query,
        documents => {
          stopPolling();
          if (documents.length === 0) {
            // The listener reports any lasting error.
            timer = setInterval(() => Promise.allSettled([pollDocument()]), POLL_INTERVAL_MS);
          }
          onResult(documents);
        },
        ...callbacks,
      );
      return () => {
        stopPolling();
        stopListener();
      };
    },
  };
}
