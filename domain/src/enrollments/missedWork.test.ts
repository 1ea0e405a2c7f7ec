import { buildTask } from '../../../tests/support/buildTask';
import { DAY_MS } from '../common';
import { getMissTime } from './missedWork';

const DEADLINE = Date.parse('2027-01-08T18:00+01:00');

it.each([
  ['at the end of its only day', { isDueDayOnly: true }, Date.parse('2027-01-09T00:00+01:00')],
  ['7 days after its deadline', {}, DEADLINE + 7 * DAY_MS],
  [
    'at a next deadline in 2 days',
    { nextOccurrenceAt: DEADLINE + 2 * DAY_MS },
    DEADLINE + 2 * DAY_MS,
  ],
  [
    'before a next deadline in 30 days',
    { nextOccurrenceAt: DEADLINE + 30 * DAY_MS },
    DEADLINE + 7 * DAY_MS,
  ],
  ['at a deadline that was moved past the next', { nextOccurrenceAt: DEADLINE - DAY_MS }, DEADLINE],
  ['never without a deadline', { deadline: null }, null],
])('misses work %s', (_, fields, expectedTime) => {
  expect(getMissTime(buildTask({ deadline: DEADLINE, ...fields }))).toBe(expectedTime);
});
