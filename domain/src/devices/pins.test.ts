import { getRemainingPinDelayMs, isPinRequired } from './pins';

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
  expect(getRemainingPinDelayMs({ failureCount, delayStartTime: 0 }, 0)).toBe(
    expectedSeconds * 1000,
  );
});

it('subtracts the elapsed time from the delay', () => {
  expect(getRemainingPinDelayMs({ failureCount: 5, delayStartTime: 5000 }, 15_000)).toBe(20_000);
});
