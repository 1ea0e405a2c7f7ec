import {
  DomainError,
  emailSchema,
  magicLinkCodeSchema,
  newPasswordSchema,
  type ErrorCode,
  type VerifyMagicLinkInput,
  type VerifyMagicLinkResult,
} from '@tallystar/domain';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  updateProfile,
  type Auth,
  type User,
} from 'firebase/auth';
import type { Functions } from 'firebase/functions';
import type * as z from 'zod/mini';
import { callFunction } from '../backend/callFunction';
import { ignoreUnknownUser, runAuthRequest } from './authErrors';
import type { AuthService, MagicLinkSignInResult, SessionUser } from './AuthService';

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
  // `email` is null only for phone and anonymous sign-in, which the app does not offer.
  return { id: uid, email: email ?? '' };
}

export function createFirebaseAuthService(auth: Auth, functions: Functions): AuthService {
  function getCurrentUser(): User {
    if (!auth.currentUser) {
      throw new DomainError('UNAUTHENTICATED', 'auth.currentUser is null');
    }
    return auth.currentUser;
  }

  async function signInWithCode(
    code: string,
    expectedUserId: string | null,
  ): Promise<MagicLinkSignInResult> {
    const input: VerifyMagicLinkInput = {
      code: parseText(magicLinkCodeSchema, code, 'MAGIC_LINK_INVALID'),
      expectedUserId,
    };
    const result = await callFunction<VerifyMagicLinkResult>(functions, 'verifyMagicLink', input);
    await signInWithCustomToken(auth, result.customToken);
    return { shouldOfferNewPassword: result.shouldOfferNewPassword };
  }

  return {
    onUserChange: listener =>
      onAuthStateChanged(auth, user => listener(user && toSessionUser(user))),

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

    signInWithPassword: (email, password) =>
      runAuthRequest(async () => {
        await signInWithEmailAndPassword(auth, parseEmail(email), password);
      }),

    registerWithPassword: (email, password) =>
      runAuthRequest(async () => {
        const { user } = await createUserWithEmailAndPassword(
          auth,
          parseEmail(email),
          parseNewPassword(password),
        );
        return toSessionUser(user);
      }),

    sendMagicLink: email =>
      runAuthRequest(async () => {
        await callFunction(functions, 'sendMagicLink', { email: parseEmail(email) });
      }),

    signInWithMagicLink: code => runAuthRequest(() => signInWithCode(code, null)),

    signOut: () => runAuthRequest(() => signOut(auth)),

    sendPasswordReset: email =>
      runAuthRequest(() =>
        sendPasswordResetEmail(auth, parseEmail(email)).catch(ignoreUnknownUser),
      ),

    hasKnownPassword: () =>
      runAuthRequest(async () => {
        const { signInProvider, claims } = await getCurrentUser().getIdTokenResult();
        return signInProvider === EmailAuthProvider.PROVIDER_ID || claims.hasKnownPassword === true;
      }),

    changePassword: newPassword =>
      runAuthRequest(() => updatePassword(getCurrentUser(), parseNewPassword(newPassword))),

    reauthenticateWithPassword: password =>
      runAuthRequest(async () => {
        const user = getCurrentUser();
        const credential = EmailAuthProvider.credential(toSessionUser(user).email, password);
        await reauthenticateWithCredential(user, credential);
      }),

    reauthenticateWithMagicLink: code =>
      runAuthRequest(() => signInWithCode(code, getCurrentUser().uid)),
  };
}
