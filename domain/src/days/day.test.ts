import { addDays, getDay, getDayBounds, getDayRange, getRangeBounds, listDays } from './day';

it.each([
  ['America/New_York', '2027-01-10'],
  ['Europe/Berlin', '2027-01-11'],
])('puts 23:30 UTC on 10 January, in %s, on %s', (timeZone, expectedDay) => {
  expect(getDay(Date.parse('2027-01-10T23:30Z'), timeZone)).toBe(expectedDay);
});

it.each([
  ['Europe/Berlin', '2027-03-28', '2027-03-27T23:00Z', '2027-03-28T22:00Z'],
  ['Europe/Berlin', '2027-10-31', '2027-10-30T22:00Z', '2027-10-31T23:00Z'],
  ['Asia/Kathmandu', '2027-01-10', '2027-01-09T18:15Z', '2027-01-10T18:15Z'],
  ['Pacific/Kiritimati', '2027-01-10', '2027-01-09T10:00Z', '2027-01-10T10:00Z'],
  ['Pacific/Pago_Pago', '2027-01-10', '2027-01-10T11:00Z', '2027-01-11T11:00Z'],
  // Summer time skips this day's midnight.
  ['America/Havana', '2027-03-14', '2027-03-14T05:00Z', '2027-03-15T04:00Z'],
])('in %s, bounds %s by %s and %s', (timeZone, day, start, end) => {
  expect(getDayBounds(day, timeZone)).toEqual({
    startAt: Date.parse(start),
    endAt: Date.parse(end),
  });
});

it('converts the bounds of a range back to its days', () => {
  const range = { firstDay: '2027-03-27', lastDay: '2027-03-29' };

  expect(getDayRange(getRangeBounds(range, 'Europe/Berlin'), 'Europe/Berlin')).toEqual(range);
});

it('subtracts days across a year boundary', () => {
  expect(addDays('2027-01-02', -3)).toBe('2026-12-30');
});

it('lists a leap day', () => {
  expect(listDays('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});
