import { confirmPasswordReset } from 'firebase/auth';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../../../dev/emulatorConfig';
import { createEmailAddress } from './accountFixtures';
import {
  createClient,
  createRegisteredClient,
  PASSWORD,
  signInOnNewClient,
} from './authServiceFixtures';

async function getPasswordResetCode(email) {
  const response = await fetch(
    `http://${DEV_HOST}:${DEV_PORTS.auth}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  return oobCodes.find(entry => entry.email === email).oobCode;
}

describe('registerWithPassword', () => {
  it('rejects an email that has an account, in any spelling', async () => {
    const { user } = await createRegisteredClient();

    await expect(
      createClient().service.registerWithPassword(` ${user.email.toUpperCase()} `, PASSWORD),
    ).rejects.toMatchObject({ code: 'EMAIL_IN_USE' });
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

    await service.changePassword('new password');

    expect(await signInOnNewClient(user.email, 'new password')).toEqual(user);
  });
});

describe('sendPasswordReset', () => {
  it('issues a code that sets a new password', async () => {
    const { auth, service, user } = await createRegisteredClient();

    await service.sendPasswordReset(user.email);

    await confirmPasswordReset(auth, await getPasswordResetCode(user.email), 'new password');
    expect(await signInOnNewClient(user.email, 'new password')).toEqual(user);
  });

  it('does not reveal that an email has no account', async () => {
    await expect(
      createClient().service.sendPasswordReset(createEmailAddress()),
    ).resolves.toBeUndefined();
  });
});
