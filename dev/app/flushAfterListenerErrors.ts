import type { Auth } from 'firebase/auth';
import { getDocsFromServer, type Firestore } from 'firebase/firestore';
import { buildMyRemindersQuery } from '../../src/queries/reminderQueries';
import { buildFirestoreQuery } from '../../src/services/database/buildFirestoreQuery';
import type { DatabaseService } from '../../src/services/database/DatabaseService';

/**
 * When a commit ends a listener's access, as a removal does, the emulator can omit the snapshot
 * marker that delivers that commit to the other listeners. Any permitted read sends a new marker.
 */
export function flushAfterListenerErrors(
  database: DatabaseService,
  { auth, firestore }: { auth: Auth; firestore: Firestore },
): DatabaseService {
  function flushSnapshots(): void {
    if (auth.currentUser) {
      // Without the limit, the SDK would answer from the open reminders listener.
      const query = { ...buildMyRemindersQuery(auth.currentUser.uid), limit: 1 };
      void Promise.allSettled([getDocsFromServer(buildFirestoreQuery(firestore, query))]);
    }
  }

  return {
    ...database,
    listenToQuery: (query, onResult, onError, onDisconnect) =>
      database.listenToQuery(
        query,
        onResult,
        error => {
          flushSnapshots();
          onError(error);
        },
        onDisconnect,
      ),
  };
}
