import {
  addMember,
  createTestGroup,
  createUser,
  getDocument,
  listDocuments,
  runCommand,
} from '../support/testBackend';

async function listMembershipNames(filters) {
  const memberships = await listDocuments('memberships', filters);
  return memberships.map(({ displayName }) => displayName).sort();
}

it('saves the trimmed name in the profile', async () => {
  const userId = await createUser('Leo');

  await runCommand(userId, 'setDisplayName', { displayName: ' Léo 🦁 ' });

  expect(await getDocument('users', userId)).toMatchObject({ displayName: 'Léo 🦁' });
});

it('renames the user in each of their groups', async () => {
  const userId = await addMember(await createTestGroup(), { displayName: 'Leo' });
  await runCommand(userId, 'createGroup', { name: 'Club' });

  await runCommand(userId, 'setDisplayName', { displayName: 'Leon' });

  expect(await listMembershipNames({ userId })).toEqual(['Leon', 'Leon']);
});

describe('after leaving a group as Leo and renaming to Leon', () => {
  let group, userId;

  beforeEach(async () => {
    group = await createTestGroup();
    userId = await addMember(group, { displayName: 'Leo' });
    await runCommand(userId, 'leaveGroup', { groupId: group.groupId });
    await runCommand(userId, 'setDisplayName', { displayName: 'Leon' });
  });

  it('keeps the new name from that group', async () => {
    expect(await listMembershipNames({ userId })).toEqual(['Leo']);
  });

  it('rejoins under the new name', async () => {
    await runCommand(userId, 'joinGroup', { inviteCode: group.inviteCode });

    expect(await listMembershipNames({ userId })).toEqual(['Leon']);
  });
});

it('renames no other member', async () => {
  const group = await createTestGroup({ creatorName: 'Maya' });
  const userId = await addMember(group, { displayName: 'Leo' });

  await runCommand(userId, 'setDisplayName', { displayName: 'Leon' });

  expect(await listMembershipNames({ groupId: group.groupId })).toEqual(['Leon', 'Maya']);
});

it.each(['  ', 'a'.repeat(41)])('rejects displayName=%j', async displayName => {
  await expect(
    runCommand(await createUser(), 'setDisplayName', { displayName }),
  ).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

it('rejects a caller without a profile', async () => {
  await expect(
    runCommand('unknown-user', 'setDisplayName', { displayName: 'Leo' }),
  ).rejects.toMatchObject({ code: 'PROFILE_REQUIRED' });
});
