import { DomainError, hasErrorCode } from '@tallystar/domain';
import type { AuthService } from '../auth/AuthService';
import { createClientId } from '../common/createClientId';
import { withTimeout } from '../common/withTimeout';
import type { DatabaseService } from '../database/DatabaseService';
import type { ErrorReporter } from '../errorReporter/ErrorReporter';
import { reportFailures } from '../errorReporter/reportFailures';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { STORAGE_VERSION } from '../storage/userStorage';
import type { PushHandler, PushService } from './PushService';

const DEVICE_TOKEN_KEY = `${STORAGE_VERSION}/pushToken`;

/** The longest time for which `unregister` delays a sign-out. */
export const UNREGISTER_TIMEOUT_MS = 1000;

interface PushDependencies {
  auth: Pick<AuthService, 'onUserChange'>;
  database: DatabaseService;
  errorReporter: ErrorReporter;
  storage: KeyValueStorage;
}

async function loadDeviceToken(storage: KeyValueStorage): Promise<string> {
  const token = (await storage.getItem(DEVICE_TOKEN_KEY)) ?? createClientId();
  await storage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

/** A user can sign out before their profile exists, and the rules deny an update of a missing one. */
function ignoreMissingProfile(error: unknown): void {
  if (!hasErrorCode(error, 'FORBIDDEN')) {
    throw error;
  }
}

/** Has no transport of its own: the store emits each new `notifications` document through it. */
export function createPushService({
  auth,
  database,
  errorReporter,
  storage,
}: PushDependencies): PushService {
  const handlers = new Set<PushHandler>();
  let currentUserId: string | undefined;
  let isRegistered = false;

  // The app opens the last user's session before Firebase Auth has restored their login.
  const authRestoration = new Promise<void>(resolve => {
    auth.onUserChange(user => {
      if (user?.id !== currentUserId) {
        isRegistered = false;
      }
      currentUserId = user?.id;
      resolve();
    });
  });

  return {
    async register() {
      await authRestoration;
      const userId = currentUserId;
      if (!userId) {
        throw new DomainError('UNAUTHENTICATED', 'PushService.register requires a signed-in user');
      }
      isRegistered = true;
      const pushToken = await loadDeviceToken(storage);
      await database.updateProfile(userId, { pushToken });
      return pushToken;
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    emitMessage(notification) {
      if (isRegistered) {
        handlers.forEach(handler => handler(notification));
      }
    },

    async unregister() {
      isRegistered = false;
      if (currentUserId) {
        // Delivery has ended already, so a token that stays on the profile has no effect.
        const tokenRemoval = database
          .updateProfile(currentUserId, { pushToken: null })
          .catch(ignoreMissingProfile);
        await reportFailures(errorReporter, 'removePushToken', [
          withTimeout(tokenRemoval, UNREGISTER_TIMEOUT_MS),
        ]);
      }
    },
  };
}
