import { createIdToken, sendRequest } from '../media/support/mediaServer';
import { buildChatKey, storePhoto } from '../media/support/photoScenarios';
import { auth, collectOutcomes, runCommand } from '../support/testBackend';
import {
  createCode,
  createManagedGroup,
  findLogin,
  getMembership,
  verifyCode,
} from './managedMemberFixtures';

function revokeSessions({ groupId, creatorId, userId }) {
  return runCommand(
    creatorId,
    'revokeManagedSessions',
    { groupId, userId },
    { requestId: 'revoke1' },
  );
}

/** The outcomes of a group command and a user command from the managed member's session. */
function runMemberCommands({ groupId, userId }, authenticatedAt) {
  return collectOutcomes([
    runCommand(userId, 'setPinnedReward', { groupId, rewardId: null }, { authenticatedAt }),
    runCommand(userId, 'setAvatarEmoji', { avatarEmoji: null }, { authenticatedAt }),
  ]);
}

describe('after a revocation', () => {
  let group, pairedAt, idToken, storageKey, unusedCode;

  beforeAll(async () => {
    group = await createManagedGroup();
    pairedAt = Date.now();
    await verifyCode(await createCode(group), { now: pairedAt });
    idToken = createIdToken(group.userId);
    storageKey = await storePhoto(buildChatKey(group));
    unusedCode = await createCode(group);
    await revokeSessions(group);
  });

  it("rejects an earlier session's commands", async () => {
    expect(await runMemberCommands(group, pairedAt)).toEqual([
      'UNAUTHENTICATED',
      'UNAUTHENTICATED',
    ]);
  });

  it("rejects an earlier session's photo request", async () => {
    const { outcome } = await sendRequest(idToken, 'GET', `${storageKey}?size=full`);

    expect(outcome).toBe('UNAUTHENTICATED');
  });

  it('rejects an unused pairing code', async () => {
    await expect(verifyCode(unusedCode)).rejects.toMatchObject({ code: 'PAIRING_CODE_INVALID' });
  });

  it('counts no device', async () => {
    expect((await getMembership(group)).pairingTimes).toEqual([]);
  });
});

it('keeps a session that started between a request and its retry', async () => {
  const group = await createManagedGroup();
  await revokeSessions(group);
  const pairedAt = Date.now();

  await revokeSessions(group);

  expect(await runMemberCommands(group, pairedAt)).toEqual(['OK', 'OK']);
});

it('removes credentials that a session has linked to the login', async () => {
  const group = await createManagedGroup();
  await auth.updateUser(group.userId, { email: 'mia@example.com', password: 'a long password' });

  await revokeSessions(group);

  expect(await findLogin(group.userId)).toMatchObject({ email: undefined, providerData: [] });
});
