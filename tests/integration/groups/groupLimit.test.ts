import { insertDocuments } from '../support/insertDocuments';
import { collectOutcomes, createTestGroup, createUser, runCommand } from '../support/testBackend';

async function createUserInGroups(groupCount, status = 'active') {
  const userId = await createUser();
  await insertDocuments('memberships', groupCount, { userId, status });
  return userId;
}

it('rejects creating a 51st group', async () => {
  const userId = await createUserInGroups(50);

  await expect(runCommand(userId, 'createGroup', { name: 'Club' })).rejects.toMatchObject({
    code: 'GROUP_LIMIT',
    details: { maxGroups: 50 },
  });
});

it('rejects joining a 51st group', async () => {
  const { inviteCode } = await createTestGroup();
  const userId = await createUserInGroups(50);

  await expect(runCommand(userId, 'joinGroup', { inviteCode })).rejects.toMatchObject({
    code: 'GROUP_LIMIT',
  });
});

it('does not count former memberships', async () => {
  const { groupId, inviteCode } = await createTestGroup();
  const userId = await createUserInGroups(50, 'former');

  expect(await runCommand(userId, 'joinGroup', { inviteCode })).toEqual({ groupId });
});

it('accepts one of two simultaneous joins as the 50th group', async () => {
  const groups = [await createTestGroup(), await createTestGroup()];
  const userId = await createUserInGroups(49);

  const outcomes = await collectOutcomes(
    groups.map(({ inviteCode }) => runCommand(userId, 'joinGroup', { inviteCode })),
  );

  expect(outcomes.sort()).toEqual(['GROUP_LIMIT', 'OK']);
});
