import type { CollectionName, Documents } from '@tallystar/domain';
import type { DatabaseService } from '../../src/services/database/DatabaseService';

const POLL_INTERVAL_MS = 2000;
const POLLED_COLLECTIONS: CollectionName[] = ['entitlements', 'users'];

/**
 * On the emulator, a listener to a missing entitlement or profile can miss its creation. This
 * restarts the listener until the document exists.
 */
export function pollMissingDocuments(database: DatabaseService): DatabaseService {
  return {
    ...database,
    listenToQuery(query, onResult, ...callbacks) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let stopListener = database.listenToQuery(query, handleResult, ...callbacks);

      function restartListener(): void {
        stopListener();
        stopListener = database.listenToQuery(query, handleResult, ...callbacks);
      }

      function handleResult(documents: Documents[CollectionName][]): void {
        clearTimeout(timer);
        if (POLLED_COLLECTIONS.includes(query.collection) && documents.length === 0) {
          timer = setTimeout(restartListener, POLL_INTERVAL_MS);
        }
        onResult(documents);
      }

      return () => {
        clearTimeout(timer);
        stopListener();
      };
    },
  };
}
