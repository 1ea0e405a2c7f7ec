import { MINUTE_MS } from '@tallystar/domain';
import dayjs from 'dayjs';

/** Times relative to the moment of seeding, in the local time zone. */
export interface SeedClock {
  /** `dayOffset` is negative for a past day. `clockTime` is such as "17:30". */
  getTime(dayOffset: number, clockTime: string): number;
  getEndOfDay(dayOffset: number): number;
  getMinutesAgo(minuteCount: number): number;
  /** A daytime deadline between 2 and 24 hours ahead. */
  dueSoonAt: number;
}

export function createSeedClock(now: number): SeedClock {
  function getTime(dayOffset: number, clockTime: string): number {
    const date = dayjs(now).add(dayOffset, 'day').format('YYYY-MM-DD');
    return dayjs(`${date} ${clockTime}`).valueOf();
  }

  return {
    getTime,
    getEndOfDay: dayOffset => dayjs(now).add(dayOffset, 'day').endOf('day').valueOf(),
    getMinutesAgo: minuteCount => now - minuteCount * MINUTE_MS,
    dueSoonAt: now < getTime(0, '16:00') ? getTime(0, '18:00') : getTime(1, '12:00'),
  };
}
