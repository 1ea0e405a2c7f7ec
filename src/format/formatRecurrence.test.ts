import { describeRecurrence } from './formatRecurrence';

it.each([
  ['daily', 1, [], 'every day'],
  ['daily', 3, [], 'every 3 days'],
  ['weekly', 1, [7], 'every Sunday'],
  ['weekly', 1, [4, 1], 'every Mon, Thu'],
  ['weekly', 1, [1, 2, 3, 4, 5], 'every weekday'],
  ['weekly', 1, [1, 2, 3, 4, 5, 6, 7], 'every day'],
  ['weekly', 2, [5], 'every 2 weeks on Friday'],
  ['monthly', 1, [], 'every month'],
])(
  'describes %s with interval %i and weekdays %j as "%s"',
  (frequency, interval, weekdays, expected) => {
    expect(describeRecurrence({ frequency, interval, weekdays })).toBe(expected);
  },
);
