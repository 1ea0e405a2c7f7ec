import { createKeyedQueue } from '@tallystar/domain';
import * as z from 'zod/mini';
import type { SessionUser } from '../services/auth/AuthService';
import { reportFailures } from '../services/errorReporter/reportFailures';
import type { Services } from '../services/Services';
import { parseStoredValue } from '../services/storage/parseStoredValue';
import { eraseUserStorage, STORAGE_VERSION } from '../services/storage/userStorage';
import { openSession, type Session } from './openSession';
import { accountDeleted } from './reminders/reminderDeviceSlice';
import { eraseQueryCache } from './sessionStorage';
import { getWritePhoto } from './writeQueue/queuedWrite';
import { selectQueuedWrites } from './writeQueue/writeQueueSelectors';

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
  const queuedFileNames = selectQueuedWrites(store.getState()).flatMap(
    ({ content }) => getWritePhoto(content)?.fileName ?? [],
  );
  const erasedKeyCount = await eraseUserStorage(services.storage, user?.id ?? null);
  // A file that cannot be deleted now must not keep the app from opening.
  await reportFailures(services.errorReporter, 'deleteUnusedPhotos', [
    services.photoPicker.deleteFilesExcept(queuedFileNames),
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
      await eraseOtherUsersData(services, session);
    }
    onSession(session);
    return session;
  }

  function enqueueTransition(runTransition: () => Promise<unknown>): Promise<unknown> {
    return enqueue('session', runTransition).catch(onError);
  }

  // Firebase Auth reports its user only after a network request, so the last user opens first.
  void enqueueTransition(async () => {
    const text = await services.storage.getItem(LAST_USER_KEY);
    await switchUser(parseStoredValue<SessionUser>(text, sessionUserSchema));
  });

  const unsubscribeFromAuth = services.auth.onUserChange(user =>
    enqueueTransition(async () => {
      const text = JSON.stringify(user);
      // Writing the same value again would fail each launch on a phone with full storage.
      if ((await services.storage.getItem(LAST_USER_KEY)) !== text) {
        await services.storage.setItem(LAST_USER_KEY, text);
      }
      await switchUser(user);
    }),
  );

  return {
    async signOut(options) {
      await services.push.unregister();
      await services.auth.signOut();
      await enqueueTransition(async () => {
        const signedOutSession = await switchUser(null);
        if (options) {
          signedOutSession.store.dispatch(accountDeleted(options.deletedUserId));
          await signedOutSession.flushSlices();
        }
        await eraseOtherUsersData(services, signedOutSession);
      });
    },
    stop() {
      unsubscribeFromAuth();
      void enqueueTransition(async () => session?.close());
    },
  };
}
