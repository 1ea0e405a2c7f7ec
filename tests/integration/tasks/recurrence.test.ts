import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tallystar/domain';
import { createTaskOccurrences } from '../../../functions/src/tasks/createTaskOccurrences';
import { database, getStarBalance, listDocuments } from '../support/testBackend';
import {
  createApprovedFixture,
  createSubmittedFixture,
  createTaskFixture,
  DAILY_RECURRENCE,
  deleteAllTasks,
  editTask,
  getTask,
  listOpenTasks,
  runAsCreator,
} from './taskFixtures';

const DEADLINE = Date.now() + DAY_MS;
const DAILY_FIELDS = { deadline: DEADLINE, recurrence: DAILY_RECURRENCE };
const MONTHLY_RECURRENCE = { ...DAILY_RECURRENCE, frequency: 'monthly' };
const JANUARY_31 = Date.parse('2027-01-31T18:00Z');
const FEBRUARY_28 = Date.parse('2027-02-28T18:00Z');
const MARCH_31 = Date.parse('2027-03-31T18:00Z');

afterEach(deleteAllTasks);

/** Runs the job, and returns the fixture of the occurrence that it created. */
async function advanceSeries(fixture, now) {
  await createTaskOccurrences(database, now);
  return { ...fixture, taskId: (await getTask(fixture)).nextOccurrenceId };
}

const listOccurrences = ({ groupId }) => listDocuments('tasks', { groupId });

it('rejects a time zone that does not exist', async () => {
  const recurrence = { ...DAILY_RECURRENCE, timeZone: 'Europe/Atlantis' };

  await expect(createTaskFixture({ deadline: DEADLINE, recurrence })).rejects.toMatchObject({
    code: 'INVALID_INPUT',
    details: { field: 'recurrence.timeZone' },
  });
});

describe('createTaskOccurrences', () => {
  it('creates nothing before the deadline', async () => {
    const fixture = await createTaskFixture(DAILY_FIELDS);

    await createTaskOccurrences(database, DEADLINE - 1);

    expect(await listOccurrences(fixture)).toHaveLength(1);
  });

  it('gives every occurrence the id of the first as its seriesId', async () => {
    const firstFixture = await createTaskFixture(DAILY_FIELDS);

    await advanceSeries(await advanceSeries(firstFixture, DEADLINE), DEADLINE + DAY_MS);

    const seriesIds = (await listOccurrences(firstFixture)).map(({ seriesId }) => seriesId);
    expect(seriesIds).toEqual(Array(3).fill(firstFixture.taskId));
  });

  it('copies a finished occurrence without its enrollees', async () => {
    const fields = { title: 'Dishes', emoji: '🍳', stars: 5 };
    const fixture = await createApprovedFixture({ ...DAILY_FIELDS, ...fields });

    const nextFixture = await advanceSeries(fixture, DEADLINE);

    expect(await getTask(nextFixture)).toMatchObject({
      ...fields,
      deadline: DEADLINE + DAY_MS,
      status: 'open',
      approvedUserIds: [],
      finishedAt: null,
    });
  });

  it('moves the recurrence to the newest occurrence', async () => {
    const fixture = await createTaskFixture(DAILY_FIELDS);

    const nextFixture = await advanceSeries(fixture, DEADLINE);

    expect(await getTask(fixture)).toMatchObject({ recurrence: null });
    expect(await getTask(nextFixture)).toMatchObject({ recurrence: DAILY_RECURRENCE });
  });

  it('creates one occurrence when it runs twice', async () => {
    const fixture = await createTaskFixture(DAILY_FIELDS);

    await createTaskOccurrences(database, DEADLINE);
    await createTaskOccurrences(database, DEADLINE + 15 * MINUTE_MS);

    expect(await listOccurrences(fixture)).toHaveLength(2);
  });

  it('creates one occurrence when it runs twice at once', async () => {
    const fixture = await createTaskFixture(DAILY_FIELDS);

    const summaries = await Promise.all([
      createTaskOccurrences(database, DEADLINE),
      createTaskOccurrences(database, DEADLINE),
    ]);

    expect(summaries).toMatchObject([{ failedCount: 0 }, { failedCount: 0 }]);
    expect(await listOccurrences(fixture)).toHaveLength(2);
  });

  it('creates one future occurrence when it runs 10 days late', async () => {
    const fixture = await createTaskFixture(DAILY_FIELDS);

    await createTaskOccurrences(database, DEADLINE + 10 * DAY_MS + HOUR_MS);

    expect(await listOccurrences(fixture)).toHaveLength(2);
    expect(await listOpenTasks(fixture)).toMatchObject([{ deadline: DEADLINE + 11 * DAY_MS }]);
  });

  it('gives 28 February, then 31 March, monthly from 31 January', async () => {
    const january = await createTaskFixture({
      deadline: JANUARY_31,
      recurrence: MONTHLY_RECURRENCE,
    });

    const february = await advanceSeries(january, JANUARY_31);
    const march = await advanceSeries(february, FEBRUARY_28);

    expect(await getTask(february)).toMatchObject({ deadline: FEBRUARY_28 });
    expect(await getTask(march)).toMatchObject({ deadline: MARCH_31 });
  });

  it('returns to 02:30 in Berlin after an occurrence in the skipped hour', async () => {
    const deadline = Date.parse('2027-03-27T02:30+01:00');
    const saturday = await createTaskFixture({
      deadline,
      recurrence: { ...DAILY_RECURRENCE, timeZone: 'Europe/Berlin' },
    });

    const sunday = await advanceSeries(saturday, deadline);
    const monday = await advanceSeries(sunday, Date.parse('2027-03-28T03:30+02:00'));

    expect(await getTask(monday)).toMatchObject({ deadline: Date.parse('2027-03-29T02:30+02:00') });
  });

  it('leaves a pending submission on the previous occurrence payable', async () => {
    const fixture = await createSubmittedFixture({ ...DAILY_FIELDS, stars: 5 });

    await createTaskOccurrences(database, DEADLINE);
    await runAsCreator(fixture, 'approveEnrollment', { now: DEADLINE + HOUR_MS });

    expect(await getStarBalance(fixture, fixture.userId)).toBe(5);
  });
});

