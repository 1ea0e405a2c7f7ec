import { DAY_MS, RECURRENCE_FREQUENCIES } from '@tallystar/domain';
import fc from 'fast-check';
import { getNextDeadline, getSeriesDayEnd } from './deadlines';

const DEFAULT_RECURRENCE = { frequency: 'daily', interval: 1, weekdays: [], timeZone: 'UTC' };

/** The `count` deadlines that follow `seriesStart`, in UTC. */
function listDeadlines(recurrence, seriesStart, count) {
  const startAt = Date.parse(seriesStart);
  const deadlines = [startAt];
  while (deadlines.length <= count) {
    deadlines.push(
      getNextDeadline(
        { recurrence: { ...DEFAULT_RECURRENCE, ...recurrence }, startAt },
        deadlines.at(-1),
      ),
    );
  }
  return deadlines
    .slice(1)
    .map(deadline => new Date(deadline).toISOString().replace(':00.000', ''));
}

describe('frequencies', () => {
  it('repeats every third day', () => {
    expect(listDeadlines({ interval: 3 }, '2027-01-30T18:00Z', 2)).toEqual([
      '2027-02-02T18:00Z',
      '2027-02-05T18:00Z',
    ]);
  });

  it('repeats on Monday and Sunday of every second week', () => {
    const recurrence = { frequency: 'weekly', interval: 2, weekdays: [1, 7] };

    expect(listDeadlines(recurrence, '2027-02-01T18:00Z', 3)).toEqual([
      '2027-02-07T18:00Z',
      '2027-02-15T18:00Z',
      '2027-02-21T18:00Z',
    ]);
  });

  it('stays in every second week three years after the start', () => {
    const recurrence = { frequency: 'weekly', interval: 2, weekdays: [1, 7] };

    expect(listDeadlines(recurrence, '2027-02-03T18:00Z', 158).slice(-3)).toEqual([
      '2030-01-28T18:00Z',
      '2030-02-03T18:00Z',
      '2030-02-11T18:00Z',
    ]);
  });

  it('continues on Friday from a first deadline on Wednesday', () => {
    const recurrence = { frequency: 'weekly', weekdays: [5] };

    expect(listDeadlines(recurrence, '2027-02-03T18:00Z', 1)).toEqual(['2027-02-05T18:00Z']);
  });

  it("takes the weekday in the series' time zone", () => {
    const recurrence = { frequency: 'weekly', weekdays: [1], timeZone: 'Pacific/Auckland' };

    expect(listDeadlines(recurrence, '2027-02-01T08:00+13:00', 1)).toEqual(['2027-02-07T19:00Z']);
  });

  it('gives 28 February, then 31 March, monthly from 31 January', () => {
    expect(listDeadlines({ frequency: 'monthly' }, '2027-01-31T18:00Z', 2)).toEqual([
      '2027-02-28T18:00Z',
      '2027-03-31T18:00Z',
    ]);
  });

  it('gives 29 February, then 30 March, monthly from 30 January of a leap year', () => {
    expect(listDeadlines({ frequency: 'monthly' }, '2028-01-30T18:00Z', 2)).toEqual([
      '2028-02-29T18:00Z',
      '2028-03-30T18:00Z',
    ]);
  });
});

describe('daylight saving changes', () => {
  const recurrence = { timeZone: 'Europe/Berlin' };

  it('stays at 18:00 in Berlin when summer time starts', () => {
    expect(listDeadlines(recurrence, '2027-03-26T18:00+01:00', 2)).toEqual([
      '2027-03-27T17:00Z',
      '2027-03-28T16:00Z',
    ]);
  });

  it('stays at 18:00 in Berlin when summer time ends', () => {
    expect(listDeadlines(recurrence, '2027-10-29T18:00+02:00', 2)).toEqual([
      '2027-10-30T16:00Z',
      '2027-10-31T17:00Z',
    ]);
  });

  it('moves a skipped 02:30 to 03:30 for that day only', () => {
    expect(listDeadlines(recurrence, '2027-03-27T02:30+01:00', 2)).toEqual([
      '2027-03-28T01:30Z',
      '2027-03-29T00:30Z',
    ]);
  });

  it('uses a repeated 02:30 once', () => {
    expect(listDeadlines(recurrence, '2027-10-30T02:30+02:00', 2)).toEqual([
      '2027-10-31T00:30Z',
      '2027-11-01T01:30Z',
    ]);
  });

  it('stays at 18:00 in a zone with a negative half-hour offset', () => {
    expect(listDeadlines({ timeZone: 'America/St_Johns' }, '2027-03-13T18:00-03:30', 1)).toEqual([
      '2027-03-14T20:30Z',
    ]);
  });
});

it('returns the same future deadline at any time until that deadline', () => {
  const recurrenceArbitrary = fc.record({
    frequency: fc.constantFrom(...RECURRENCE_FREQUENCIES),
    interval: fc.integer({ min: 1, max: 99 }),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    timeZone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  });
  const startArbitrary = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });

  fc.assert(
    fc.property(
      recurrenceArbitrary,
      startArbitrary,
      fc.integer({ min: 0, max: 400 * DAY_MS }),
      (recurrence, startAt, elapsedMs) => {
        const now = startAt + elapsedMs;

        const deadline = getNextDeadline({ recurrence, startAt }, now);

        expect(deadline).toBeGreaterThan(now);
        expect(getNextDeadline({ recurrence, startAt }, deadline - 1)).toBe(deadline);
      },
    ),
    { seed: 20270108 },
  );
});

describe('getSeriesDayEnd', () => {
  it.each([
    ['skips', '2027-03-13T12:00Z', '2027-03-14T04:59:59.999Z'],
    ['repeats', '2027-11-06T12:00Z', '2027-11-07T03:59:59.999Z'],
  ])('ends the day before daylight saving time %s midnight', (_change, time, expectedEnd) => {
    const schedule = { recurrence: { ...DEFAULT_RECURRENCE, timeZone: 'America/Havana' } };

    expect(getSeriesDayEnd(schedule, Date.parse(time))).toBe(Date.parse(expectedEnd));
  });
});
