import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { VerifyMagicLinkResult } from '@tallystar/domain';
import type { UserRecord } from 'firebase-admin/auth';
import { ignoreAuthError } from '../accounts/ignoreAuthError';
import type { Dependencies } from '../dependencies';
import { revokeSessions } from '../sessions/sessionRevocations';

const RANDOM_PASSWORD_BYTES = 48;
const AUTH_TIME_RESOLUTION_MS = 1000;

function hasPassword(user: UserRecord): boolean {
  return user.providerData.some(({ providerId }) => providerId === 'password');
}

/** Every password change or reset advances `tokensValidAfterTime`, which outdates the claim. */
function hasRandomPassword({ customClaims, tokensValidAfterTime }: UserRecord): boolean {
  const passwordRandomizedTime: unknown = customClaims?.passwordRandomizedTime;
  return passwordRandomizedTime !== undefined && passwordRandomizedTime === tokensValidAfterTime;
}

async function invalidateCredentials(
  { database, auth }: Dependencies,
  userId: string,
): Promise<void> {
  await auth.updateUser(userId, {
    password: randomBytes(RANDOM_PASSWORD_BYTES).toString('base64'),
  });
  // Auth records times in whole seconds, so a sign-in from the same second would not be revoked.
  await setTimeout(AUTH_TIME_RESOLUTION_MS);
  await auth.revokeRefreshTokens(userId);
  const { tokensValidAfterTime = '' } = await auth.getUser(userId);
  await revokeSessions(database, userId, Date.parse(tokensValidAfterTime));
  await auth.setCustomUserClaims(userId, { passwordRandomizedTime: tokensValidAfterTime });
}

/** Issues a custom token to a caller who has proved that they own `email`. */
export async function signInEmailOwner(
  dependencies: Dependencies,
  email: string,
): Promise<VerifyMagicLinkResult> {
  const { auth } = dependencies;
  await ignoreAuthError(
    'auth/email-already-exists',
    auth.createUser({ email, emailVerified: true }),
  );
  const user = await auth.getUserByEmail(email);
  const hasKnownPassword = user.emailVerified && hasPassword(user) && !hasRandomPassword(user);
  const customToken = await auth.createCustomToken(user.uid, { hasKnownPassword });

  if (!user.emailVerified) {
    // Anyone can register another person's address with a password. The email is marked verified
    // last, so the next sign-in repeats an invalidation that failed midway.
    await invalidateCredentials(dependencies, user.uid);
    await auth.updateUser(user.uid, { emailVerified: true });
  }
  return { customToken, shouldOfferNewPassword: !user.emailVerified };
}
