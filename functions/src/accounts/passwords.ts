import { randomBytes } from 'node:crypto';
import type { UserRecord } from 'firebase-admin/auth';
import type { Dependencies } from '../dependencies';
import { signOutAllDevices } from '../sessions/signOutAllDevices';

const RANDOM_PASSWORD_BYTES = 48;

/** Every password change advances `tokensValidAfterTime`, which outdates the claim. */
function hasRandomPassword({ customClaims, tokensValidAfterTime }: UserRecord): boolean {
  const passwordRandomizedTime: unknown = customClaims?.passwordRandomizedTime;
  return passwordRandomizedTime !== undefined && passwordRandomizedTime === tokensValidAfterTime;
}

export function hasKnownPassword(login: UserRecord): boolean {
  const hasPassword = login.providerData.some(({ providerId }) => providerId === 'password');
  return hasPassword && !hasRandomPassword(login);
}

/** Also ends every session of `userId`. */
export async function replacePassword(
  dependencies: Dependencies,
  userId: string,
  password: string,
): Promise<void> {
  await dependencies.auth.updateUser(userId, { password });
  await signOutAllDevices(dependencies, userId, 'passwordChanged');
}

/** Replaces the password with one that nobody knows, and ends every session of `userId`. */
export async function disablePassword(dependencies: Dependencies, userId: string): Promise<void> {
  const { auth } = dependencies;
  await auth.updateUser(userId, {
    password: randomBytes(RANDOM_PASSWORD_BYTES).toString('base64'),
  });
  const tokensValidAfterTime = await signOutAllDevices(dependencies, userId, 'passwordDisabled');
  await auth.setCustomUserClaims(userId, { passwordRandomizedTime: tokensValidAfterTime });
}
