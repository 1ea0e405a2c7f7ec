import { getDayStatistics } from '@tallystar/domain';
import { readAllDocuments } from '../groups/groupFixtures';
import {
  clearAbsence,
  createAssignedFixture,
  createGroupFixture,
  createSeriesFixture,
  getDayAt,
  getSeries,
  getTimeAt,
  listDeadlines,
  listEnrolleeIndexes,
  listOccurrences,
  runAsAdmin,
  runAsUser,
  runJobsAt,
  runJobsDaily,
  setAbsence,
} from '../series/seriesFixtures';
import { tickSubtask } from '../support/clientWrites';
import { getDocument, listDocuments } from '../support/testBackend';
import {
  DAILY_RECURRENCE,
  deleteAllTasks,
  getTask,
  listProgress,
  WIPE_SUBTASK,
} from '../tasks/taskFixtures';

afterEach(deleteAllTasks);

async function getStatistics({ groupId, userIds: [userId] }, dayIndex) {
  return getDayStatistics(
    await listDocuments('memberStatistics', { groupId }),
    userId,
    getDayAt(dayIndex),
  );
}

describe("a member's absence", () => {
  it('passes them over in a rotation', async () => {
    const fixture = await createAssignedFixture('rotation', 3);

    await setAbsence(fixture, fixture.userIds[1], 1, 1);
    await runJobsDaily(fixture, 2);

    expect(await listEnrolleeIndexes(fixture)).toEqual([[0], [2], [0], [1]]);
  });

  it('gives their current turn to the next member', async () => {
    const fixture = await createAssignedFixture('rotation', 3);

    await setAbsence(fixture, fixture.userIds[0], 0, 0);
    await runJobsAt(fixture, getTimeAt(0));

    expect(await listEnrolleeIndexes(fixture)).toEqual([[1], [2]]);
  });

  it('returns a turn that they took over to its owner', async () => {
    const fixture = await createAssignedFixture('rotation', 3);
    const [userId, newUserId] = fixture.userIds;
    await runAsAdmin(fixture, 'reassignEnrollment', { userId, newUserId });

    await setAbsence(fixture, newUserId, 0, 0);
    await runJobsAt(fixture, getTimeAt(0));

    expect(await listEnrolleeIndexes(fixture)).toEqual([[0], [1]]);
  });

  it('removes them from the upcoming dates that it covers', async () => {
    const fixture = await createAssignedFixture('all', 2);

    await setAbsence(fixture, fixture.userIds[0], 1, 1);

    expect((await getSeries(fixture)).upcomingDates.slice(0, 2)).toMatchObject([
      { userIds: [fixture.userIds[1]] },
      { userIds: fixture.userIds },
    ]);
  });

  it('creates no occurrence while they are the only assignee', async () => {
    const fixture = await createAssignedFixture('all', 1);

    await setAbsence(fixture, fixture.userIds[0], 1, 1);
    await runJobsDaily(fixture, 1);

    expect(await listDeadlines(fixture)).toEqual([getTimeAt(0), getTimeAt(2)]);
  });

  it('releases them without deleting their ticks', async () => {
    const fixture = await createAssignedFixture('all', 2, { subtasks: [WIPE_SUBTASK] });
    const [userId, otherId] = fixture.userIds;
    await tickSubtask({ ...fixture, userId }, 'wipe');

    await setAbsence(fixture, userId, 0, 3);

    expect(await getTask(fixture)).toMatchObject({
      enrolledUserIds: [otherId],
      absentUserIds: [userId],
    });
    expect(await listProgress(fixture)).toMatchObject([{ userId, done: true }]);
  });

  it.each([
    ['an occurrence', DAILY_RECURRENCE],
    ['a single task', null],
  ])('enrolls them in %s again when it is cleared', async (_, recurrence) => {
    const fixture = await createAssignedFixture('all', 1, { recurrence });
    await setAbsence(fixture, fixture.userIds[0], 0, 3);

    await clearAbsence(fixture, fixture.userIds[0]);

    expect(await getTask(fixture)).toMatchObject({
      status: 'open',
      enrolledUserIds: fixture.userIds,
      absentUserIds: [],
    });
  });

  it('erases a miss when it is backdated', async () => {
    const fixture = await createAssignedFixture('all', 1, { isDueDayOnly: true });
    await runJobsDaily(fixture, 1);
    expect(await getStatistics(fixture, 0)).toMatchObject({ missedCount: 1 });

    await setAbsence(fixture, fixture.userIds[0], 0, 0);

    expect(await getStatistics(fixture, 0)).toMatchObject({ dueCount: 0, missedCount: 0 });
  });

  it('keeps only its past days in the statistics when it is cleared', async () => {
    const fixture = await createGroupFixture(1);
    await setAbsence(fixture, fixture.userIds[0], 0, 5);
    fixture.now = getTimeAt(2);

    await clearAbsence(fixture, fixture.userIds[0]);

    expect(await getStatistics(fixture, 1)).toMatchObject({ isMemberAbsent: true });
    expect(await getStatistics(fixture, 2)).toMatchObject({ isMemberAbsent: false });
  });
});

describe('a group absence', () => {
  it('skips the open occurrence, creates no others and uses no turn', async () => {
    const fixture = await createAssignedFixture('rotation', 2);

    await setAbsence(fixture, null, 0, 2);
    await runJobsDaily(fixture, 2);

    expect(await listOccurrences(fixture)).toMatchObject([
      { isSkipped: true, enrolledUserIds: [], missedUserIds: [] },
      { deadline: getTimeAt(3), enrolledUserIds: [fixture.userIds[0]] },
    ]);
  });

  it("creates today's occurrence at once when it is cleared early", async () => {
    const fixture = await createSeriesFixture();
    await setAbsence(fixture, null, 1, 7);
    await runJobsAt(fixture, getTimeAt(2, '09:00'));

    await clearAbsence(fixture, null);

    expect(await listDeadlines(fixture)).toEqual([getTimeAt(0), getTimeAt(2)]);
  });
});

it('lets a member set their own absence from tomorrow', async () => {
  const fixture = await createGroupFixture(1);
  const [userId] = fixture.userIds;

  await runAsUser(fixture, userId, 'setAbsence', {
    userId,
    startAt: getTimeAt(1),
    endAt: getTimeAt(3),
  });

  expect(await getDocument('groups', fixture.groupId)).toMatchObject({
    absences: [{ userId, firstDay: getDayAt(1), lastDay: getDayAt(3) }],
  });
});

it.each([
  ['is reversed', 5, 2],
  ['is backdated by 8 days', -8, 0],
])('rejects an absence that %s, and changes nothing', async (_, firstDayIndex, lastDayIndex) => {
  const fixture = await createGroupFixture();
  const documentsBefore = await readAllDocuments();

  await expect(setAbsence(fixture, null, firstDayIndex, lastDayIndex)).rejects.toMatchObject({
    code: 'INVALID_INPUT',
  });

  expect(await readAllDocuments()).toEqual(documentsBefore);
});
