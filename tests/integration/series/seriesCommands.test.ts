import { deleteAllTasks, getTask, insertOpenTasks, listOpenTasks } from '../tasks/taskFixtures';
import {
  createAssignedFixture,
  createSeriesFixture,
  editOccurrence,
  getSeries,
  getTimeAt,
  listDeadlines,
  listEnrolleeIndexes,
  listOccurrences,
  runAsAdmin,
  runAsUser,
  runJobsAt,
  runJobsDaily,
} from './seriesFixtures';

afterEach(deleteAllTasks);

describe('skipOccurrence', () => {
  it('releases unsubmitted work and keeps submitted work', async () => {
    const fixture = await createAssignedFixture('all', 2);
    await runAsUser(fixture, fixture.userIds[0], 'completeTask');

    await runAsAdmin(fixture, 'skipOccurrence');

    expect(await getTask(fixture)).toMatchObject({
      status: 'closed',
      isSkipped: true,
      enrolledUserIds: [],
      submittedUserIds: [fixture.userIds[0]],
    });
  });

  it('uses no turn, also when it is repeated', async () => {
    const fixture = await createAssignedFixture('rotation', 3);

    await runAsAdmin(fixture, 'skipOccurrence');
    await runAsAdmin(fixture, 'skipOccurrence');
    await runJobsDaily(fixture, 1);

    expect(await listEnrolleeIndexes(fixture)).toEqual([[], [0], [1]]);
  });

  it('is undone by reopenTask', async () => {
    const fixture = await createAssignedFixture('rotation', 2);
    await runAsAdmin(fixture, 'skipOccurrence');

    await runAsAdmin(fixture, 'reopenTask');
    await runJobsAt(fixture, getTimeAt(0));

    expect(await listEnrolleeIndexes(fixture)).toEqual([[0], [1]]);
  });

  it('rejects a task that does not repeat', async () => {
    const fixture = await createSeriesFixture({ recurrence: null });

    await expect(runAsAdmin(fixture, 'skipOccurrence')).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });
});

describe('pauseSeries', () => {
  it('continues at resumeAt with the same turn', async () => {
    const fixture = await createAssignedFixture('rotation', 2);

    await runAsAdmin(fixture, 'pauseSeries', { resumeAt: getTimeAt(3, '00:00') });
    await runJobsDaily(fixture, 2);
    await runJobsAt(fixture, getTimeAt(3, '00:00'));

    expect(await listOccurrences(fixture)).toMatchObject([
      { isSkipped: true, enrolledUserIds: [] },
      { deadline: getTimeAt(3), enrolledUserIds: [fixture.userIds[0]] },
    ]);
  });

  it('leaves an occurrence that is due after resumeAt open', async () => {
    const fixture = await createSeriesFixture({ deadline: getTimeAt(5) });

    await runAsAdmin(fixture, 'pauseSeries', { resumeAt: getTimeAt(3) });

    expect(await getTask(fixture)).toMatchObject({ status: 'open' });
  });

  it('stays in effect without resumeAt, although the plan has room', async () => {
    const fixture = await createSeriesFixture();

    await runAsAdmin(fixture, 'pauseSeries', { resumeAt: null });
    await runJobsAt(fixture, getTimeAt(30));

    expect(await getSeries(fixture)).toMatchObject({ pauseReason: 'admin', upcomingDates: [] });
  });

  it('also skips an earlier occurrence that was moved into the pause', async () => {
    const fixture = await createSeriesFixture();
    await editOccurrence(fixture, { scope: 'occurrence', deadline: getTimeAt(0, '21:00') });
    await runJobsAt(fixture, getTimeAt(0));

    await runAsAdmin(fixture, 'pauseSeries', { resumeAt: null });

    expect(await listOpenTasks(fixture)).toEqual([]);
  });

  it('rejects a resumeAt that has passed', async () => {
    const fixture = await createSeriesFixture();

    await expect(
      runAsAdmin(fixture, 'pauseSeries', { resumeAt: fixture.now }),
    ).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });
});

describe('resumeSeries', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createAssignedFixture('all', 1);
    await runAsAdmin(fixture, 'pauseSeries', { resumeAt: null });
  });

  it('restores the skipped occurrence before its deadline', async () => {
    await runAsAdmin(fixture, 'resumeSeries');

    expect(await listOccurrences(fixture)).toMatchObject([
      { status: 'open', enrolledUserIds: fixture.userIds },
    ]);
  });

  it('does not restore an occurrence that an admin skipped', async () => {
    await runAsAdmin(fixture, 'skipOccurrence');

    await runAsAdmin(fixture, 'resumeSeries');

    expect(await listOpenTasks(fixture)).toEqual([]);
  });

  it('creates the next occurrence at once on a later day', async () => {
    fixture.now = getTimeAt(4, '09:00');

    await runAsAdmin(fixture, 'resumeSeries');

    expect(await listDeadlines(fixture)).toEqual([getTimeAt(0), getTimeAt(4)]);
  });

  it('fails at the open task limit and changes nothing', async () => {
    await insertOpenTasks(fixture, 10);

    await expect(runAsAdmin(fixture, 'resumeSeries')).rejects.toMatchObject({
      code: 'OPEN_TASK_LIMIT',
    });

    expect(await getSeries(fixture)).toMatchObject({ pauseReason: 'admin' });
  });

  it('rejects a series that has ended', async () => {
    await runAsAdmin(fixture, 'endSeries');

    await expect(runAsAdmin(fixture, 'resumeSeries')).rejects.toMatchObject({
      code: 'SERIES_ENDED',
    });
  });
});

it('ends a series just after its rollover, and skips the new occurrence', async () => {
  const fixture = await createSeriesFixture();
  await runJobsAt(fixture, getTimeAt(0));

  await runAsAdmin(fixture, 'endSeries');
  await runJobsAt(fixture, getTimeAt(1));

  expect(await listOccurrences(fixture)).toMatchObject([{ isSkipped: false }, { isSkipped: true }]);
});

it('ends a series when its newest occurrence is archived', async () => {
  const fixture = await createSeriesFixture();

  await runAsAdmin(fixture, 'archiveTask');

  expect(await getSeries(fixture)).toMatchObject({ status: 'ended', nextRunAt: null });
});
