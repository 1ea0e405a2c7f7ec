import { DAILY_RECURRENCE, deleteAllTasks } from '../tasks/taskFixtures';
import {
  createSeriesFixture,
  editOccurrence,
  getCurrentTask,
  getSeries,
  getTimeAt,
  listDeadlines,
  runJobsAt,
} from './seriesFixtures';

afterEach(deleteAllTasks);

async function listNextDeadlines(fixture) {
  return (await getSeries(fixture)).upcomingDates.slice(0, 2).map(({ deadline }) => deadline);
}

it('keeps days 1 and 2 of a daily series when the new time is chosen on day 3', async () => {
  const fixture = await createSeriesFixture();

  await editOccurrence(fixture, { deadline: getTimeAt(3, '08:00') });

  expect(await listNextDeadlines(fixture)).toEqual([getTimeAt(1, '08:00'), getTimeAt(2, '08:00')]);
});

it('returns to the 31st after the time is changed on 28 February', async () => {
  const fixture = await createSeriesFixture({
    deadline: Date.parse('2100-01-31T18:00+01:00'),
    recurrence: { frequency: 'monthly', interval: 1, timeZone: 'Europe/Berlin' },
  });
  await runJobsAt(fixture, Date.parse('2100-01-31T18:00+01:00'));
  const { id } = await getCurrentTask(fixture);

  await editOccurrence(fixture, { deadline: Date.parse('2100-02-28T09:00+01:00') }, id);

  expect(await listNextDeadlines(fixture)).toEqual([
    Date.parse('2100-03-31T09:00+02:00'),
    Date.parse('2100-04-30T09:00+02:00'),
  ]);
});

it("keeps the newest occurrence's recurrence when an earlier one is renamed", async () => {
  const fixture = await createSeriesFixture();
  await runJobsAt(fixture, getTimeAt(0));
  const { id } = await getCurrentTask(fixture);
  await editOccurrence(fixture, { recurrence: { ...DAILY_RECURRENCE, interval: 2 } }, id);

  await editOccurrence(fixture, { title: 'Dishes' });

  expect(await getCurrentTask(fixture)).toMatchObject({ recurrence: { interval: 2 } });
});

describe('a series edit from an occurrence that was moved from day 0 to day 3 at 21:00', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createSeriesFixture();
    await editOccurrence(fixture, { scope: 'occurrence', deadline: getTimeAt(3, '21:00') });
  });

  it('changes the time of that occurrence and of day 1', async () => {
    await editOccurrence(fixture, { deadline: getTimeAt(3, '20:00') });
    await runJobsAt(fixture, getTimeAt(0, '20:00'));

    expect(await listDeadlines(fixture)).toEqual([getTimeAt(3, '20:00'), getTimeAt(1, '20:00')]);
  });

  it('keeps day 2 when it changes the time after the rollover', async () => {
    await runJobsAt(fixture, getTimeAt(0));

    await editOccurrence(fixture, { deadline: getTimeAt(3, '20:00') });

    expect(await listNextDeadlines(fixture)).toEqual([
      getTimeAt(2, '20:00'),
      getTimeAt(3, '20:00'),
    ]);
  });

  it('keeps 18:00 when it changes the interval after the rollover', async () => {
    await runJobsAt(fixture, getTimeAt(0));

    await editOccurrence(fixture, { recurrence: { ...DAILY_RECURRENCE, interval: 2 } });

    expect(await listNextDeadlines(fixture)).toEqual([getTimeAt(2), getTimeAt(4)]);
  });
});
