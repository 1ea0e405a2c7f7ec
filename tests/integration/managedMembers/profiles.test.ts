import {
  addMember,
  createTestGroup,
  createUser,
  getDocument,
  runCommand,
} from '../support/testBackend';
import { createManagedGroup, getMembership } from './managedMemberFixtures';

describe('editManagedMember', () => {
  const changes = { displayName: 'Mimi', avatarEmoji: '🐼' };

  it('changes the profile and the membership', async () => {
    const { groupId, creatorId, userId } = await createManagedGroup();

    await runCommand(creatorId, 'editManagedMember', { groupId, userId, ...changes });

    expect(await getDocument('users', userId)).toMatchObject(changes);
    expect(await getMembership({ groupId, userId })).toMatchObject(changes);
  });

  it('rejects a member who has an email', async () => {
    const group = await createTestGroup();
    const input = { groupId: group.groupId, userId: await addMember(group), ...changes };

    await expect(runCommand(group.creatorId, 'editManagedMember', input)).rejects.toMatchObject({
      code: 'FORBIDDEN',
    });
  });
});

describe('setAvatarEmoji', () => {
  it.each(['🦊', null])("sets a managed member's own avatar to %s", async avatarEmoji => {
    const group = await createManagedGroup();

    await runCommand(group.userId, 'setAvatarEmoji', { avatarEmoji });

    expect(await getMembership(group)).toMatchObject({ avatarEmoji });
  });

  it('applies to a group that the user joins later', async () => {
    const { groupId, inviteCode } = await createTestGroup();
    const userId = await createUser();
    await runCommand(userId, 'setAvatarEmoji', { avatarEmoji: '🦉' });

    await runCommand(userId, 'joinGroup', { inviteCode });

    expect(await getMembership({ groupId, userId })).toMatchObject({ avatarEmoji: '🦉' });
  });
});
