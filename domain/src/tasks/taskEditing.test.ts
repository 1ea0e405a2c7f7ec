import { buildTask } from '../../../tests/support/buildTask';
import {
  alignRecurrence,
  getDailySeriesStart,
  getDuplicateDeadline,
  getFirstSeriesDeadline,
  isDeadlineAllowed,
  isDueDayOnlyByDefault,
} from './taskEditing';

const FRIDAY_NOON = Date.parse('2027-01-08T12:00');
const DAILY = { frequency: 'daily', interval: 1, weekdays: [], timeZone: 'Europe/Berlin' };
const PAST_TIME = FRIDAY_NOON - 1;
const FUTURE_TIME = FRIDAY_NOON + 1;

const buildWeekly = (...weekdays) => ({ ...DAILY, frequency: 'weekly', weekdays });

describe('getFirstSeriesDeadline at noon on Friday, 8 January', () => {
  it.each([
    { recurrence: DAILY, expected: '2027-01-08T18:00' },
    { recurrence: buildWeekly(5), expected: '2027-01-08T18:00' },
    { recurrence: buildWeekly(2, 7), expected: '2027-01-10T18:00' },
  ])('is $expected for weekdays=$recurrence.weekdays', ({ recurrence, expected }) => {
    expect(getFirstSeriesDeadline(recurrence, null, FRIDAY_NOON)).toBe(Date.parse(expected));
  });

  it("starts tomorrow when today's time has passed", () => {
    const deadline = getFirstSeriesDeadline(DAILY, Date.parse('2027-01-08T08:00'), FRIDAY_NOON);

    expect(deadline).toBe(Date.parse('2027-01-09T08:00'));
  });

  it("counts weekdays in the recurrence's zone", () => {
    const saturdaysInTokyo = { ...buildWeekly(6), timeZone: 'Asia/Tokyo' };

    expect(getFirstSeriesDeadline(saturdaysInTokyo, null, FRIDAY_NOON)).toBe(
      Date.parse('2027-01-08T18:00'),
    );
  });
});

describe('getDailySeriesStart at noon on 8 January', () => {
  it.each([
    ['2027-01-08T18:00', '2027-01-08T08:00', '2027-01-09T08:00'],
    ['2027-01-09T08:00', '2027-01-09T20:00', '2027-01-08T20:00'],
    ['2027-01-08T18:00', '2027-01-09T18:00', '2027-01-09T18:00'],
    ['2027-01-11T18:00', '2027-01-11T20:00', '2027-01-11T20:00'],
  ])('resolves a change from %s to %s as %s', (previous, selected, expected) => {
    expect(getDailySeriesStart(Date.parse(previous), Date.parse(selected), FRIDAY_NOON)).toBe(
      Date.parse(expected),
    );
  });
});

describe('alignRecurrence', () => {
  it("moves a single weekday to the deadline's", () => {
    expect(alignRecurrence(buildWeekly(1), FRIDAY_NOON)).toEqual(buildWeekly(5));
  });

  it('keeps several weekdays', () => {
    expect(alignRecurrence(buildWeekly(1, 3), FRIDAY_NOON)).toEqual(buildWeekly(1, 3));
  });
});

it.each([
  [true, DAILY],
  [true, buildWeekly(1, 4)],
  [false, buildWeekly(1)],
  [false, null],
])('isDueDayOnlyByDefault is %s for %j', (expected, recurrence) => {
  expect(isDueDayOnlyByDefault(recurrence)).toBe(expected);
});

describe('getDuplicateDeadline', () => {
  it('keeps a future deadline', () => {
    expect(getDuplicateDeadline(buildTask({ deadline: FUTURE_TIME }), FRIDAY_NOON)).toBe(
      FUTURE_TIME,
    );
  });

  it('drops a passed deadline', () => {
    expect(getDuplicateDeadline(buildTask({ deadline: PAST_TIME }), FRIDAY_NOON)).toBeNull();
  });

  it('replaces the passed deadline of a repeating task', () => {
    const recurrence = { frequency: 'weekly', interval: 1, weekdays: [1], timeZone: 'UTC' };
    const task = buildTask({ deadline: PAST_TIME, recurrence });

    expect(getDuplicateDeadline(task, FRIDAY_NOON)).toBe(Date.parse('2027-01-11T11:59'));
  });
});

describe('isDeadlineAllowed', () => {
  it.each([
    ['a removed deadline', null, PAST_TIME, true],
    ['a new future deadline', FUTURE_TIME, null, true],
    ['a new passed deadline', PAST_TIME, null, false],
    ['an unchanged passed deadline', PAST_TIME, PAST_TIME, true],
  ])('judges %s', (_title, deadline, storedDeadline, expected) => {
    expect(isDeadlineAllowed(deadline, storedDeadline, FRIDAY_NOON)).toBe(expected);
  });
});
