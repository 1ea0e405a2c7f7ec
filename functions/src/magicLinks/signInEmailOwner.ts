import { randomBytes } from 'node:crypto';
import type { VerifyMagicLinkResult } from '@tallystar/domain';
import type { Auth, UserRecord } from 'firebase-admin/auth';
import { ignoreAuthError } from '../accounts/ignoreAuthError';

const RANDOM_PASSWORD_BYTES = 48;

function hasPassword(user: UserRecord): boolean {
  return user.providerData.some(({ providerId }) => providerId === 'password');
}

/** Every password change or reset advances `tokensValidAfterTime`, which outdates the claim. */
function hasRandomPassword({ customClaims, tokensValidAfterTime }: UserRecord): boolean {
  const passwordRandomizedTime: unknown = customClaims?.passwordRandomizedTime;
  return passwordRandomizedTime !== undefined && passwordRandomizedTime === tokensValidAfterTime;
}

async function invalidateCredentials(auth: Auth, userId: string): Promise<void> {
  await auth.updateUser(userId, {
    password: randomBytes(RANDOM_PASSWORD_BYTES).toString('base64'),
  });
  await auth.revokeRefreshTokens(userId);
  const { tokensValidAfterTime } = await auth.getUser(userId);
  await auth.setCustomUserClaims(userId, { passwordRandomizedTime: tokensValidAfterTime });
}

/** Issues a custom token to a caller who has proved that they own `email`. */
export async function signInEmailOwner(auth: Auth, email: string): Promise<VerifyMagicLinkResult> {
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
    await invalidateCredentials(auth, user.uid);
    await auth.updateUser(user.uid, { emailVerified: true });
  }
  return { customToken, shouldOfferNewPassword: !user.emailVerified };
}
