import { MINUTE_MS } from '@tallystar/domain';
import dayjs from 'dayjs';

/** The first day with completed work. It is whole weeks ago, so it has today's weekday. */
export const FIRST_DAY_OFFSET = -21;
/** The day on which the groups are created. */
export const SETUP_DAY_OFFSET = FIRST_DAY_OFFSET - 1;

const MAX_MINUTES_AGO = 120;
const EARLIEST_EVENING_HOUR = 18;

/** Times relative to the moment of seeding, in the local time zone. */
export interface SeedClock {
  timeZone: string;
  /** `dayOffset` is negative for a past day. `clockTime` is such as "17:30". */
  getTime(dayOffset: number, clockTime: string): number;
  getEndOfDay(dayOffset: number): number;
  /** 18:00, or a later clock time if today's would be less than an hour away. */
  getEvening(dayOffset: number): number;
  /** For up to 120 minutes. Shortly after midnight the minutes shrink, so the result is today. */
  getMinutesAgo(minuteCount: number): number;
}

export function createSeedClock(now: number): SeedClock {
  function getTime(dayOffset: number, clockTime: string): number {
    const date = dayjs(now).add(dayOffset, 'day').format('YYYY-MM-DD');
    return dayjs(`${date} ${clockTime}`).valueOf();
  }

  const eveningHour = Math.max(EARLIEST_EVENING_HOUR, dayjs(now).hour() + 2);
  const eveningTime = eveningHour < 24 ? `${eveningHour}:00` : '23:59';
  const minuteMs = Math.min(MINUTE_MS, Math.floor((now - getTime(0, '00:00')) / MAX_MINUTES_AGO));

  return {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    getTime,
    getEndOfDay: dayOffset => dayjs(now).add(dayOffset, 'day').endOf('day').valueOf(),
    getEvening: dayOffset => getTime(dayOffset, eveningTime),
    getMinutesAgo: minuteCount => now - minuteCount * minuteMs,
  };
}
