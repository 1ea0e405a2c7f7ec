import { FirebaseAuthError } from 'firebase-admin/auth';

/** Resolves to undefined if the Admin SDK's `request` rejects with `errorCode`. */
export async function ignoreAuthError<Result>(
  errorCode: 'auth/user-not-found' | 'auth/email-already-exists' | 'auth/uid-already-exists',
  request: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === errorCode) {
      return undefined;
    }
    throw error;
  }
}
