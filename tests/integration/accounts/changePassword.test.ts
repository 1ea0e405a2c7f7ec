import { MINUTE_MS } from '@tallystar/domain';
import { changePassword } from '../../../functions/src/accounts/changePassword';
import { auth, backend } from '../support/testBackend';
import { createEmailAddress } from './accountFixtures';

async function changePasswordOfNewLogin({
  login = { email: createEmailAddress() },
  newPassword = 'new password',
  signInAgeMs = 0,
}) {
  const { uid } = await auth.createUser(login);
  const caller = { userId: uid, authenticatedAt: Date.now() };
  await changePassword(backend, caller, { newPassword }, caller.authenticatedAt + signInAgeMs);
}

it('rejects a request without an ID token', async () => {
  await expect(
    changePassword(backend, undefined, { newPassword: 'new password' }, Date.now()),
  ).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

it.each([
  ['a sign-in from 6 minutes ago', 'RECENT_SIGN_IN_REQUIRED', { signInAgeMs: 6 * MINUTE_MS }],
  ['a password of 7 characters', 'INVALID_INPUT', { newPassword: '1234567' }],
  ['a login without an email', 'FORBIDDEN', { login: {} }],
])('rejects %s with %s', async (_, expectedCode, options) => {
  await expect(changePasswordOfNewLogin(options)).rejects.toMatchObject({ code: expectedCode });
});
