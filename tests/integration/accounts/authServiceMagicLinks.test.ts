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

async function createMagicLinkClient(email) {
  const { service } = createClient();
  const result = await service.signInWithMagicLink(await requestCode(email));
  return { service, ...result };
}

describe('sendMagicLink', () => {
  it("reports the server's rate limit", async () => {
    const email = createEmailAddress();
    for (let index = 0; index < 5; index += 1) {
      await requestCode(email);
    }

    await expect(createClient().service.sendMagicLink(email)).rejects.toMatchObject({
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
    const response = await fetch(`${LINK_PAGE_URL}#code=${code}`);
    expect(await response.text()).toContain('Open Tallystar');
    const { service } = createClient();

    await service.signInWithMagicLink(code);

    expect(await getReportedUser(service)).toMatchObject({ email });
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
  it('invalidates the password', async () => {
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

  it('is the only sign-in that offers a new password', async () => {
    const { user } = await createRegisteredClient();

    expect(await createMagicLinkClient(user.email)).toMatchObject({ shouldOfferNewPassword: true });
    expect(await createMagicLinkClient(user.email)).toMatchObject({
      shouldOfferNewPassword: false,
    });
  });

  it.each(['updateUser', 'revokeRefreshTokens'])(
    'is repeated in full after %s fails',
    async method => {
      const { user } = await createRegisteredClient();
      const code = await requestCode(user.email);
      jest.spyOn(backend.auth, method).mockRejectedValueOnce(new Error('Auth is unavailable'));
      await expect(verifyCode(code)).rejects.toThrow('Auth is unavailable');

      expect(await verifyCode(code)).toMatchObject({ shouldOfferNewPassword: true });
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
