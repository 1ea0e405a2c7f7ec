import { buildTask } from '../../../tests/support/buildTask';
import { getDuplicateDeadline, getFirstSeriesDeadline, isDeadlineAllowed } from './taskEditing';

const FRIDAY_NOON = Date.parse('2027-01-08T12:00');
const PAST_TIME = FRIDAY_NOON - 1;
const FUTURE_TIME = FRIDAY_NOON + 1;

describe('getFirstSeriesDeadline on Friday, 8 January', () => {
  it.each([
    { frequency: 'daily', weekdays: [], expected: '2027-01-09T18:00' },
    { frequency: 'weekly', weekdays: [6], expected: '2027-01-09T18:00' },
    { frequency: 'weekly', weekdays: [2, 7], expected: '2027-01-10T18:00' },
    { frequency: 'weekly', weekdays: [5], expected: '2027-01-15T18:00' },
  ])('is $expected for $frequency on $weekdays', ({ expected, ...recurrence }) => {
    expect(getFirstSeriesDeadline(recurrence, FRIDAY_NOON)).toBe(Date.parse(expected));
  });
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

    expect(getDuplicateDeadline(task, FRIDAY_NOON)).toBe(Date.parse('2027-01-11T18:00'));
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
