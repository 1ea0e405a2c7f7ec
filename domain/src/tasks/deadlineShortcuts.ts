import dayjs from 'dayjs';
import { MINUTE_MS } from '../common';

export const DEFAULT_DEADLINE_HOUR = 18;
const TONIGHT_HOUR = 21;
const SUNDAY = 0;
const MIN_LEAD_TIME_MS = 30 * MINUTE_MS;

export interface DeadlineShortcut {
  name: 'tonight' | 'tomorrow' | 'weekend';
  deadline: number;
}

/** Tomorrow evening in the device's time zone. */
export function getDefaultDeadline(now: number): number {
  return dayjs(now).startOf('day').add(1, 'day').hour(DEFAULT_DEADLINE_HOUR).valueOf();
}

/**
 * Deadlines in the device's time zone. Each shortcut takes its first candidate that is at least
 * `MIN_LEAD_TIME_MS` after `now`, so `tonight` is absent shortly before midnight.
 */
export function listDeadlineShortcuts(now: number): DeadlineShortcut[] {
  const today = dayjs(now).startOf('day');
  const latestSunday = today.day(SUNDAY).hour(DEFAULT_DEADLINE_HOUR);
  const shortcuts = [
    { name: 'tonight', candidates: [today.hour(TONIGHT_HOUR), today.hour(23).minute(59)] },
    { name: 'tomorrow', candidates: [dayjs(getDefaultDeadline(now))] },
    { name: 'weekend', candidates: [latestSunday, latestSunday.add(1, 'week')] },
  ] as const;

  return shortcuts.flatMap(({ name, candidates }) => {
    const deadline = candidates.find(candidate => candidate.diff(now) >= MIN_LEAD_TIME_MS);
    return deadline ? [{ name, deadline: deadline.valueOf() }] : [];
  });
}
