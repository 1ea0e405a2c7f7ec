import { changePasswordSchema, DomainError } from '@tallystar/domain';
import { parseInput } from '../commands/parseInput';
import type { Dependencies } from '../dependencies';
import { assertRecentSignIn } from '../sessions/assertRecentSignIn';
import type { Caller } from '../sessions/caller';
import { ignoreAuthError } from './ignoreAuthError';
import { replacePassword } from './passwords';

/**
 * Ends every session, so the caller then signs in with the new password. It is not a command,
 * because the app stores a command's input and the server stores its digest.
 */
export async function changePassword(
  dependencies: Dependencies,
  caller: Caller | undefined,
  rawInput: unknown,
  now: number,
): Promise<void> {
  const login =
    caller &&
    (await ignoreAuthError('auth/user-not-found', dependencies.auth.getUser(caller.userId)));
  if (!caller || !login) {
    throw new DomainError('UNAUTHENTICATED', 'changePassword requires the ID token of a login');
  }
  if (!login.email) {
    throw new DomainError('FORBIDDEN', `userId=${login.uid} has no email to sign in with`);
  }
  const { newPassword } = parseInput(changePasswordSchema, rawInput);
  assertRecentSignIn(caller, login, now);
  await replacePassword(dependencies, login.uid, newPassword);
}
