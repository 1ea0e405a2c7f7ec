import {
  DomainError,
  verifyMagicLinkSchema,
  type VerifyMagicLinkInput,
  type VerifyMagicLinkResult,
} from '@tallystar/domain';
import type { Auth, UserRecord } from 'firebase-admin/auth';
import { ignoreAuthError } from '../accounts/ignoreAuthError';
import { parseInput } from '../commands/parseInput';
import type { Dependencies } from '../dependencies';
import type { MagicLink } from './magicLinkDocuments';
import { redeemMagicLink } from './redeemMagicLink';
import { signInEmailOwner } from './signInEmailOwner';

function assertLinkMatchesInput(
  { email, purpose }: MagicLink,
  login: UserRecord | undefined,
  { expectedEmail, expectedUserId, newPassword }: VerifyMagicLinkInput,
): void {
  if (purpose === 'deleteAccount') {
    throw new DomainError('MAGIC_LINK_INVALID', `A code with purpose=${purpose} cannot sign in`);
  }
  const isOtherEmail = !!expectedEmail && expectedEmail !== email;
  const isOtherUser = !!expectedUserId && expectedUserId !== login?.uid;
  if (isOtherEmail || isOtherUser) {
    throw new DomainError(
      'MAGIC_LINK_OTHER_ACCOUNT',
      'code was not sent to expectedEmail or expectedUserId',
    );
  }
  if (!login && purpose !== 'signIn') {
    throw new DomainError('ACCOUNT_NOT_FOUND', `A code with purpose=${purpose} cannot sign up`);
  }
  if (purpose === 'resetPassword' && !newPassword) {
    throw new DomainError('NEW_PASSWORD_REQUIRED', `purpose=${purpose} requires newPassword`, {
      email,
    });
  }
}

async function createLogin(auth: Auth, email: string): Promise<UserRecord> {
  const login = await ignoreAuthError(
    'auth/email-already-exists',
    auth.createUser({ email, emailVerified: true }),
  );
  return login ?? auth.getUserByEmail(email);
}

/** `callerId` is the user that the request is already signed in as, if any. */
export async function verifyMagicLink(
  dependencies: Dependencies,
  rawInput: unknown,
  clientAddress: string,
  now: number,
  callerId?: string,
): Promise<VerifyMagicLinkResult> {
  const { database, auth } = dependencies;
  const input = parseInput(verifyMagicLinkSchema, rawInput);
  const { code, requestId } = input;
  return redeemMagicLink({ database, clientAddress, now, requestId }, code, async link => {
    const existingLogin = await ignoreAuthError(
      'auth/user-not-found',
      auth.getUserByEmail(link.email),
    );
    assertLinkMatchesInput(link, existingLogin, input);
    const login = existingLogin ?? (await createLogin(auth, link.email));
    return signInEmailOwner(dependencies, login, input, callerId);
  });
}
