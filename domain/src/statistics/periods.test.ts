import {
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  listPeriodMonths,
  listPeriodWeeks,
} from './periods';

it.each([
  ['week', '2027-01-11', '2027-01-11', '2027-01-17'],
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['month', '2027-12-31', '2027-12-01', '2027-12-31'],
  ['month', '2028-02-01', '2028-02-01', '2028-02-29'],
])('bounds the %s of %s by %s and %s', (type, day, firstDay, lastDay) => {
  expect(getPeriod(type, day)).toEqual({ type, firstDay, lastDay });
});

it('steps back from March to February', () => {
  expect(getPreviousPeriod(getPeriod('month', '2027-03-31')).firstDay).toBe('2027-02-01');
});

it('steps forward to the week of the next Monday', () => {
  expect(getNextPeriod(getPeriod('week', '2027-03-28')).firstDay).toBe('2027-03-29');
});

it('lists both months of a week that spans two', () => {
  expect(listPeriodMonths(getPeriod('week', '2027-01-01'))).toEqual(['2026-12', '2027-01']);
});

it("cuts a month's first and last week to the month", () => {
  expect(listPeriodWeeks(getPeriod('month', '2027-04-01'))).toEqual([
    { firstDay: '2027-04-01', lastDay: '2027-04-04' },
    { firstDay: '2027-04-05', lastDay: '2027-04-11' },
    { firstDay: '2027-04-12', lastDay: '2027-04-18' },
    { firstDay: '2027-04-19', lastDay: '2027-04-25' },
    { firstDay: '2027-04-26', lastDay: '2027-04-30' },
  ]);
});
