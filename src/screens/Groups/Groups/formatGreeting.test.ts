import { formatGreeting } from './formatGreeting';

it.each([
  ['04:59', 'Good evening'],
  ['05:00', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['18:00', 'Good evening'],
])('at %s local time returns "%s"', (clockTime, expectedGreeting) => {
  expect(formatGreeting(Date.parse(`2027-01-08T${clockTime}`))).toBe(expectedGreeting);
});
