import { createEmailAddress } from './accountFixtures';
import {
  backend,
  createClient,
  createRegisteredClient,
  dropReplies,
  getReportedUser,
  PASSWORD,
  requestCode,
  signInOnNewClient,
} from './authServiceFixtures';

const NEW_PASSWORD = 'new password';

function waitForRevocation({ service, user }) {
  return new Promise((resolve, reject) => service.onSessionRevoked(user.id, resolve, reject));
}

describe('registerWithPassword', () => {
  it('rejects an email that has an account, in any spelling', async () => {
    const { user } = await createRegisteredClient();

    await expect(
      createClient().service.registerWithPassword(` ${user.email.toUpperCase()} `, PASSWORD),
    ).rejects.toMatchObject({ code: 'EMAIL_IN_USE' });
  });

  it('signs in when the reply is lost', async () => {
    const email = createEmailAddress();
    dropReplies('accounts:signUp');

    expect(await createClient().service.registerWithPassword(email, PASSWORD)).toMatchObject({
      email,
    });
  });

  it('rejects a 7-character password', async () => {
    await expect(
      createClient().service.registerWithPassword(createEmailAddress(), '1234567'),
    ).rejects.toMatchObject({ code: 'WEAK_PASSWORD' });
  });
});

describe('signInWithPassword', () => {
  it('ignores case and surrounding spaces in the email', async () => {
    const { user } = await createRegisteredClient();

    expect(await signInOnNewClient(` ${user.email.toUpperCase()} `, PASSWORD)).toEqual(user);
  });

  it('rejects a wrong password', async () => {
    const { user } = await createRegisteredClient();

    await expect(signInOnNewClient(user.email, 'wrong password')).rejects.toMatchObject({
      code: 'INVALID_CREDENTIALS',
    });
  });

  it('rejects an unknown email like a wrong password', async () => {
    await expect(signInOnNewClient(createEmailAddress(), PASSWORD)).rejects.toMatchObject({
      code: 'INVALID_CREDENTIALS',
    });
  });
});

describe('changePassword', () => {
  it('replaces the password', async () => {
    const { service, user } = await createRegisteredClient();

    await service.changePassword(NEW_PASSWORD);

    expect(await signInOnNewClient(user.email, NEW_PASSWORD)).toEqual(user);
  });

  it('reports the revocation to the other device only', async () => {
    const otherDevice = await createRegisteredClient();
    const { service } = createClient();
    await service.signInWithPassword(otherDevice.user.email, PASSWORD);
    const listener = jest.fn();
    service.onSessionRevoked(otherDevice.user.id, listener, jest.fn());

    await service.changePassword(NEW_PASSWORD);

    expect(await waitForRevocation(otherDevice)).toBe('passwordChanged');
    expect(listener).not.toHaveBeenCalled();
  });

  it('ends with a valid session when the reply is lost', async () => {
    const { service, user } = await createRegisteredClient();
    dropReplies('changePassword');

    await service.changePassword(NEW_PASSWORD);

    expect(await backend.auth.verifyIdToken(await service.getIdToken(), true)).toMatchObject({
      uid: user.id,
    });
  });

  it('rejects with REVOCATION_UNCONFIRMED when its repetition has no reply either', async () => {
    const { service } = await createRegisteredClient();
    dropReplies('changePassword', 2);

    await expect(service.changePassword(NEW_PASSWORD)).rejects.toMatchObject({
      code: 'REVOCATION_UNCONFIRMED',
    });
  });
});

describe('resetPassword', () => {
  let otherDevice, reset;

  beforeEach(async () => {
    otherDevice = await createRegisteredClient();
    const { email } = otherDevice.user;
    const code = await requestCode(email, { purpose: 'resetPassword' });
    reset = { email, code, newPassword: NEW_PASSWORD };
  });

  it('replaces the password', async () => {
    await createClient().service.resetPassword(reset);

    expect(await signInOnNewClient(reset.email, NEW_PASSWORD)).toEqual(otherDevice.user);
  });

  it('reports the revocation to the other device', async () => {
    const revocation = waitForRevocation(otherDevice);

    await createClient().service.resetPassword(reset);

    expect(await revocation).toBe('passwordChanged');
  });

  it('signs in when the reply is lost', async () => {
    const { service } = createClient();
    dropReplies('verifyMagicLink');

    await service.resetPassword(reset);

    expect(await getReportedUser(service)).toEqual(otherDevice.user);
  });

  it('reports the outcome as unconfirmed when every reply is lost', async () => {
    dropReplies('verifyMagicLink', 3);

    await expect(createClient().service.resetPassword(reset)).rejects.toMatchObject({
      details: { reason: 'unconfirmed' },
    });
  });

  it('rejects a second password for the same code', async () => {
    await createClient().service.resetPassword(reset);

    await expect(
      createClient().service.resetPassword({ ...reset, newPassword: 'second password' }),
    ).rejects.toMatchObject({ code: 'MAGIC_LINK_USED' });
  });
});
