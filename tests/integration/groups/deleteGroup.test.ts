import { openAvailabilityChanges } from '../../../functions/src/availability/availabilityChanges';
import { openMessageReports } from '../../../functions/src/chat/messageReports';
import { resolveCommand } from '../../../functions/src/commands/resolveCommand';
import { buildProofKey, storePhoto } from '../media/support/photoScenarios';
import { addMessage, addReminder, tickSubtask } from '../support/clientWrites';
import { insertDocuments } from '../support/insertDocuments';
import {
  addMember,
  addReward,
  addTask,
  auth,
  backend,
  createTestGroup,
  database,
  getDocument,
  listDocuments,
  runCommand,
} from '../support/testBackend';
import { TOMORROW } from '../support/times';
import { addRedemption, getMembership, joinAsNewUser, readAllDocuments } from './groupFixtures';

/** A group with a document in every collection that holds group data. */
async function createPopulatedGroup() {
  const group = await createTestGroup({ isPremium: true });
  const { groupId } = group;
  const userId = await addMember(group, { starBalance: 50 });
  const subtask = { id: 'subtask1', title: 'Clean the sink', photoRequired: true };
  const taskId = await addTask(group, { deadline: TOMORROW, subtasks: [subtask] });
  const rewardId = await addReward(group, { type: 'group', cost: 100 });
  await runCommand(userId, 'enrollInTask', { groupId, taskId });
  await tickSubtask({ groupId, taskId, userId }, subtask.id);
  await auth.createUser({ uid: userId });
  await storePhoto(buildProofKey({ groupId, taskId, userId }, subtask.id));
  await runCommand(userId, 'contributeStars', { groupId, rewardId, stars: 10 });
  await runCommand(userId, 'reserveCalendarExport', {
    groupId,
    targetType: 'taskDeadline',
    targetId: taskId,
  });
  await addRedemption(group, userId);
  await addTask(group, {
    deadline: TOMORROW,
    recurrence: { frequency: 'daily', interval: 1, weekdays: [], timeZone: 'UTC' },
  });
  await addMessage(group, userId);
  await openMessageReports(database).add({ groupId });
  await insertDocuments('readMarks', 1, { groupId, userId });
  await openAvailabilityChanges(database).add({ groupId, type: 'timeZone', userId: null });
  await addReminder({ groupId, userId }, 'taskDeadline', 'target1');
  return group;
}

/** Omits receipts and `groupDeleted` notifications, which belong to their users and expire. */
async function listPathsOfGroup({ groupId }) {
  return Object.entries(await readAllDocuments())
    .filter(entry => JSON.stringify(entry).includes(groupId))
    .filter(([, document]) => document.type !== 'groupDeleted')
    .map(([path]) => path)
    .filter(path => !path.startsWith('receipts/'));
}

function deleteGroup({ groupId, creatorId }, requestId = 'request1') {
  return runCommand(creatorId, 'deleteGroup', { groupId }, { requestId });
}

/** Fails a deletion when it reaches the `tasks` collection. */
async function interruptDeletion(group) {
  const querySpy = jest.spyOn(database.tasks, 'where').mockImplementation(() => {
    throw new Error('Connection lost');
  });
  await expect(deleteGroup(group)).rejects.toThrow('Connection lost');
  querySpy.mockRestore();
}

it('is tested on a group with documents in every collection', async () => {
  const { firestore, enqueue, users, entitlements, buildRequirements, ...groupCollections } =
    database;

  const paths = await listPathsOfGroup(await createPopulatedGroup());

  expect(new Set(paths.map(path => path.split('/')[0]))).toEqual(
    new Set([
      ...Object.keys(groupCollections),
      'photos',
      'photoChunks',
      'messageReports',
      'availabilityChanges',
    ]),
  );
});

it('leaves no document of the group in any collection', async () => {
  const group = await createPopulatedGroup();

  await deleteGroup(group);

  expect(await listPathsOfGroup(group)).toEqual([]);
});

it("keeps another group's documents", async () => {
  const otherGroup = await createPopulatedGroup();
  const expectedPaths = await listPathsOfGroup(otherGroup);

  await deleteGroup(await createTestGroup());

  expect(await listPathsOfGroup(otherGroup)).toEqual(expectedPaths);
});

it('deletes more documents than fit in one page', async () => {
  const group = await createTestGroup();
  const { groupId } = group;
  await insertDocuments('messages', 201, { groupId });

  await deleteGroup(group);

  expect(await listDocuments('messages', { groupId })).toEqual([]);
});

it('repeats its reply to a retry after the group is gone', async () => {
  const group = await createTestGroup();
  await deleteGroup(group, 'request1');

  await expect(deleteGroup(group, 'request1')).resolves.toBeUndefined();
});

it('does not start with the requestId of another command', async () => {
  const group = await createTestGroup();
  const { groupId, creatorId } = group;
  await runCommand(creatorId, 'regenerateInviteCode', { groupId }, { requestId: 'request1' });

  await expect(deleteGroup(group, 'request1')).rejects.toMatchObject({ code: 'REQUEST_ID_REUSED' });
  expect((await getDocument('groups', groupId)).isDeleting).toBe(false);
});

it.each([
  ['the same', 'request1'],
  ['a new', 'request2'],
])('finishes an interrupted deletion on a retry with %s requestId', async (_, requestId) => {
  const group = await createPopulatedGroup();
  await interruptDeletion(group);

  await deleteGroup(group, requestId);

  expect(await listPathsOfGroup(group)).toEqual([]);
});

describe('an interrupted deletion', () => {
  let group, memberId;

  beforeAll(async () => {
    group = await createTestGroup();
    memberId = await addMember(group);
    await interruptDeletion(group);
  });

  it('has ended the other memberships', async () => {
    expect((await getMembership(group, memberId)).status).toBe('former');
  });

  it('counts as executed, so its creator is not told that nothing changed', async () => {
    const caller = { userId: group.creatorId, authenticatedAt: Date.now() };

    const resolution = await resolveCommand(backend, caller, { requestId: 'request1' }, Date.now());

    expect(resolution.isExecuted).toBe(true);
  });

  it('has invalidated the invite code', async () => {
    await expect(joinAsNewUser(group)).rejects.toMatchObject({ code: 'INVALID_INVITE_CODE' });
  });

  it("keeps the creator's membership, for the retry", async () => {
    expect((await getMembership(group, group.creatorId)).status).toBe('active');
  });

  it("rejects the creator's other commands", async () => {
    await expect(addTask(group)).rejects.toMatchObject({ code: 'GROUP_DELETING' });
  });
});
