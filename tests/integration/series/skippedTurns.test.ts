import { tickSubtask } from '../support/clientWrites';
import { deleteAllTasks } from '../tasks/taskFixtures';
import {
  approveWork,
  createAssignedFixture,
  editOccurrence,
  getCurrentTask,
  getTimeAt,
  listEnrolleeIndexes,
  listNotifiedUserIds,
  runAsAdmin,
  runJobsAt,
  runJobsDaily,
  setAbsence,
} from './seriesFixtures';

let fixture;

beforeEach(async () => {
  fixture = await createAssignedFixture('rotation', 3);
});

afterEach(deleteAllTasks);

it("uses no turn for a group absence that is set after its first day's deadline", async () => {
  await runJobsAt(fixture, getTimeAt(0));

  await setAbsence(fixture, null, 0, 2);
  await runJobsAt(fixture, getTimeAt(2));

  expect(await listEnrolleeIndexes(fixture)).toEqual([[], [], [0]]);
});

it('uses no turn for a group absence that is backdated', async () => {
  await runJobsDaily(fixture, 1);

  await setAbsence(fixture, null, 0, 2);
  await runJobsAt(fixture, getTimeAt(2));

  expect(await listEnrolleeIndexes(fixture)).toEqual([[], [], [], [0]]);
});

it('does not repeat a turn that was done between two skipped dates', async () => {
  await runJobsAt(fixture, getTimeAt(0));
  await approveWork(fixture, fixture.userIds[1], (await getCurrentTask(fixture)).id);
  await runJobsAt(fixture, getTimeAt(1));

  await setAbsence(fixture, null, 0, 2);
  await runJobsAt(fixture, getTimeAt(2));

  expect(await listEnrolleeIndexes(fixture)).toEqual([[], [1], [], [2]]);
});

it('uses no turn for a pause that also covers a moved occurrence', async () => {
  await editOccurrence(fixture, { scope: 'occurrence', deadline: getTimeAt(0, '21:00') });
  await runJobsAt(fixture, getTimeAt(0));

  await runAsAdmin(fixture, 'pauseSeries', { resumeAt: getTimeAt(2) });
  await runJobsAt(fixture, getTimeAt(2));

  expect(await listEnrolleeIndexes(fixture)).toEqual([[], [], [0]]);
});

it('reopens an earlier occurrence for the member whose turn it was', async () => {
  await runJobsAt(fixture, getTimeAt(0));
  const { id: taskId } = await getCurrentTask(fixture);
  await editOccurrence(fixture, { scope: 'occurrence', deadline: getTimeAt(1, '21:00') }, taskId);
  await runJobsAt(fixture, getTimeAt(1));
  await runAsAdmin(fixture, 'skipOccurrence', { taskId });

  await runAsAdmin(fixture, 'reopenTask', { taskId });

  expect(await listEnrolleeIndexes(fixture)).toEqual([[0], [1], [2]]);
});

it('passes over a member whose absence is backdated', async () => {
  await runJobsAt(fixture, getTimeAt(0));

  await setAbsence(fixture, fixture.userIds[0], 0, 0);

  expect(await listEnrolleeIndexes(fixture)).toEqual([[], [1]]);
});

it('keeps the next turn when a substitute leaves with an overdue one', async () => {
  const [userId, , substituteId] = fixture.userIds;
  await runAsAdmin(fixture, 'reassignEnrollment', { userId, newUserId: substituteId });
  await runJobsAt(fixture, getTimeAt(0));

  await runAsAdmin(fixture, 'removeMember', { userId: substituteId });

  expect(await listEnrolleeIndexes(fixture)).toEqual([[], [1]]);
});

describe('a skip after the next occurrence was created', () => {
  let nextWork;

  beforeEach(async () => {
    await runJobsAt(fixture, getTimeAt(0));
    const { id: taskId, groupId } = await getCurrentTask(fixture);
    nextWork = { groupId, taskId, userId: fixture.userIds[1] };
  });

  it('uses no turn', async () => {
    await runAsAdmin(fixture, 'skipOccurrence');
    await runJobsAt(fixture, getTimeAt(1));

    expect(await listEnrolleeIndexes(fixture)).toEqual([[], [0], [1]]);
  });

  it('notifies the member whose turn moves', async () => {
    await runAsAdmin(fixture, 'skipOccurrence');

    expect(await listNotifiedUserIds(fixture, 'turnAssigned')).toEqual([fixture.userIds[0]]);
  });

  it.each([
    ['has a tick', () => tickSubtask(nextWork, 'wipe')],
    ['is approved', () => runAsAdmin(fixture, 'recordCompletion', nextWork)],
  ])('does not reassign a next turn that %s', async (_title, changeWork) => {
    await changeWork();

    await runAsAdmin(fixture, 'skipOccurrence');

    expect(await listEnrolleeIndexes(fixture)).toEqual([[], [1]]);
  });

  it("does not undo an admin's reassignment of the next turn", async () => {
    await runAsAdmin(fixture, 'reassignEnrollment', { ...nextWork, newUserId: fixture.userIds[2] });

    await runAsAdmin(fixture, 'skipOccurrence');

    expect(await listEnrolleeIndexes(fixture)).toEqual([[], [2]]);
  });

  it('changes no turn once the next one is overdue', async () => {
    await runJobsAt(fixture, getTimeAt(1));

    await runAsAdmin(fixture, 'skipOccurrence');

    expect(await listEnrolleeIndexes(fixture)).toEqual([[], [1], [2]]);
  });
});
