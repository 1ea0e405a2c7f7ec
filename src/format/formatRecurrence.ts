import type { Recurrence, TaskSeries } from '@tallystar/domain';
import { formatInlineDayLabel } from './formatDates';

// Constructing an Intl formatter is slow on Hermes, and lists format many weekdays.
const WEEKDAY_FORMATS = {
  long: new Intl.DateTimeFormat(undefined, { weekday: 'long', timeZone: 'UTC' }),
  short: new Intl.DateTimeFormat(undefined, { weekday: 'short', timeZone: 'UTC' }),
};

const FREQUENCY_UNITS: Record<Recurrence['frequency'], string> = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
};

const WEEKDAY_SET_NAMES: Record<string, string> = {
  '1,2,3,4,5': 'weekday',
  '1,2,3,4,5,6,7': 'day',
};

/** "Monday" or "Mon" for `isoWeekday` 1. */
export function formatWeekday(isoWeekday: number, length: keyof typeof WEEKDAY_FORMATS): string {
  // 1 January 2024 was a Monday.
  return WEEKDAY_FORMATS[length].format(Date.UTC(2024, 0, isoWeekday));
}

/** For the middle of a sentence: "every day", "every Friday" or "every 2 weeks on Mon, Thu". */
export function describeRecurrence({
  frequency,
  interval,
  weekdays,
}: Omit<Recurrence, 'timeZone'>): string {
  const unit = FREQUENCY_UNITS[frequency];
  const period = interval === 1 ? unit : `${interval} ${unit}s`;
  if (frequency !== 'weekly') {
    return `every ${period}`;
  }

  const sortedWeekdays = [...weekdays].sort();
  const weekdayNames = sortedWeekdays
    .map(weekday => formatWeekday(weekday, weekdays.length === 1 ? 'long' : 'short'))
    .join(', ');
  return interval === 1
    ? `every ${WEEKDAY_SET_NAMES[sortedWeekdays.join()] ?? weekdayNames}`
    : `every ${period} on ${weekdayNames}`;
}

/** `describeRecurrence` for the start of a line: "Every day". */
export function formatRecurrenceLabel(recurrence: Omit<Recurrence, 'timeZone'>): string {
  return describeRecurrence(recurrence).replace('every', 'Every');
}

/** "Paused", "Paused until Monday" or "Paused until there is room". */
export function describeSeriesPause({ pauseReason, resumeAt }: TaskSeries, now: number): string {
  if (pauseReason === 'planLimit') {
    return 'Paused until there is room';
  }
  return resumeAt === null ? 'Paused' : `Paused until ${formatInlineDayLabel(resumeAt, now)}`;
}
