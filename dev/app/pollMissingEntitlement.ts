import type { CollectionName, Documents } from '@tallystar/domain';
import type { DatabaseService } from '../../src/services/database/DatabaseService';

const POLL_INTERVAL_MS = 2000;

/**
 * On the emulator, a listener to a missing entitlement can miss its creation when the same commit
 * changes a group. This restarts the listener until the document exists.
 */
export function pollMissingEntitlement(database: DatabaseService): DatabaseService {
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
        if (query.collection === 'entitlements' && documents.length === 0) {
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
