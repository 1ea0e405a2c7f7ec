import { doc, getDocFromServer, type Firestore } from 'firebase/firestore';
import type { DatabaseService } from '../../src/services/database/DatabaseService';

export interface TrackedDatabase extends DatabaseService {
  /** Resolves when the emulator has removed every listener of this client. */
  stopListeners(): Promise<void>;
}

/**
 * The Firestore emulator keeps the listeners of a closed page and reruns them on every write, so
 * each end-to-end test would slow down the later ones.
 */
export function trackListeners(database: DatabaseService, firestore: Firestore): TrackedDatabase {
  const stopFunctions = new Set<() => void>();
  return {
    ...database,
    listenToQuery(...parameters) {
      const stopListener = database.listenToQuery(...parameters);
      stopFunctions.add(stopListener);
      return () => {
        stopFunctions.delete(stopListener);
        stopListener();
      };
    },
    async stopListeners() {
      stopFunctions.forEach(stopListener => stopListener());
      // This read follows the removals on the same stream, so even its denial confirms them.
      await Promise.allSettled([getDocFromServer(doc(firestore, 'users', 'nobody'))]);
    },
  };
}
