import { createEmailAddress, waitForNextSecond } from './accountFixtures';
import {
  backend,
  createClient,
  createRegisteredClient,
  getReportedUser,
  PASSWORD,
  requestCode,
} from './authServiceFixtures';

async function decodeIdToken(service) {
  return backend.auth.verifyIdToken(await service.getIdToken());
}

describe('session', () => {
  it('reports each sign-in and sign-out', async () => {
    const { service } = createClient();
    const reportedUsers = [];
    service.onUserChange(user => reportedUsers.push(user));

    const user = await service.registerWithPassword(createEmailAddress(), PASSWORD);
    await service.signOut();

    expect(reportedUsers).toEqual([null, user, null]);
  });

  it("returns the signed-in user's ID token", async () => {
    const { service, user } = await createRegisteredClient();

    expect(await decodeIdToken(service)).toMatchObject({ uid: user.id });
  });

  it('has no ID token while signed out', async () => {
    await expect(createClient().service.getIdToken()).rejects.toMatchObject({
      code: 'UNAUTHENTICATED',
    });
  });
});

describe('reauthentication', () => {
  it('renews the sign-in time with the password', async () => {
    const { service } = await createRegisteredClient();
    const previousToken = await decodeIdToken(service);
    await waitForNextSecond();

    await service.reauthenticateWithPassword(PASSWORD);

    expect((await decodeIdToken(service)).auth_time).toBeGreaterThan(previousToken.auth_time);
  });

  it('renews the sign-in time with a magic link', async () => {
    const { service, user } = await createRegisteredClient();
    const previousToken = await decodeIdToken(service);
    await waitForNextSecond();

    await service.reauthenticateWithMagicLink(await requestCode(user.email));

    expect((await decodeIdToken(service)).auth_time).toBeGreaterThan(previousToken.auth_time);
  });

  it('rejects a wrong password and keeps the user', async () => {
    const { service, user } = await createRegisteredClient();

    await expect(service.reauthenticateWithPassword('wrong password')).rejects.toMatchObject({
      code: 'INVALID_CREDENTIALS',
    });

    expect(await getReportedUser(service)).toEqual(user);
  });

  it("rejects another account's code and keeps the user", async () => {
    const { service, user } = await createRegisteredClient();
    const { user: otherUser } = await createRegisteredClient();
    const code = await requestCode(otherUser.email);

    await expect(service.reauthenticateWithMagicLink(code)).rejects.toMatchObject({
      code: 'MAGIC_LINK_OTHER_ACCOUNT',
    });

    expect(await getReportedUser(service)).toEqual(user);
  });
});

it('signs out when verifyLogin finds that the login was deleted', async () => {
  const { service, user } = await createRegisteredClient();
  await backend.auth.deleteUser(user.id);

  await expect(service.verifyLogin()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect(await getReportedUser(service)).toBeNull();
});
