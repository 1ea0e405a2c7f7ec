import {
  createKeyedQueue,
  decodeTimeFields,
  getAuthenticatedAt,
  isSessionRevoked,
  type SessionRevocation,
} from '@tallystar/domain';
import type { Auth } from 'firebase/auth';
import { doc, onSnapshot, type Firestore } from 'firebase/firestore';
import { runAuthRequest } from './authErrors';
import type { AuthService } from './AuthService';

interface RevocationMonitor extends Pick<AuthService, 'onSessionRevoked'> {
  /** Defers the reports during `operation`, which revokes this device's session and replaces it. */
  replaceSession(operation: () => Promise<void>): Promise<void>;
}

export function createRevocationMonitor(auth: Auth, firestore: Firestore): RevocationMonitor {
  const enqueue = createKeyedQueue();

  async function isCurrentSessionRevoked(revocation: SessionRevocation): Promise<boolean> {
    const user = auth.currentUser;
    if (user?.uid !== revocation.id) {
      return false;
    }
    const { claims } = await runAuthRequest(() => user.getIdTokenResult());
    return isSessionRevoked(getAuthenticatedAt(claims), revocation);
  }

  return {
    replaceSession: operation => enqueue('session', operation),

    onSessionRevoked(userId, listener, onError) {
      async function reportIfRevoked(revocation: SessionRevocation): Promise<void> {
        if (await enqueue('session', () => isCurrentSessionRevoked(revocation))) {
          listener(revocation.reason);
        }
      }

      return onSnapshot(
        doc(firestore, 'sessionRevocations', userId),
        snapshot => {
          if (snapshot.exists()) {
            const revocation = { ...decodeTimeFields(snapshot.data()), id: userId };
            reportIfRevoked(revocation as SessionRevocation).catch(onError);
          }
        },
        onError,
      );
    },
  };
}
