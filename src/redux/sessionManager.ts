import { createKeyedQueue, type RevocationReason } from '@tallystar/domain';
import * as z from 'zod/mini';
import type { SessionUser } from '../services/auth/AuthService';
import { reportFailures } from '../services/errorReporter/reportFailures';
import type { Services } from '../services/Services';
import { parseStoredValue } from '../services/storage/parseStoredValue';
import { eraseUserStorage, STORAGE_VERSION } from '../services/storage/userStorage';
import { migrateStorage } from './migration/migrateStorage';
import { openSession, type Session } from './openSession';
import { selectOutboxFileNames } from './outbox/outboxSelectors';
import { accountDeleted } from './reminders/reminderDeviceSlice';
import { sessionEnded, type SessionEndReason } from './session/sessionSlice';
import { eraseQueryCache } from './sessionStorage';

const LAST_USER_KEY = `${STORAGE_VERSION}/lastUser`;

const sessionUserSchema = z.object({ id: z.string(), email: z.string() });

/**
 * Signs out, and erases the user's cache, queue and images from the device. The calendar links stay
 * for their next sign-in, except those of `deletedUserId`.
 */
export type SignOut = (options?: { deletedUserId: string }) => Promise<void>;

interface SessionManager {
  signOut: SignOut;
  stop(): void;
}

async function eraseOtherUsersData(services: Services, { user, store }: Session): Promise<void> {
  const erasedKeyCount = await eraseUserStorage(services.storage, user?.id ?? null);
  // A file that cannot be deleted now must not keep the app from opening.
  await reportFailures(services.errorReporter, 'deleteUnusedPhotos', [
    services.photoPicker.deleteFilesExcept(selectOutboxFileNames(store.getState())),
    erasedKeyCount > 0 && services.mediaStore.clearCache(),
  ]);
}

/**
 * Opens a session for each user that signs in. When the server ends a login, only its unsent items
 * stay on the device, until the next sign-in: the same user sends them, and another erases them.
 */
export function startSessionManager(
  services: Services,
  onSession: (session: Session) => void,
  onError: (error: unknown) => void,
): SessionManager {
  const enqueue = createKeyedQueue();
  let session: Session | undefined;
  /** What to tell the user when Firebase Auth next reports a sign-out. */
  let endReason: SessionEndReason | null = null;
  let unsubscribeFromRevocations: (() => void) | undefined;

  async function switchUser(user: SessionUser | null): Promise<Session> {
    if (session && session.user?.id === user?.id) {
      return session;
    }
    session?.close();
    if (session?.user) {
      await reportFailures(services.errorReporter, 'eraseSessionData', [
        services.notificationScheduler.cancelAll(),
        eraseQueryCache(services.storage),
        services.mediaStore.clearCache(),
      ]);
    }
    session = await openSession(services, user);
    if (user) {
      endReason = 'loginExpired';
      await eraseOtherUsersData(services, session);
    } else {
      session.store.dispatch(sessionEnded(endReason));
    }
    onSession(session);
    return session;
  }

  function enqueueTransition(runTransition: () => Promise<unknown>): Promise<unknown> {
    return enqueue('session', runTransition).catch(onError);
  }

  const signOut: SignOut = async options => {
    // The reply to `deleteAccount` can arrive after its revocation, and after another sign-in.
    if (options && session?.user && session.user.id !== options.deletedUserId) {
      return;
    }
    // A deleted account has no profile to remove the push token from.
    if (!options) {
      await services.push.unregister();
    }
    endReason = options ? 'accountDeleted' : null;
    await services.auth.signOut();
    await enqueueTransition(async () => {
      const signedOutSession = await switchUser(null);
      if (options) {
        signedOutSession.store.dispatch(sessionEnded('accountDeleted'));
        signedOutSession.store.dispatch(accountDeleted(options.deletedUserId));
        await signedOutSession.flushSlices();
      }
      await eraseOtherUsersData(services, signedOutSession);
    });
  };

  function endRevokedSession(userId: string, reason: RevocationReason): Promise<void> {
    if (reason === 'accountDeleted') {
      return signOut({ deletedUserId: userId });
    }
    endReason = reason;
    return services.auth.signOut();
  }

  function subscribeToRevocations(userId: string): () => void {
    const { auth, errorReporter } = services;
    return auth.onSessionRevoked(
      userId,
      reason =>
        reportFailures(errorReporter, 'endRevokedSession', [endRevokedSession(userId, reason)]),
      error => errorReporter.reportError('listenToRevocations', error),
    );
  }

  // Firebase Auth reports its user only after a network request, so the last user opens first.
  void enqueueTransition(async () => {
    await migrateStorage(services.storage);
    const text = await services.storage.getItem(LAST_USER_KEY);
    await switchUser(parseStoredValue<SessionUser>(text, sessionUserSchema));
  });

  const unsubscribeFromAuth = services.auth.onUserChange(user =>
    enqueueTransition(async () => {
      unsubscribeFromRevocations?.();
      if (!session) {
        // The first transition has failed, so the migration may be unfinished.
        await migrateStorage(services.storage);
      }
      const text = JSON.stringify(user);
      // Writing the same value again would fail each launch on a phone with full storage.
      if ((await services.storage.getItem(LAST_USER_KEY)) !== text) {
        await services.storage.setItem(LAST_USER_KEY, text);
      }
      await switchUser(user);
      unsubscribeFromRevocations = user ? subscribeToRevocations(user.id) : undefined;
    }),
  );

  return {
    signOut,
    stop() {
      unsubscribeFromAuth();
      void enqueueTransition(async () => {
        unsubscribeFromRevocations?.();
        session?.close();
      });
    },
  };
}
