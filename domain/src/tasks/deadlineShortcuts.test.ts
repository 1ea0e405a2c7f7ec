import dayjs from 'dayjs';
import fc from 'fast-check';
import { listDeadlineShortcuts } from './deadlineShortcuts';

function formatShortcuts(localTime) {
  return Object.fromEntries(
    listDeadlineShortcuts(dayjs(localTime).valueOf()).map(({ name, deadline }) => [
      name,
      dayjs(deadline).format('ddd MM-DD HH:mm'),
    ]),
  );
}

it('offers tonight, tomorrow and Sunday in local time', () => {
  expect(formatShortcuts('2027-01-06 15:04')).toEqual({
    tonight: 'Wed 01-06 21:00',
    tomorrow: 'Thu 01-07 18:00',
    weekend: 'Sun 01-10 18:00',
  });
});

it('moves tonight to 23:59 late in the evening', () => {
  expect(formatShortcuts('2027-01-06 20:45').tonight).toBe('Wed 01-06 23:59');
});

it('omits tonight shortly before midnight', () => {
  expect(Object.keys(formatShortcuts('2027-01-06 23:45'))).toEqual(['tomorrow', 'weekend']);
});

it('keeps the current weekend on Sunday morning', () => {
  expect(formatShortcuts('2027-01-10 09:00').weekend).toBe('Sun 01-10 18:00');
});

it('takes the next weekend on Sunday evening', () => {
  expect(formatShortcuts('2027-01-10 19:00').weekend).toBe('Sun 01-17 18:00');
});

it('never offers a deadline in the past', () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2029, 0) }), now => {
      const deadlines = listDeadlineShortcuts(now).map(shortcut => shortcut.deadline);

      expect(Math.min(...deadlines)).toBeGreaterThan(now);
    }),
    { seed: 20270108, numRuns: 500 },
  );
});
