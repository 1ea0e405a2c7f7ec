import { DAY_MS, HOUR_MS } from '@tallystar/domain';
import { createSeedClock } from './seedClock';

describe('createSeedClock', () => {
  it.each(['00:00', '15:59', '16:00', '23:59'])(
    'puts dueSoonAt between 2 and 24 hours after %s',
    clockTime => {
      const now = new Date(`2027-01-08T${clockTime}`).getTime();

      const remainingMs = createSeedClock(now).dueSoonAt - now;

      expect(remainingMs).toBeGreaterThan(2 * HOUR_MS);
      expect(remainingMs).toBeLessThan(DAY_MS);
    },
  );

  it('keeps the local clock time across a daylight saving change', () => {
    const clock = createSeedClock(new Date('2027-03-29T09:00').getTime());

    expect(clock.getTime(-2, '17:30')).toBe(new Date('2027-03-27T17:30').getTime());
  });
});
