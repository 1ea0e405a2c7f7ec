import { createKeyedQueue } from '@tallystar/domain';
import type { Auth } from 'firebase/auth';
import { onSnapshot, type DocumentSnapshot, type Firestore } from 'firebase/firestore';
import type { AuthService } from './AuthService';
import { findRevocationReason, getRevocationReference } from './sessionRevocations';

interface RevocationMonitor extends Pick<AuthService, 'onSessionRevoked'> {
  /** Defers the reports during `operation`, which revokes this device's session and replaces it. */
  replaceSession(operation: () => Promise<void>): Promise<void>;
}

export function createRevocationMonitor(auth: Auth, firestore: Firestore): RevocationMonitor {
  const enqueue = createKeyedQueue();

  return {
    replaceSession: operation => enqueue('session', operation),

    onSessionRevoked(userId, listener, onError) {
      async function reportIfRevoked(snapshot: DocumentSnapshot): Promise<void> {
        const reason = await enqueue('session', () => findRevocationReason(auth, snapshot));
        if (reason) {
          listener(reason);
        }
      }

      return onSnapshot(
        getRevocationReference(firestore, userId),
        snapshot => reportIfRevoked(snapshot).catch(onError),
        onError,
      );
    },
  };
}
