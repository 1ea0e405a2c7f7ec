import type { DayRange } from '@tallystar/domain';
import dayjs from 'dayjs';
import { formatCalendarDate } from './formatDates';

/** A time that the device's formatters and pickers show as `day`, whatever the group's zone. */
export function getLocalNoon(day: string): number {
  return dayjs(day).hour(12).valueOf();
}

/** The inverse of `getLocalNoon`. */
export function getLocalDay(time: number): string {
  return dayjs(time).format('YYYY-MM-DD');
}

/** "20 Jan", with the year when it differs from the year of `today`. */
export function formatDay(day: string, today: string): string {
  return formatCalendarDate(getLocalNoon(day), getLocalNoon(today));
}

/** "4 Jan to 10 Jan", or "4 Jan" for a single day. */
export function formatDayRange({ firstDay, lastDay }: DayRange, today: string): string {
  return [...new Set([firstDay, lastDay])].map(day => formatDay(day, today)).join(' to ');
}

/** "January 2027". */
export function formatMonth(day: string): string {
  return new Date(getLocalNoon(day)).toLocaleDateString(undefined, {
    month: 'long',
    year: 'numeric',
  });
}

/** "M" for a Monday. */
export function formatWeekdayInitial(day: string): string {
  return new Date(getLocalNoon(day)).toLocaleDateString(undefined, { weekday: 'narrow' });
}
