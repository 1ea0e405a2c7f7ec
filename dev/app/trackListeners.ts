import { doc, getDocFromServer, type Firestore } from 'firebase/firestore';
import type { DatabaseService } from '../../src/services/database/DatabaseService';

export interface TrackedDatabase extends DatabaseService {
  /** Resolves when the emulator has removed every listener of every account. */
  stopListeners(): Promise<void>;
}

const clientStoppers: (() => Promise<unknown>)[] = [];

/**
 * The Firestore emulator keeps the listeners of a closed page and reruns them on every write, so
 * each end-to-end test would slow down the later ones.
 */
export function trackListeners(database: DatabaseService, firestore: Firestore): TrackedDatabase {
  const stopFunctions = new Set<() => void>();
  clientStoppers.push(() => {
    stopFunctions.forEach(stopListener => stopListener());
    // This read follows the removals on the same stream, so even its denial confirms them.
    return getDocFromServer(doc(firestore, 'users', 'nobody'));
  });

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
      await Promise.allSettled(clientStoppers.map(stopClient => stopClient()));
    },
  };
}
