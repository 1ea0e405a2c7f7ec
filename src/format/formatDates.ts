import { DAY_MS, DAYS_PER_WEEK, HOUR_MS, MINUTE_MS } from '@tallystar/domain';
import { formatCount } from './formatNumbers';

const FORMAT_OPTIONS = {
  clockTime: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'long' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  dayMonthAndYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const LABELS_BY_DAY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

// Constructing an Intl formatter is slow on Hermes, and lists format many dates.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatLocalTime(time: number, formatName: keyof typeof FORMAT_OPTIONS): string {
  // A formatter keeps the time zone of its construction, so the key includes the UTC offset.
  const cacheKey = `${formatName}:${new Date(time).getTimezoneOffset()}`;
  const formatter =
    formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(undefined, FORMAT_OPTIONS[formatName]);
  formatterCache.set(cacheKey, formatter);
  // No-break spaces keep "6:00 PM" and "Jan 20" on one line.
  return formatter.format(time).replace(/\s/g, '\u00a0');
}

/** Calendar days from `now` to `time`. Rounding absorbs the 23 and 25 hour days of DST changes. */
function getDayOffset(time: number, now: number): number {
  return Math.round(
    (new Date(time).setHours(0, 0, 0, 0) - new Date(now).setHours(0, 0, 0, 0)) / DAY_MS,
  );
}

/** "18:00" or "6:00 PM". */
export function formatClockTime(time: number): string {
  return formatLocalTime(time, 'clockTime');
}

/** "20 Jan", with the year when it differs from the year of `now`. */
export function formatCalendarDate(time: number, now: number): string {
  const isSameYear = new Date(time).getFullYear() === new Date(now).getFullYear();
  return formatLocalTime(time, isSameYear ? 'dayAndMonth' : 'dayMonthAndYear');
}

/** "Today", "Yesterday", "Tomorrow", the weekday within six days of `now`, or else the date. */
export function formatDayLabel(time: number, now: number): string {
  const dayOffset = getDayOffset(time, now);
  if (Math.abs(dayOffset) >= DAYS_PER_WEEK) return formatCalendarDate(time, now);
  return LABELS_BY_DAY_OFFSET.get(dayOffset) ?? formatLocalTime(time, 'weekday');
}

/** `formatDayLabel` for the middle of a sentence: "today", but "Monday". */
export function formatInlineDayLabel(time: number, now: number): string {
  return (
    LABELS_BY_DAY_OFFSET.get(getDayOffset(time, now))?.toLowerCase() ?? formatDayLabel(time, now)
  );
}

/** "Today, 18:00". */
export function formatDayAndTime(time: number, now: number): string {
  return `${formatDayLabel(time, now)}, ${formatClockTime(time)}`;
}

/** "today, 18:00". */
export function formatInlineDayAndTime(time: number, now: number): string {
  return `${formatInlineDayLabel(time, now)}, ${formatClockTime(time)}`;
}

/** Rounds down to the largest whole unit, so that a countdown never overstates the time left. */
function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs < DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return formatCount(Math.floor(durationMs / DAY_MS), 'day');
}

/** "just now", "12 min ago", "3 days ago", or the date after a week. */
export function formatTimeAgo(time: number, now: number): string {
  const elapsedMs = now - time;
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < DAY_MS) return `${formatDuration(elapsedMs)} ago`;
  // Calendar days agree with a date shown beside them. A 25 hour day can have an offset of 0.
  const dayCount = Math.max(1, -getDayOffset(time, now));
  return dayCount < DAYS_PER_WEEK
    ? `${formatCount(dayCount, 'day')} ago`
    : formatCalendarDate(time, now);
}

/** "45 min", "3 h" or "12 days" until `time`, which must not be before `now`. */
export function formatTimeRemaining(time: number, now: number): string {
  const remainingMs = time - now;
  return remainingMs < MINUTE_MS ? 'under 1 min' : formatDuration(remainingMs);
}
