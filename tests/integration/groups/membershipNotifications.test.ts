import {
  addMember,
  addTask,
  createTestGroup,
  enrollAndSubmit,
  listDocuments,
  runCommand,
} from '../support/testBackend';

let group, groupId, creatorId, userId;

beforeEach(async () => {
  group = await createTestGroup({ name: 'Home' });
  ({ groupId, creatorId } = group);
  userId = await addMember(group);
});

it('notifies a member who leaves', async () => {
  await runCommand(userId, 'leaveGroup', { groupId });

  expect(await listDocuments('notifications', { userId })).toMatchObject([
    { type: 'groupLeft', title: 'Home' },
  ]);
});

it('notifies the admins when a member leaves', async () => {
  await runCommand(userId, 'leaveGroup', { groupId });

  expect(await listDocuments('notifications', { groupId, type: 'memberLeft' })).toMatchObject([
    { userId: creatorId, actorId: userId },
  ]);
});

it('notifies a removed member', async () => {
  await runCommand(creatorId, 'removeMember', { groupId, userId });

  expect(await listDocuments('notifications', { userId })).toMatchObject([
    { type: 'memberRemoved', title: 'Home' },
  ]);
});

it('notifies the other members of a deleted group', async () => {
  await runCommand(creatorId, 'deleteGroup', { groupId });

  expect(await listDocuments('notifications', { groupId })).toMatchObject([
    { userId, type: 'groupDeleted', title: 'Home' },
  ]);
});

it('combines two joins in one notification', async () => {
  await addMember(group);

  expect(await listDocuments('notifications', { userId: creatorId })).toMatchObject([
    { type: 'memberJoined', eventCount: 2 },
  ]);
});

it("deletes a demoted admin's submission notifications", async () => {
  const adminId = await addMember(group, { role: 'admin' });
  await enrollAndSubmit(group, await addTask(group), userId);

  await runCommand(creatorId, 'setMemberRole', { groupId, userId: adminId, role: 'member' });

  expect(
    await listDocuments('notifications', { groupId, type: 'submissionReceived' }),
  ).toMatchObject([{ userId: creatorId }]);
});
