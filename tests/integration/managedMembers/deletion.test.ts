import { finishAccountDeletions } from '../../../functions/src/accounts/finishAccountDeletions';
import { readAllDocuments } from '../groups/groupFixtures';
import { addMessage } from '../support/clientWrites';
import {
  addManagedMember,
  auth,
  backend,
  createTestGroup,
  getDocument,
  runCommand,
} from '../support/testBackend';
import { createCode, createManagedGroup, findLogin, verifyCode } from './managedMemberFixtures';

jest.mock('firebase-functions/logger');

afterEach(() => jest.restoreAllMocks());

describe.each(['removeMember', 'deleteGroup'])('%s', commandName => {
  function endMembership({ groupId, creatorId, userId }) {
    return runCommand(creatorId, commandName, { groupId, userId });
  }

  it("deletes the managed member's login and profile", async () => {
    const group = await createManagedGroup();

    await endMembership(group);

    expect(await findLogin(group.userId)).toBeUndefined();
    expect(await getDocument('users', group.userId)).toBeUndefined();
  });

  it('leaves their name, avatar and messages in no document', async () => {
    const group = await createTestGroup();
    const userId = await addManagedMember(group, {
      displayName: 'Zoë',
      avatarEmoji: '🦖',
      starBalance: 5,
    });
    await addMessage(group, userId, { text: 'Zoë was here' });

    await endMembership({ ...group, userId });

    expect(JSON.stringify(await readAllDocuments())).not.toMatch(/Zoë|🦖/);
  });

  it('invalidates their unused pairing code', async () => {
    const group = await createManagedGroup();
    const code = await createCode(group);

    await endMembership(group);

    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'PAIRING_CODE_INVALID' });
  });

  it('leaves an interrupted deletion to finishAccountDeletions', async () => {
    const group = await createManagedGroup();
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
    await endMembership(group);
    expect(await findLogin(group.userId)).toBeDefined();

    await finishAccountDeletions(backend, Date.now());

    expect(await findLogin(group.userId)).toBeUndefined();
  });
});

it("keeps the group's other managed member when one is removed", async () => {
  const { groupId, creatorId, userId } = await createManagedGroup();
  const otherUserId = await addManagedMember({ groupId, creatorId });

  await runCommand(creatorId, 'removeMember', { groupId, userId });

  expect(await findLogin(otherUserId)).toBeDefined();
});
