import { getStarBalance } from '../support/testBackend';
import { DAILY_RECURRENCE, deleteAllTasks, getTask } from '../tasks/taskFixtures';
import {
  clearAbsence,
  createAssignedFixture,
  createSeriesFixture,
  getCurrentTask,
  getDayAt,
  getSeries,
  getTimeAt,
  listDeadlines,
  listOccurrences,
  runAsAdmin,
  runAsUser,
  runJobsAt,
  runJobsDaily,
  setAbsence,
} from './seriesFixtures';

afterEach(deleteAllTasks);

it('rejects a time zone that does not exist', async () => {
  const recurrence = { ...DAILY_RECURRENCE, timeZone: 'Europe/Atlantis' };

  await expect(createSeriesFixture({ recurrence })).rejects.toMatchObject({
    code: 'INVALID_INPUT',
    details: { field: 'recurrence.timeZone' },
  });
});

it('creates nothing before the deadline', async () => {
  const fixture = await createSeriesFixture();

  await runJobsAt(fixture, getTimeAt(0) - 1);

  expect(await listOccurrences(fixture)).toHaveLength(1);
});

it('repeats a finished occurrence without its enrollees', async () => {
  const fields = { title: 'Dishes', stars: 5, approvalRequired: false, isDueDayOnly: true };
  const fixture = await createSeriesFixture(fields);
  await runAsAdmin(fixture, 'completeTask');

  await runJobsAt(fixture, getTimeAt(0));

  expect(await getCurrentTask(fixture)).toMatchObject({
    ...fields,
    deadline: getTimeAt(1),
    status: 'open',
    approvedUserIds: [],
    finishedAt: null,
  });
});

it('creates one occurrence when it runs twice at once', async () => {
  const fixture = await createSeriesFixture();

  await Promise.all([runJobsAt(fixture, getTimeAt(0)), runJobsAt(fixture, getTimeAt(0))]);

  expect(await listDeadlines(fixture)).toEqual([getTimeAt(0), getTimeAt(1)]);
});

it('creates one future occurrence when it runs 10 days late', async () => {
  const fixture = await createSeriesFixture();

  await runJobsAt(fixture, getTimeAt(10, '19:00'));

  expect(await listDeadlines(fixture)).toEqual([getTimeAt(0), getTimeAt(11)]);
});

it('leaves a pending submission on the previous occurrence payable', async () => {
  const fixture = await createAssignedFixture('all', 1, { stars: 5 });
  const [userId] = fixture.userIds;
  const { submissionNumber } = await runAsUser(fixture, userId, 'completeTask');

  await runJobsAt(fixture, getTimeAt(0));
  await runAsAdmin(fixture, 'approveEnrollment', { userId, submissionNumber });

  expect(await getStarBalance(fixture, userId)).toBe(5);
});

it("lets unsubmitted work become missed at the next occurrence's deadline", async () => {
  const fixture = await createAssignedFixture('all', 1);

  await runJobsDaily(fixture, 1);

  expect(await listOccurrences(fixture)).toMatchObject([
    { missedUserIds: fixture.userIds },
    { missedUserIds: [] },
    { missedUserIds: [] },
  ]);
});

it('uses the occurrence that a cleared absence adds for the miss time', async () => {
  const fixture = await createAssignedFixture('all', 1);
  await setAbsence(fixture, null, 1, 5);
  await runJobsAt(fixture, getTimeAt(0));

  await clearAbsence(fixture, null);
  await runJobsAt(fixture, getTimeAt(1));

  expect(await getTask(fixture)).toMatchObject({ missedUserIds: fixture.userIds });
});

describe('upcoming dates', () => {
  it.each([
    [14, 'daily'],
    [3, 'monthly'],
  ])('lists %i for a %s series', async (expectedCount, frequency) => {
    const fixture = await createSeriesFixture({ recurrence: { ...DAILY_RECURRENCE, frequency } });

    expect((await getSeries(fixture)).upcomingDates).toHaveLength(expectedCount);
  });

  it('lists the turns after the newest occurrence', async () => {
    const fixture = await createAssignedFixture('rotation', 2);

    await runJobsAt(fixture, getTimeAt(0));

    expect((await getSeries(fixture)).upcomingDates.slice(0, 2)).toEqual([
      { deadline: getTimeAt(2), dueDay: getDayAt(2), userIds: [fixture.userIds[0]] },
      { deadline: getTimeAt(3), dueDay: getDayAt(3), userIds: [fixture.userIds[1]] },
    ]);
  });
});

describe("a change of the group's zone from UTC to Tokyo", () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createSeriesFixture();
    await runAsAdmin(fixture, 'editGroup', { timeZone: 'Asia/Tokyo' });
  });

  it('changes the due day of future tasks only', async () => {
    await runJobsAt(fixture, getTimeAt(0));

    expect(await listOccurrences(fixture)).toMatchObject([
      { dueDay: getDayAt(0), dueDayStartAt: getTimeAt(0, '00:00') },
      { dueDay: getDayAt(2), dueDayStartAt: getTimeAt(1, '15:00') },
    ]);
  });

  it('changes the due day of upcoming dates at once', async () => {
    expect((await getSeries(fixture)).upcomingDates[0]).toMatchObject({
      deadline: getTimeAt(1),
      dueDay: getDayAt(2),
    });
  });
});
