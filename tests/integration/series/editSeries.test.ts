import { DAILY_RECURRENCE, deleteAllTasks, getTask } from '../tasks/taskFixtures';
import {
  approveWork,
  createAssignedFixture,
  createSeriesFixture,
  editOccurrence,
  getCurrentTask,
  getSeries,
  getTimeAt,
  listDeadlines,
  listEnrolleeIndexes,
  listOccurrences,
  runJobsAt,
} from './seriesFixtures';

afterEach(deleteAllTasks);

describe('an occurrence edit', () => {
  it('changes no later occurrence', async () => {
    const fixture = await createSeriesFixture({ stars: 5 });

    await editOccurrence(fixture, {
      scope: 'occurrence',
      stars: 7,
      deadline: getTimeAt(0, '21:00'),
    });
    await runJobsAt(fixture, getTimeAt(0));

    expect(await listOccurrences(fixture)).toMatchObject([
      { stars: 7, deadline: getTimeAt(0, '21:00'), status: 'open' },
      { stars: 5, deadline: getTimeAt(1) },
    ]);
  });

  it('moves no later date when the series is renamed afterwards', async () => {
    const fixture = await createSeriesFixture();
    await editOccurrence(fixture, { scope: 'occurrence', deadline: getTimeAt(0, '21:00') });

    await editOccurrence(fixture, { title: 'Dishes' });
    await runJobsAt(fixture, getTimeAt(0));

    expect(await getCurrentTask(fixture)).toMatchObject({
      title: 'Dishes',
      deadline: getTimeAt(1),
    });
  });

  it('changes no later turn', async () => {
    const fixture = await createAssignedFixture('rotation', 3);

    await editOccurrence(fixture, {
      scope: 'occurrence',
      assignment: { mode: 'all', userIds: [fixture.userIds[2]] },
    });
    await runJobsAt(fixture, getTimeAt(0));

    expect(await listEnrolleeIndexes(fixture)).toEqual([[2], [1]]);
  });
});

describe('a series edit', () => {
  it('moves this and later occurrences', async () => {
    const fixture = await createSeriesFixture();

    await editOccurrence(fixture, { deadline: getTimeAt(0, '21:00') });
    await runJobsAt(fixture, getTimeAt(0, '21:00'));

    expect(await listDeadlines(fixture)).toEqual([getTimeAt(0, '21:00'), getTimeAt(1, '21:00')]);
  });

  it("keeps today's date when the new time starts tomorrow", async () => {
    const fixture = await createSeriesFixture();

    await editOccurrence(fixture, { deadline: getTimeAt(1, '08:00') });
    await runJobsAt(fixture, getTimeAt(0));

    expect(await listDeadlines(fixture)).toEqual([getTimeAt(0), getTimeAt(1, '08:00')]);
  });

  it('neither changes nor repeats a fully approved occurrence', async () => {
    const fixture = await createAssignedFixture('all', 1, { stars: 5 });
    await approveWork(fixture, fixture.userIds[0]);

    await editOccurrence(fixture, { stars: 7, deadline: getTimeAt(0, '21:00') });
    await runJobsAt(fixture, getTimeAt(0));

    expect(await listOccurrences(fixture)).toMatchObject([
      { stars: 5, deadline: getTimeAt(0) },
      { stars: 7, deadline: getTimeAt(1, '21:00') },
    ]);
  });

  it('returns to the 31st after the occurrence of 28 February is renamed', async () => {
    const fixture = await createSeriesFixture({
      deadline: Date.parse('2100-01-31T18:00Z'),
      recurrence: { ...DAILY_RECURRENCE, frequency: 'monthly' },
    });
    await runJobsAt(fixture, Date.parse('2100-01-31T18:00Z'));

    await editOccurrence(fixture, { title: 'Pay rent' }, (await getCurrentTask(fixture)).id);
    await runJobsAt(fixture, Date.parse('2100-02-28T18:00Z'));

    expect(await getCurrentTask(fixture)).toMatchObject({ dueDay: '2100-03-31' });
  });

  it('fails to remove the deadline while Repeat stays on', async () => {
    const fixture = await createSeriesFixture();

    await expect(
      editOccurrence(fixture, { deadline: null, recurrence: undefined }),
    ).rejects.toMatchObject({ code: 'INVALID_INPUT', details: { field: 'deadline' } });
  });
});

describe('a series edit that is saved just after the rollover', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createSeriesFixture({ stars: 5 });
    await runJobsAt(fixture, getTimeAt(0));
  });

  it('moves the edited and the newest occurrence', async () => {
    await editOccurrence(fixture, { deadline: getTimeAt(0, '21:00') });

    expect(await listDeadlines(fixture)).toEqual([getTimeAt(0, '21:00'), getTimeAt(1, '21:00')]);
  });

  it("does not move the newest occurrence to the previous one's day", async () => {
    await editOccurrence(
      fixture,
      { deadline: getTimeAt(0, '21:00') },
      (await getCurrentTask(fixture)).id,
    );

    expect(await listDeadlines(fixture)).toEqual([getTimeAt(0), getTimeAt(1, '21:00')]);
  });

  it("keeps another admin's change to the newest occurrence", async () => {
    await editOccurrence(fixture, { stars: 7 }, (await getCurrentTask(fixture)).id);

    await editOccurrence(fixture, { title: 'Dishes' });

    expect(await getCurrentTask(fixture)).toMatchObject({ title: 'Dishes', stars: 7 });
    expect(await getSeries(fixture)).toMatchObject({ title: 'Dishes', stars: 7 });
  });

  it('ends the series when it turns Repeat off', async () => {
    await editOccurrence(fixture, { recurrence: null });
    await runJobsAt(fixture, getTimeAt(1));

    expect(await listOccurrences(fixture)).toMatchObject([
      { isSkipped: false },
      { isSkipped: true },
    ]);
  });
});

describe('turning Repeat off on the newest occurrence', () => {
  it('leaves an open task that is assigned to the holder of the turn', async () => {
    const fixture = await createAssignedFixture('rotation', 2);

    await editOccurrence(fixture, { recurrence: null, assignment: undefined });

    expect(await getTask(fixture)).toMatchObject({
      status: 'open',
      recurrence: null,
      assignment: { mode: 'all', userIds: [fixture.userIds[0]] },
    });
  });

  it('can be undone by turning it on', async () => {
    const fixture = await createSeriesFixture();
    await editOccurrence(fixture, { recurrence: null });

    await editOccurrence(fixture, { recurrence: DAILY_RECURRENCE });
    await runJobsAt(fixture, getTimeAt(0));

    expect(await listDeadlines(fixture)).toEqual([getTimeAt(0), getTimeAt(1)]);
  });
});
