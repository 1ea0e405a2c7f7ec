import { randomUUID } from 'node:crypto';
import { FUNCTIONS_REGION } from '@tallystar/domain';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../../../dev/emulatorConfig';
import { createEmailAddress, waitForNextSecond } from './accountFixtures';
import {
  backend,
  createClient,
  createRegisteredClient,
  getReportedUser,
  PASSWORD,
  requestCode,
  signInOnNewClient,
  verifyCode,
} from './authServiceFixtures';

const LINK_PAGE_URL = `http://${DEV_HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/serveLinkPage`;
const CONSENT = { shouldDisablePassword: true };

async function createMagicLinkClient(email, options = CONSENT) {
  const { service } = createClient();
  await service.signInWithMagicLink(await requestCode(email), options);
  return { service };
}

describe('sendMagicLink', () => {
  it("reports the server's rate limit", async () => {
    const email = createEmailAddress();
    for (let index = 0; index < 5; index += 1) {
      await requestCode(email);
    }

    await expect(createClient().service.sendMagicLink(email, 'signIn')).rejects.toMatchObject({
      code: 'RATE_LIMITED',
    });
  });
});

describe('signInWithMagicLink', () => {
  it('signs a new user in with a pasted link', async () => {
    const email = createEmailAddress();
    const { service } = createClient();

    await service.signInWithMagicLink(`https://example.com/#code=${await requestCode(email)}`);

    expect(await getReportedUser(service)).toMatchObject({ email });
  });

  it('accepts a code whose link page has been fetched', async () => {
    const email = createEmailAddress();
    const code = await requestCode(email);
    const response = await fetch(`${LINK_PAGE_URL}/sign-in#code=${code}`);
    expect(await response.text()).toContain('Sign in to Tallystar');
    const { service } = createClient();

    await service.signInWithMagicLink(code);

    expect(await getReportedUser(service)).toMatchObject({ email });
  });

  it.each([
    ['tom&jerry@example.com', 'tom&jerry@example.com'],
    ['a@müller.de', 'a@xn--mller-kva.de'],
  ])('signs up an address like %s as %s', async (address, storedAddress) => {
    const prefix = randomUUID();
    const email = `${prefix}${address}`;

    const { service } = await createMagicLinkClient(email, { expectedEmail: email });

    expect(await getReportedUser(service)).toMatchObject({ email: `${prefix}${storedAddress}` });
  });

  it('rejects a truncated code as an invalid link', async () => {
    await expect(createClient().service.signInWithMagicLink('ABCD')).rejects.toMatchObject({
      code: 'MAGIC_LINK_INVALID',
    });
  });

  it('keeps the password of a verified account', async () => {
    const { user } = await createRegisteredClient();
    await backend.auth.updateUser(user.id, { emailVerified: true });

    await createMagicLinkClient(user.email);

    expect(await signInOnNewClient(user.email, PASSWORD)).toEqual(user);
  });
});

describe('the first magic link sign-in to an unverified account', () => {
  it('asks for a decision before it changes the password', async () => {
    const { user } = await createRegisteredClient();

    await expect(createMagicLinkClient(user.email, {})).rejects.toMatchObject({
      code: 'PASSWORD_DECISION_REQUIRED',
      details: { email: user.email },
    });

    expect(await signInOnNewClient(user.email, PASSWORD)).toEqual(user);
  });

  it('asks a caller who is signed in to another account for the decision too', async () => {
    const { user } = await createRegisteredClient();
    const { service: otherService } = await createRegisteredClient();

    await expect(
      otherService.signInWithMagicLink(await requestCode(user.email)),
    ).rejects.toMatchObject({
      code: 'PASSWORD_DECISION_REQUIRED',
    });
  });

  it('keeps the password of a caller who has signed in with it', async () => {
    const { service, user } = await createRegisteredClient();

    await service.reauthenticateWithMagicLink(await requestCode(user.email));

    expect(await service.isEmailVerified()).toBe(true);
    expect(await signInOnNewClient(user.email, PASSWORD)).toEqual(user);
  });

  it('invalidates the password with consent', async () => {
    const { user } = await createRegisteredClient();

    await createMagicLinkClient(user.email);

    await expect(signInOnNewClient(user.email, PASSWORD)).rejects.toMatchObject({
      code: 'INVALID_CREDENTIALS',
    });
  });

  it('revokes the earlier session', async () => {
    const { service, user } = await createRegisteredClient();
    const idToken = await service.getIdToken();

    await createMagicLinkClient(user.email);

    await expect(backend.auth.verifyIdToken(idToken, true)).rejects.toMatchObject({
      code: 'auth/id-token-revoked',
    });
  });

  it.each(['updateUser', 'revokeRefreshTokens'])(
    'is repeated in full after %s fails',
    async method => {
      const { user } = await createRegisteredClient();
      const code = await requestCode(user.email);
      jest.spyOn(backend.auth, method).mockRejectedValueOnce(new Error('Auth is unavailable'));
      await expect(verifyCode(code, CONSENT)).rejects.toThrow('Auth is unavailable');

      await verifyCode(code, CONSENT);

      await expect(signInOnNewClient(user.email, PASSWORD)).rejects.toMatchObject({
        code: 'INVALID_CREDENTIALS',
      });
    },
  );
});

describe('hasKnownPassword', () => {
  it('is true after registering with a password', async () => {
    const { service } = await createRegisteredClient();

    expect(await service.hasKnownPassword()).toBe(true);
  });

  it('is false after signing up with a magic link', async () => {
    const { service } = await createMagicLinkClient(createEmailAddress());

    expect(await service.hasKnownPassword()).toBe(false);
  });

  it('is true after setting a first password', async () => {
    const { service } = await createMagicLinkClient(createEmailAddress());

    await service.changePassword('new password');

    expect(await service.hasKnownPassword()).toBe(true);
  });

  it('is false in every session after the password was invalidated', async () => {
    const { user } = await createRegisteredClient();

    const firstClient = await createMagicLinkClient(user.email);
    const secondClient = await createMagicLinkClient(user.email);

    expect(await firstClient.service.hasKnownPassword()).toBe(false);
    expect(await secondClient.service.hasKnownPassword()).toBe(false);
  });

  it('is true in a later session once the invalidated password is replaced', async () => {
    const { user } = await createRegisteredClient();
    const firstClient = await createMagicLinkClient(user.email);
    await waitForNextSecond();
    await firstClient.service.changePassword('new password');

    const secondClient = await createMagicLinkClient(user.email);

    expect(await secondClient.service.hasKnownPassword()).toBe(true);
  });
});
