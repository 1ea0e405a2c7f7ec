import {
  addManagedMember,
  createTestGroup,
  createUser,
  getDocument,
  runCommand,
} from '../support/testBackend';

let group, inviteCode, userId;

beforeEach(async () => {
  group = await createTestGroup({ name: 'Flat 4', creatorName: 'Maya' });
  ({ inviteCode } = group);
  userId = await createUser('Leo');
});

it('describes the group of inviteCode', async () => {
  expect(await runCommand(userId, 'previewInvitation', { inviteCode })).toEqual({
    groupId: group.groupId,
    groupName: 'Flat 4',
    emoji: '🏡',
    creatorName: 'Maya',
    memberCount: 1,
  });
});

it('does not add the caller to the group', async () => {
  await runCommand(userId, 'previewInvitation', { inviteCode });

  expect((await getDocument('groups', group.groupId)).memberIds).toEqual([group.creatorId]);
});

it('rejects a replaced code', async () => {
  await runCommand(group.creatorId, 'regenerateInviteCode', { groupId: group.groupId });

  await expect(runCommand(userId, 'previewInvitation', { inviteCode })).rejects.toMatchObject({
    code: 'INVALID_INVITE_CODE',
  });
});

it("counts unknown codes toward joinGroup's rate limit", async () => {
  for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
    await expect(
      runCommand(userId, 'previewInvitation', { inviteCode: 'ZZZZ9999' }),
    ).rejects.toMatchObject({ code: 'INVALID_INVITE_CODE' });
  }

  await expect(runCommand(userId, 'joinGroup', { inviteCode })).rejects.toMatchObject({
    code: 'RATE_LIMITED',
  });
});

it('denies a managed member', async () => {
  const managedUserId = await addManagedMember(await createTestGroup());

  await expect(
    runCommand(managedUserId, 'previewInvitation', { inviteCode }),
  ).rejects.toMatchObject({ code: 'FORBIDDEN' });
});
