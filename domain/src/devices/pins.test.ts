import { DAY_MS } from '../common';
import { getRemainingPinDelayMs, isPinRequired } from './pins';

const NOW = Date.UTC(2027, 0, 8);

it.each([
  [false, 1, false],
  [false, 2, true],
  [true, 2, false],
])(
  'decides for isManaged=%s and %i accounts that isPinRequired=%s',
  (isManaged, accountCount, expected) => {
    expect(isPinRequired({ isManaged }, accountCount)).toBe(expected);
  },
);

it.each([
  [4, 0],
  [5, 30],
  [6, 60],
  [7, 120],
  [2000, 3600],
])('delays the try after %i wrong ones by %i s', (failureCount, expectedSeconds) => {
  expect(getRemainingPinDelayMs({ failureCount, lastFailedAt: NOW }, NOW)).toBe(
    expectedSeconds * 1000,
  );
});

it('subtracts the elapsed time from the delay', () => {
  expect(getRemainingPinDelayMs({ failureCount: 5, lastFailedAt: NOW }, NOW + 10_000)).toBe(20_000);
});

it('ends the delay of a failure that is dated a year ahead', () => {
  expect(getRemainingPinDelayMs({ failureCount: 5, lastFailedAt: NOW + 365 * DAY_MS }, NOW)).toBe(
    0,
  );
});