describe('editing a series', () => {
  it('carries an edit that omits the recurrence into the next occurrence', async () => {
    const fixture = await createTaskFixture(DAILY_FIELDS);

    await editTask(fixture, { deadline: DEADLINE, stars: 7 });

    expect(await getTask(await advanceSeries(fixture, DEADLINE))).toMatchObject({ stars: 7 });
  });

  it('continues from a moved deadline', async () => {
    const fixture = await createTaskFixture(DAILY_FIELDS);
    const deadline = DEADLINE + HOUR_MS;

    await editTask(fixture, { deadline });

    expect(await getTask(await advanceSeries(fixture, deadline))).toMatchObject({
      deadline: deadline + DAY_MS,
    });
  });

  it('returns to the 31st after the occurrence of 28 February is renamed', async () => {
    const january = await createTaskFixture({
      deadline: JANUARY_31,
      recurrence: MONTHLY_RECURRENCE,
    });
    const february = await advanceSeries(january, JANUARY_31);

    await editTask(february, {
      title: 'Pay rent',
      deadline: FEBRUARY_28,
      recurrence: MONTHLY_RECURRENCE,
    });

    expect(await getTask(await advanceSeries(february, FEBRUARY_28))).toMatchObject({
      deadline: MARCH_31,
    });
  });

  it.each([
    [
      'Repeat is turned off',
      fixture => editTask(fixture, { deadline: DEADLINE, recurrence: null }),
    ],
    ['the newest occurrence is archived', fixture => runAsCreator(fixture, 'archiveTask')],
  ])('ends the series when %s', async (_, endSeries) => {
    const fixture = await createTaskFixture(DAILY_FIELDS);

    await endSeries(fixture);
    await createTaskOccurrences(database, DEADLINE);

    expect(await listOccurrences(fixture)).toHaveLength(1);
  });

  it('fails to remove the deadline while Repeat stays on', async () => {
    const fixture = await createTaskFixture(DAILY_FIELDS);

    await expect(editTask(fixture, { deadline: null })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
      details: { field: 'deadline' },
    });
  });

  it('rejects a recurrence on an occurrence that has a successor', async () => {
    const fixture = await createTaskFixture(DAILY_FIELDS);
    const nextFixture = await advanceSeries(fixture, DEADLINE);

    await expect(editTask(fixture, DAILY_FIELDS)).rejects.toMatchObject({
      code: 'OCCURRENCE_SUPERSEDED',
      details: { nextOccurrenceId: nextFixture.taskId },
    });
  });

  it('leaves the series unchanged when an earlier occurrence is edited', async () => {
    const fixture = await createTaskFixture({ ...DAILY_FIELDS, stars: 5 });
    await createTaskOccurrences(database, DEADLINE);

    await editTask(fixture, { deadline: DEADLINE, stars: 7 });
    await createTaskOccurrences(database, DEADLINE + DAY_MS);

    expect(await listOpenTasks(fixture)).toMatchObject([{ stars: 5 }]);
  });
});
