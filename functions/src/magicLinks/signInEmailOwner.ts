import {
  DomainError,
  type VerifyMagicLinkInput,
  type VerifyMagicLinkResult,
} from '@tallystar/domain';
import type { UserRecord } from 'firebase-admin/auth';
import { disablePassword, hasKnownPassword, replacePassword } from '../accounts/passwords';
import type { Dependencies } from '../dependencies';

/** Issues a custom token to a caller who has proved that they own the email of `login`. */
export async function signInEmailOwner(
  dependencies: Dependencies,
  login: UserRecord,
  { newPassword, shouldDisablePassword }: VerifyMagicLinkInput,
  callerId: string | undefined,
): Promise<VerifyMagicLinkResult> {
  const { auth } = dependencies;
  const { uid: userId, email = '', emailVerified } = login;
  // Anyone can register another person's address with a password. Before verification only that
  // password opens a session, so a caller who is signed in as `userId` has proved that they know it.
  const isPasswordTrusted = emailVerified || callerId === userId;

  if (newPassword) {
    await replacePassword(dependencies, userId, newPassword);
  } else if (!isPasswordTrusted) {
    if (hasKnownPassword(login) && !shouldDisablePassword) {
      throw new DomainError(
        'PASSWORD_DECISION_REQUIRED',
        `userId=${userId} has a password and an unverified email`,
        { email },
      );
    }
    await disablePassword(dependencies, userId);
  }
  // After the password step, so that the next sign-in repeats one that failed midway.
  if (!emailVerified) {
    await auth.updateUser(userId, { emailVerified: true });
  }

  const customToken = await auth.createCustomToken(userId, {
    hasKnownPassword: !!newPassword || (isPasswordTrusted && hasKnownPassword(login)),
  });
  return { customToken };
}
