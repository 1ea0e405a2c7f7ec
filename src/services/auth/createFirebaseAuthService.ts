import {
  DomainError,
  emailSchema,
  hasErrorCode,
  isTransientError,
  magicLinkCodeSchema,
  newPasswordSchema,
  pairingCodeSchema,
  type ErrorCode,
  type VerifyMagicLinkInput,
  type VerifyMagicLinkResult,
  type VerifyPairingCodeResult,
} from '@tallystar/domain';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type Auth,
  type User,
} from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type * as z from 'zod/mini';
import { callFunction } from '../backend/callFunction';
import { withTimeout } from '../common/withTimeout';
import { runAuthRequest } from './authErrors';
import { isManagedUser, type AuthService, type SessionUser } from './AuthService';
import { createRevocationMonitor } from './createRevocationMonitor';

const UNPAIR_TIMEOUT_MS = 2000;

function parseText(schema: z.ZodMiniType<string>, text: string, errorCode: ErrorCode): string {
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new DomainError(errorCode, `Credential failed check=${result.error.issues[0]?.code}`);
  }
  return result.data;
}

function parseEmail(email: string): string {
  return parseText(emailSchema, email, 'INVALID_INPUT');
}

function parseNewPassword(password: string): string {
  return parseText(newPasswordSchema, password, 'WEAK_PASSWORD');
}

function toSessionUser({ uid, email }: User): SessionUser {
  return { id: uid, email: email ?? '' };
}

export function createFirebaseAuthService(
  auth: Auth,
  functions: Functions,
  firestore: Firestore,
): AuthService {
  const { onSessionRevoked, replaceSession } = createRevocationMonitor(auth, firestore);

  function getCurrentUser(): User {
    if (!auth.currentUser) {
      throw new DomainError('UNAUTHENTICATED', 'auth.currentUser is null');
    }
    return auth.currentUser;
  }

  function signInWithPassword(email: string, password: string): Promise<void> {
    return runAuthRequest(async () => {
      await signInWithEmailAndPassword(auth, parseEmail(email), password);
    });
  }

  function verifyCode(input: VerifyMagicLinkInput): Promise<VerifyMagicLinkResult> {
    const code = parseText(magicLinkCodeSchema, input.code, 'MAGIC_LINK_INVALID');
    return callFunction(functions, 'verifyMagicLink', { ...input, code });
  }

  function signInWithCode(input: VerifyMagicLinkInput): Promise<void> {
    return runAuthRequest(async () => {
      const { customToken } = await verifyCode(input);
      await signInWithCustomToken(auth, customToken);
    });
  }

  /** `sendRequest` sets `newPassword` and revokes every session, so this device signs in again. */
  function savePassword(
    email: string,
    newPassword: string,
    sendRequest: () => Promise<unknown>,
  ): Promise<void> {
    return replaceSession(async () => {
      try {
        await sendRequest();
      } catch (error) {
        // The reply to this request or to an earlier one may be lost. The sign-in tells the outcome.
        if (isTransientError(error) || hasErrorCode(error, 'MAGIC_LINK_USED')) {
          return signInWithPassword(email, newPassword).catch(() => Promise.reject(error));
        }
        throw error;
      }
      await signInWithPassword(email, newPassword);
    });
  }

  async function unpairDevice(): Promise<void> {
    await auth.authStateReady();
    if (!isManagedUser(auth.currentUser && toSessionUser(auth.currentUser))) {
      return;
    }
    try {
      await withTimeout(callFunction(functions, 'unpairDevice', {}), UNPAIR_TIMEOUT_MS);
    } catch (error) {
      // Signing out must work offline. The device then stays in the count until an admin resets it.
      if (!isTransientError(error)) {
        throw error;
      }
    }
  }

  return {
    onUserChange: listener =>
      onAuthStateChanged(auth, user => listener(user && toSessionUser(user))),

    onSessionRevoked,

    getIdToken: () =>
      runAuthRequest(async () => {
        // Cached screens can request photos before the stored session has been restored.
        await auth.authStateReady();
        return getCurrentUser().getIdToken();
      }),

    verifyLogin: () =>
      runAuthRequest(async () => {
        await auth.authStateReady();
        // Writes a field that the app never reads. `reload` would restart every Firestore listener.
        await updateProfile(getCurrentUser(), { displayName: '' });
      }),

    isEmailVerified: () =>
      runAuthRequest(async () => {
        await auth.authStateReady();
        return getCurrentUser().emailVerified;
      }),

    signInWithPassword,

    registerWithPassword: (email, password) =>
      runAuthRequest(async () => {
        const { user } = await createUserWithEmailAndPassword(
          auth,
          parseEmail(email),
          parseNewPassword(password),
        );
        return toSessionUser(user);
      }),

    sendMagicLink: (email, purpose) =>
      runAuthRequest(async () => {
        await callFunction(functions, 'sendMagicLink', { email: parseEmail(email), purpose });
      }),

    signInWithMagicLink: (code, options) => signInWithCode({ ...options, code }),

    signInWithPairingCode: code =>
      runAuthRequest(async () => {
        const { customToken } = await callFunction<VerifyPairingCodeResult>(
          functions,
          'verifyPairingCode',
          { code: parseText(pairingCodeSchema, code, 'PAIRING_CODE_INVALID') },
        );
        await signInWithCustomToken(auth, customToken);
      }),

    signOut: () => runAuthRequest(() => unpairDevice().finally(() => signOut(auth))),

    resetPassword: ({ email, code, newPassword }) =>
      savePassword(email, newPassword, () =>
        verifyCode({ code, expectedEmail: email, newPassword: parseNewPassword(newPassword) }),
      ),

    hasKnownPassword: () =>
      runAuthRequest(async () => {
        const { signInProvider, claims } = await getCurrentUser().getIdTokenResult();
        return signInProvider === EmailAuthProvider.PROVIDER_ID || claims.hasKnownPassword === true;
      }),

    changePassword: async newPassword =>
      savePassword(toSessionUser(getCurrentUser()).email, newPassword, () =>
        callFunction(functions, 'changePassword', { newPassword: parseNewPassword(newPassword) }),
      ),

    reauthenticateWithPassword: password =>
      runAuthRequest(async () => {
        const user = getCurrentUser();
        const credential = EmailAuthProvider.credential(toSessionUser(user).email, password);
        await reauthenticateWithCredential(user, credential);
      }),

    reauthenticateWithMagicLink: async code =>
      signInWithCode({ code, expectedUserId: getCurrentUser().uid }),
  };
}
