import {
  DomainError,
  emailSchema,
  isTransientError,
  magicLinkCodeSchema,
  newPasswordSchema,
  pairingCodeSchema,
  type ErrorCode,
  type MagicLinkPurpose,
  type VerifyMagicLinkInput,
} from '@tallystar/domain';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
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
import { createClientId } from '../common/createClientId';
import { rethrowAsUnconfirmed } from '../common/rethrowAsUnconfirmed';
import { withTimeout } from '../common/withTimeout';
import { runAuthRequest, runRepeatableAuthRequest } from './authErrors';
import { isManagedUser, type AuthService, type SessionUser } from './AuthService';
import { createCodeSignIn } from './createCodeSignIn';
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

function buildSessionUser({ uid, email }: User): SessionUser {
  return { id: uid, email: email ?? '' };
}

export function createFirebaseAuthService(
  auth: Auth,
  functions: Functions,
  firestore: Firestore,
): AuthService {
  const { onSessionRevoked, replaceSession } = createRevocationMonitor(auth, firestore);
  const signInWithCode = createCodeSignIn(auth, functions);

  function getCurrentUser(): User {
    if (!auth.currentUser) {
      throw new DomainError('UNAUTHENTICATED', 'auth.currentUser is null');
    }
    return auth.currentUser;
  }

  function signInWithPassword(email: string, password: string): Promise<void> {
    return runRepeatableAuthRequest(async () => {
      await signInWithEmailAndPassword(auth, parseEmail(email), password);
    });
  }

  function sendMagicLink(email: string, purpose: MagicLinkPurpose): Promise<void> {
    const requestId = createClientId();
    return runRepeatableAuthRequest(async () => {
      await callFunction(functions, 'sendMagicLink', {
        email: parseEmail(email),
        purpose,
        requestId,
      });
    }).catch(rethrowAsUnconfirmed);
  }

  async function signInWithMagicLink(input: VerifyMagicLinkInput): Promise<void> {
    const code = parseText(magicLinkCodeSchema, input.code, 'MAGIC_LINK_INVALID');
    const request = signInWithCode('verifyMagicLink', { ...input, code });
    const changesPassword = !!input.newPassword || !!input.shouldDisablePassword;
    return changesPassword ? request.catch(rethrowAsUnconfirmed) : request;
  }

  /** Rethrows `error`, unless its request has no reply and a sign-in shows that it set `password`. */
  async function signInAfterLostReply(
    error: unknown,
    email: string,
    password: string,
  ): Promise<void> {
    if (!isTransientError(error)) {
      throw error;
    }
    await signInWithPassword(email, password).catch(() => rethrowAsUnconfirmed(error));
  }

  async function registerWithPassword(email: string, password: string): Promise<SessionUser> {
    await runAuthRequest(() =>
      createUserWithEmailAndPassword(auth, parseEmail(email), parseNewPassword(password)),
    ).catch(error => signInAfterLostReply(error, email, password));
    return buildSessionUser(getCurrentUser());
  }

  /**
   * The server saves `newPassword` and then revokes every session, so this device signs in again.
   * Resolves to whether the server replied, since only a reply confirms the revocation.
   */
  async function savePassword(newPassword: string): Promise<boolean> {
    const { email } = buildSessionUser(getCurrentUser());
    try {
      await callFunction(functions, 'changePassword', {
        newPassword: parseNewPassword(newPassword),
      });
    } catch (error) {
      await signInAfterLostReply(error, email, newPassword);
      return false;
    }
    await signInWithPassword(email, newPassword);
    return true;
  }

  async function unpairDevice(): Promise<void> {
    await auth.authStateReady();
    if (!isManagedUser(auth.currentUser && buildSessionUser(auth.currentUser))) {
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
      onAuthStateChanged(auth, user => listener(user && buildSessionUser(user))),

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

    registerWithPassword,

    sendMagicLink,

    signInWithMagicLink: (code, options) => signInWithMagicLink({ ...options, code }),

    signInWithPairingCode: async code =>
      signInWithCode('verifyPairingCode', {
        code: parseText(pairingCodeSchema, code, 'PAIRING_CODE_INVALID'),
      }),

    signOut: () => runAuthRequest(() => unpairDevice().finally(() => signOut(auth))),

    resetPassword: ({ email, code, newPassword }) =>
      replaceSession(async () =>
        signInWithMagicLink({
          code,
          expectedEmail: email,
          newPassword: parseNewPassword(newPassword),
        }),
      ),

    hasKnownPassword: () =>
      runAuthRequest(async () => {
        const { signInProvider, claims } = await getCurrentUser().getIdTokenResult();
        return signInProvider === EmailAuthProvider.PROVIDER_ID || claims.hasKnownPassword === true;
      }),

    changePassword: newPassword =>
      replaceSession(async () => {
        // A second request, from the new session, repeats a revocation that may have failed.
        const isConfirmed = (await savePassword(newPassword)) || (await savePassword(newPassword));
        if (!isConfirmed) {
          throw new DomainError(
            'REVOCATION_UNCONFIRMED',
            'Two changePassword requests have no reply',
          );
        }
      }),

    reauthenticateWithPassword: password =>
      runRepeatableAuthRequest(async () => {
        const user = getCurrentUser();
        const credential = EmailAuthProvider.credential(buildSessionUser(user).email, password);
        await reauthenticateWithCredential(user, credential);
      }),

    reauthenticateWithMagicLink: async code =>
      signInWithMagicLink({ code, expectedUserId: getCurrentUser().uid }),
  };
}
