import { DAY_MS, MINUTE_MS } from '../common';

// A day is a calendar date as 'YYYY-MM-DD', so days compare and sort as strings.

/** Every zone's UTC offset is a multiple of this. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

export interface DayRange {
  firstDay: string;
  /** Inclusive. */
  lastDay: string;
}

export interface TimeRange {
  startAt: number;
  /** Exclusive. */
  endAt: number;
}

// Creating a formatter costs far more than using one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    dateFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dateFormatters.set(timeZone, formatter);
  return formatter;
}

/** The day that contains `time` in `timeZone`. */
export function getDay(time: number, timeZone: string): string {
  const [month, dayOfMonth, year] = getDateFormatter(timeZone).format(time).split('/');
  return `${year}-${month}-${dayOfMonth}`;
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Counts both `firstDay` and `lastDay`. */
export function countDays(firstDay: string, lastDay: string): number {
  return Math.max(0, (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS + 1);
}

export function listDays(firstDay: string, lastDay: string): string[] {
  return Array.from({ length: countDays(firstDay, lastDay) }, (_, index) =>
    addDays(firstDay, index),
  );
}

export function includesDay({ firstDay, lastDay }: DayRange, day: string): boolean {
  return firstDay <= day && day <= lastDay;
}

/** A binary search, because Hermes can format a date in a zone but cannot report its offset. */
function getDayStart(day: string, timeZone: string): number {
  let earlierTime = Date.parse(day) - DAY_MS;
  let laterTime = Date.parse(day) + DAY_MS;
  while (laterTime - earlierTime > OFFSET_STEP_MS) {
    const middleTime = Math.round((earlierTime + laterTime) / 2 / OFFSET_STEP_MS) * OFFSET_STEP_MS;
    if (getDay(middleTime, timeZone) < day) {
      earlierTime = middleTime;
    } else {
      laterTime = middleTime;
    }
  }
  return laterTime;
}

export function getRangeBounds({ firstDay, lastDay }: DayRange, timeZone: string): TimeRange {
  return {
    startAt: getDayStart(firstDay, timeZone),
    endAt: getDayStart(addDays(lastDay, 1), timeZone),
  };
}

export function getDayBounds(day: string, timeZone: string): TimeRange {
  return getRangeBounds({ firstDay: day, lastDay: day }, timeZone);
}

/** The days that the time range touches. An empty range gives the day of `startAt`. */
export function getDayRange({ startAt, endAt }: TimeRange, timeZone: string): DayRange {
  return {
    firstDay: getDay(startAt, timeZone),
    lastDay: getDay(Math.max(startAt, endAt - 1), timeZone),
  };
}
