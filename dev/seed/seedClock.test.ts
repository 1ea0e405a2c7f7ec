import { createSeedClock } from './seedClock';

function parseClockTime(clockTime) {
  return new Date(`2027-01-08T${clockTime}`).getTime();
}

describe('createSeedClock', () => {
  it.each([
    ['00:00', '18:00'],
    ['16:59', '18:00'],
    ['17:00', '19:00'],
    ['22:30', '23:59'],
  ])('at %s, puts the evening deadline at %s', (clockTime, expectedClockTime) => {
    const clock = createSeedClock(parseClockTime(clockTime));

    expect(clock.getEvening(0)).toBe(parseClockTime(expectedClockTime));
  });

  it.each([
    ['15:00', '14:00'],
    ['00:10', '00:05'],
  ])('at %s, puts an event of 60 minutes ago at %s', (clockTime, expectedClockTime) => {
    const clock = createSeedClock(parseClockTime(clockTime));

    expect(clock.getMinutesAgo(60)).toBe(parseClockTime(expectedClockTime));
  });

  it('keeps the local clock time across a daylight saving change', () => {
    const clock = createSeedClock(new Date('2027-03-29T09:00').getTime());

    expect(clock.getTime(-2, '17:30')).toBe(new Date('2027-03-27T17:30').getTime());
  });
});
