import { MINUTE_MS } from '@tallystar/domain';
import { auth, backend, collectOutcomes } from '../support/testBackend';
import { createEmailAddress, createMagicLinkFixtures } from './accountFixtures';

const UNKNOWN_CODE = 'ABCD2345EFGH6789';

const { requestCode, verifyCode } = createMagicLinkFixtures(backend);

function getTokenUserId({ customToken }) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid;
}

afterEach(() => jest.restoreAllMocks());

it('signs " Sam@Example.com " in as sam@example.com', async () => {
  const { uid } = await auth.createUser({ email: 'sam@example.com', emailVerified: true });

  const result = await verifyCode(await requestCode(' Sam@Example.com '));

  expect(getTokenUserId(result)).toBe(uid);
});

it('signs up a new user with a verified email', async () => {
  const email = createEmailAddress();

  const result = await verifyCode(await requestCode(email));

  expect(await auth.getUser(getTokenUserId(result))).toMatchObject({ email, emailVerified: true });
});

it('rejects a used code', async () => {
  const code = await requestCode(createEmailAddress());
  await verifyCode(code);

  await expect(verifyCode(code)).rejects.toMatchObject({ code: 'MAGIC_LINK_USED' });
});

it.each([
  ['request1', 14, 'OK'],
  ['request1', 15, 'MAGIC_LINK_EXPIRED'],
  ['request2', 0, 'MAGIC_LINK_USED'],
])(
  'answers %s, %i minutes after request1 used the code, with %s',
  async (requestId, delayMinutes, expectedOutcome) => {
    const code = await requestCode(createEmailAddress());
    await verifyCode(code, { requestId: 'request1' });

    const repetition = verifyCode(code, { requestId, now: Date.now() + delayMinutes * MINUTE_MS });

    expect(await collectOutcomes([repetition])).toEqual([expectedOutcome]);
  },
);

it('keeps a code used when the repetition of its request fails', async () => {
  const code = await requestCode(createEmailAddress());
  await verifyCode(code, { requestId: 'request1' });

  await collectOutcomes([verifyCode(code, { requestId: 'request1', expectedUserId: 'user2' })]);

  await expect(verifyCode(code)).rejects.toMatchObject({ code: 'MAGIC_LINK_USED' });
});

it.each([
  [14, 'OK'],
  [15, 'MAGIC_LINK_EXPIRED'],
  [16, 'MAGIC_LINK_EXPIRED'],
])('answers a %i-minute-old code with %s', async (ageMinutes, expectedOutcome) => {
  const now = Date.now();
  const code = await requestCode(createEmailAddress(), { now: now - ageMinutes * MINUTE_MS });

  expect(await collectOutcomes([verifyCode(code, { now })])).toEqual([expectedOutcome]);
});

it('rejects an unknown code', async () => {
  await expect(verifyCode(UNKNOWN_CODE)).rejects.toMatchObject({ code: 'MAGIC_LINK_INVALID' });
});

it('accepts one of two parallel uses of a code', async () => {
  const code = await requestCode(createEmailAddress());

  const outcomes = await collectOutcomes([verifyCode(code), verifyCode(code)]);

  expect(outcomes.sort()).toEqual(['MAGIC_LINK_USED', 'OK']);
});

it('rejects a valid code from a client that has tried 10 unknown codes', async () => {
  const clientAddress = '203.0.113.1';
  const code = await requestCode(createEmailAddress());
  for (let index = 0; index < 10; index += 1) {
    await expect(verifyCode(UNKNOWN_CODE, { clientAddress })).rejects.toMatchObject({
      code: 'MAGIC_LINK_INVALID',
    });
  }

  await expect(verifyCode(code, { clientAddress })).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

it('keeps a code usable after Firebase Auth fails', async () => {
  const code = await requestCode(createEmailAddress());
  jest.spyOn(auth, 'createCustomToken').mockRejectedValueOnce(new Error('Auth is unavailable'));
  await expect(verifyCode(code)).rejects.toThrow('Auth is unavailable');

  await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
});

it('keeps a code usable after it is rejected for another expectedUserId', async () => {
  const code = await requestCode(createEmailAddress());
  await expect(verifyCode(code, { expectedUserId: 'other-user' })).rejects.toMatchObject({
    code: 'MAGIC_LINK_OTHER_ACCOUNT',
  });

  await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
});

it('rejects a code that was not sent to expectedEmail', async () => {
  const code = await requestCode(createEmailAddress());

  await expect(verifyCode(code, { expectedEmail: 'leo@example.com' })).rejects.toMatchObject({
    code: 'MAGIC_LINK_OTHER_ACCOUNT',
  });
});

describe('with two codes for one email', () => {
  let olderCode, newerCode;

  beforeEach(async () => {
    const email = createEmailAddress();
    olderCode = await requestCode(email, { now: Date.now() - MINUTE_MS });
    newerCode = await requestCode(email);
  });

  it('accepts the older one while the newer one is unused', async () => {
    await expect(verifyCode(olderCode)).resolves.toHaveProperty('customToken');
  });

  it('rejects the older one once the newer one is used', async () => {
    await verifyCode(newerCode);

    await expect(verifyCode(olderCode)).rejects.toMatchObject({
      code: 'MAGIC_LINK_EXPIRED',
      details: { reason: 'superseded' },
    });
  });
});

it.each([
  ['resetPassword', 'NEW_PASSWORD_REQUIRED'],
  ['deleteAccount', 'MAGIC_LINK_INVALID'],
])('rejects a plain sign-in with purpose=%s as %s', async (purpose, expectedCode) => {
  const { email } = await auth.createUser({ email: createEmailAddress(), emailVerified: true });

  await expect(verifyCode(await requestCode(email, { purpose }))).rejects.toMatchObject({
    code: expectedCode,
  });
});

it('rejects a reset code for an email without an account', async () => {
  const code = await requestCode(createEmailAddress(), { purpose: 'resetPassword' });

  await expect(verifyCode(code, { newPassword: 'new password' })).rejects.toMatchObject({
    code: 'ACCOUNT_NOT_FOUND',
  });
});
