import { readAllDocuments } from '../groups/groupFixtures';
import { listDocuments } from '../support/testBackend';
import { deleteAllTasks, getTask, listGroupNotifications } from '../tasks/taskFixtures';
import {
  addSeries,
  approveWork,
  createAssignedFixture,
  createGroupFixture,
  editOccurrence,
  getSeries,
  getTimeAt,
  listEnrolleeIndexes,
  listNotifiedUserIds,
  listOccurrences,
  runAsAdmin,
  runAsUser,
  runJobsAt,
  runJobsDaily,
} from './seriesFixtures';

afterEach(deleteAllTasks);

function buildAssignment({ userIds }, mode, indexes) {
  return { assignment: { mode, userIds: indexes.map(index => userIds[index]) } };
}

it('enrolls every assignee in every occurrence', async () => {
  const fixture = await createAssignedFixture('all', 2);

  await runJobsAt(fixture, getTimeAt(0));

  expect(await listOccurrences(fixture)).toMatchObject(
    Array(2).fill({ enrolledUserIds: fixture.userIds }),
  );
});

it('advances a rotation whether the work was done or missed', async () => {
  const fixture = await createAssignedFixture('rotation', 3);
  await approveWork(fixture, fixture.userIds[0]);

  await runJobsDaily(fixture, 2);

  expect(await listEnrolleeIndexes(fixture)).toEqual([[0], [1], [2], [0]]);
});

it('keeps later turns after a reassignment', async () => {
  const fixture = await createAssignedFixture('rotation', 3);
  const [userId, newUserId] = fixture.userIds;

  await runAsAdmin(fixture, 'reassignEnrollment', { userId, newUserId });
  await editOccurrence(fixture, { title: 'Bins' });
  await runJobsDaily(fixture, 1);

  expect(await listEnrolleeIndexes(fixture)).toEqual([[1], [1], [2]]);
});

describe.each([
  ['addTask', addSeries],
  ['editTask', editOccurrence],
])('%s', (_name, saveFields) => {
  it.each([
    [
      'an assignee who is not a member',
      () => ({ assignment: { mode: 'all', userIds: ['other'] } }),
    ],
    [
      'a rotation without a recurrence',
      fixture => ({ ...buildAssignment(fixture, 'rotation', [0]), recurrence: null }),
    ],
  ])('rejects %s and changes nothing', async (_title, buildFields) => {
    const fixture = await createAssignedFixture('all', 1);
    const documentsBefore = await readAllDocuments();

    await expect(saveFields(fixture, buildFields(fixture))).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });

    expect(await readAllDocuments()).toEqual(documentsBefore);
  });
});

it.each([
  { from: 'all', to: 'all', indexes: [1], expected: [[1], [1]] },
  { from: 'all', to: 'rotation', indexes: [2, 0], expected: [[2], [0]] },
  { from: 'rotation', to: 'rotation', indexes: [0, 2, 1], expected: [[0], [2]] },
  { from: 'rotation', to: 'rotation', indexes: [2, 1], expected: [[1], [2]] },
  { from: 'rotation', to: 'all', indexes: [2], expected: [[2], [2]] },
])(
  'enrolls $expected after a change from $from [0, 1, 2] to $to $indexes',
  async ({ from, to, indexes, expected }) => {
    const fixture = await createAssignedFixture(from, 3);

    await editOccurrence(fixture, buildAssignment(fixture, to, indexes));
    await runJobsAt(fixture, getTimeAt(0));

    expect(await listEnrolleeIndexes(fixture)).toEqual(expected);
  },
);

it('does not enroll a new assignee in an overdue occurrence', async () => {
  const fixture = await addSeries(await createGroupFixture(1));
  await runJobsAt(fixture, getTimeAt(0));

  await editOccurrence(fixture, buildAssignment(fixture, 'all', [0]));

  expect(await listEnrolleeIndexes(fixture)).toEqual([[], [0]]);
});

describe('a member who leaves', () => {
  it('passes their current turn to the next member at once', async () => {
    const fixture = await createAssignedFixture('rotation', 3);

    await runAsUser(fixture, fixture.userIds[0], 'leaveGroup');

    expect(await listEnrolleeIndexes(fixture)).toEqual([[1]]);
    expect(await listNotifiedUserIds(fixture, 'turnAssigned')).toEqual([fixture.userIds[1]]);
  });

  it('does not pass on an overdue turn', async () => {
    const fixture = await createAssignedFixture('rotation', 3);
    await runJobsAt(fixture, getTimeAt(0));

    await runAsUser(fixture, fixture.userIds[0], 'leaveGroup');

    expect(await listEnrolleeIndexes(fixture)).toEqual([[], [1]]);
  });

  it('drops out of later turns', async () => {
    const fixture = await createAssignedFixture('rotation', 3);

    await runAsUser(fixture, fixture.userIds[1], 'leaveGroup');
    await runJobsDaily(fixture, 1);

    expect(await listEnrolleeIndexes(fixture)).toEqual([[0], [2], [0]]);
  });

  it('opens the series to anyone as its last assignee, and the admins are told', async () => {
    const fixture = await createAssignedFixture('all', 1);

    await runAsUser(fixture, fixture.userIds[0], 'leaveGroup');

    expect(await getSeries(fixture)).toMatchObject({ assignment: null });
    expect(await getTask(fixture)).toMatchObject({ assignment: null, status: 'open' });
    expect(await listNotifiedUserIds(fixture, 'seriesUnassigned')).toEqual([fixture.creatorId]);
  });

  it('closes a task that the other assignee has finished', async () => {
    const fixture = await createAssignedFixture('all', 2, { recurrence: null });
    await approveWork(fixture, fixture.userIds[1]);

    await runAsUser(fixture, fixture.userIds[0], 'leaveGroup');

    expect(await getTask(fixture)).toMatchObject({ status: 'closed' });
  });
});

describe('notifications', () => {
  it('tells an assignee once, and not for each occurrence', async () => {
    const fixture = await createAssignedFixture('all', 1);
    const [userId] = fixture.userIds;

    await runJobsDaily(fixture, 1);

    expect(await listDocuments('notifications', { userId })).toMatchObject([
      { type: 'taskAssigned', subjectId: fixture.taskId },
    ]);
  });

  it('tells a member who is added to a rotation', async () => {
    const group = await createGroupFixture(1);
    const fixture = await addSeries(group, {
      assignment: { mode: 'rotation', userIds: [group.creatorId] },
    });

    await editOccurrence(fixture, {
      assignment: { mode: 'rotation', userIds: [group.creatorId, ...group.userIds] },
    });

    expect(await listNotifiedUserIds(fixture, 'taskAssigned')).toEqual(group.userIds);
  });

  it('tells members of three new tasks in one notification', async () => {
    const group = await createGroupFixture(1);

    for (const title of ['Dishes', 'Bins', 'Laundry']) {
      await addSeries(group, { title });
    }
    await runJobsAt(group, getTimeAt(0));

    expect(await listGroupNotifications(group, 'taskAdded')).toMatchObject([
      { userId: group.userIds[0], eventCount: 3 },
    ]);
  });
});
