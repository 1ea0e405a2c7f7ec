import { changePassword } from '../../../functions/src/accounts/changePassword';
import { buildCommandCases } from '../commands/commandCases';
import { sendRequest } from '../media/support/mediaServer';
import { buildChatKey } from '../media/support/photoScenarios';
import {
  auth,
  backend,
  collectOutcomes,
  createTestGroup,
  createUser,
  getDocument,
  runCommand,
} from '../support/testBackend';
import { createEmailAddress, createMagicLinkFixtures } from './accountFixtures';

const UNAUTHENTICATED_ERROR = { code: 'UNAUTHENTICATED' };

const { requestCode, verifyCode } = createMagicLinkFixtures(backend);

/** The options of `runCommand` for a sign-in at this moment. An ID token has whole seconds. */
function startSession() {
  return { authenticatedAt: Math.floor(Date.now() / 1000) * 1000 };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  [
    'a password change',
    ({ uid }) =>
      changePassword(
        backend,
        { userId: uid, ...startSession() },
        { newPassword: 'new password' },
        Date.now(),
      ),
  ],
  [
    'a password reset',
    async ({ email }) =>
      verifyCode(await requestCode(email, { purpose: 'resetPassword' }), {
        newPassword: 'new password',
      }),
  ],
  [
    'a magic link reclaims an account whose email was never verified',
    async ({ email }) => verifyCode(await requestCode(email), { shouldDisablePassword: true }),
  ],
])('after %s', (_, endSessions) => {
  let groupId, userId, revokedSession, ownerSession;

  beforeAll(async () => {
    ({ groupId, creatorId: userId } = await createTestGroup());
    const login = await auth.createUser({ uid: userId, email: createEmailAddress() });
    revokedSession = startSession();
    await endSessions(login);
    ownerSession = startSession();
  });

  it('rejects every command to the earlier session', async () => {
    const ids = { taskId: 'id', rewardId: 'id', redemptionId: 'id', messageId: 'id' };

    for (const { name, input } of buildCommandCases({ groupId, userId, ...ids })) {
      const [code] = await collectOutcomes([runCommand(userId, name, input, revokedSession)]);

      const expectedCode = name === 'deleteAccount' ? 'RECENT_SIGN_IN_REQUIRED' : 'UNAUTHENTICATED';
      expect({ name, code }).toEqual({ name, code: expectedCode });
    }
  });

  it.each(['GET', 'PUT', 'DELETE'])('rejects a media %s to the earlier session', async method => {
    // In production `verifyIdToken` accepts a revoked token. With the emulator it does not.
    jest
      .spyOn(auth, 'verifyIdToken')
      .mockResolvedValue({ uid: userId, auth_time: revokedSession.authenticatedAt / 1000 });
    const path = `${buildChatKey({ groupId, userId })}?size=full`;

    expect((await sendRequest('token', method, path)).outcome).toBe('UNAUTHENTICATED');
  });

  it.each([
    ['createGroup', async () => ({ name: 'Club' })],
    ['joinGroup', () => createTestGroup()],
  ])("rejects the earlier session in a group from the owner's %s", async (name, createInput) => {
    const laterGroup = await runCommand(userId, name, await createInput(), ownerSession);

    await expect(
      runCommand(userId, 'leaveGroup', laterGroup, revokedSession),
    ).rejects.toMatchObject(UNAUTHENTICATED_ERROR);
  });

  it("accepts the owner's session", async () => {
    await runCommand(userId, 'editGroup', { groupId, name: 'Team' }, ownerSession);

    expect((await getDocument('groups', groupId)).name).toBe('Team');
  });
});

it('rejects a new group to the session of a deleted account', async () => {
  const { uid: userId } = await auth.createUser({});
  const session = { authenticatedAt: Date.now() };
  await runCommand(userId, 'deleteAccount', {}, { ...session, now: session.authenticatedAt + 1 });
  await createUser('Leo', userId);

  await expect(runCommand(userId, 'createGroup', { name: 'Home' }, session)).rejects.toMatchObject(
    UNAUTHENTICATED_ERROR,
  );
});
