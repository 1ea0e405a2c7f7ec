import { BATCH_WINDOW_MS } from '../../../functions/src/notifications/notifyMembersInBatch';
import { TASK_DEFAULTS } from '../../support/scenarios';
import {
  addMember,
  addReward,
  addTask,
  createTestGroup,
  database,
  listDocuments,
  runCommand,
} from '../support/testBackend';

let group, memberId;

function listNotifications(userId) {
  return listDocuments('notifications', { userId });
}

beforeEach(async () => {
  group = await createTestGroup();
  memberId = await addMember(group);
});

it.each([
  ['taskAdded', addTask],
  ['rewardAdded', addReward],
])('combines three %s events', async (type, addItem) => {
  for (const title of ['First', 'Second', 'Third']) {
    await addItem(group, { title });
  }

  expect(await listNotifications(memberId)).toMatchObject([{ type, eventCount: 3 }]);
});

it('combines a run of joins under the latest member', async () => {
  const latestMemberId = await addMember(group);

  expect(await listNotifications(group.creatorId)).toMatchObject([
    { type: 'memberJoined', actorId: latestMemberId, eventCount: 2 },
  ]);
});

describe('a second task', () => {
  let firstNotification;

  beforeEach(async () => {
    await addTask(group);
    [firstNotification] = await listNotifications(memberId);
  });

  it("keeps the batch's creation time", async () => {
    await addTask(group);

    expect(await listNotifications(memberId)).toMatchObject([
      { createdAt: firstNotification.createdAt },
    ]);
  });

  it('starts a new batch when the first has been read', async () => {
    await database.notifications.doc(firstNotification.id).update({ read: true });

    await addTask(group);

    expect(await listNotifications(memberId)).toHaveLength(2);
  });

  it('starts a new batch after BATCH_WINDOW_MS', async () => {
    const now = firstNotification.createdAt + BATCH_WINDOW_MS + 1;

    await runCommand(
      group.creatorId,
      'addTask',
      { ...TASK_DEFAULTS, groupId: group.groupId },
      { now },
    );

    expect(await listNotifications(memberId)).toHaveLength(2);
  });
});
