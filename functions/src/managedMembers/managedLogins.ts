import type { Auth } from 'firebase-admin/auth';
import { ignoreAuthError } from '../accounts/ignoreAuthError';

export async function createManagedLogin(auth: Auth, userId: string): Promise<void> {
  await ignoreAuthError('auth/uid-already-exists', auth.createUser({ uid: userId }));
}

/**
 * Firebase Auth lets any session delete its own login, or link an email and a password to it, with
 * which it could sign in again. This leaves a login that only a pairing code opens.
 */
export async function restoreManagedLogin(auth: Auth, userId: string): Promise<void> {
  const login = await ignoreAuthError('auth/user-not-found', auth.getUser(userId));
  if (login?.email) {
    await auth.deleteUser(userId);
  }
  await createManagedLogin(auth, userId);
}
