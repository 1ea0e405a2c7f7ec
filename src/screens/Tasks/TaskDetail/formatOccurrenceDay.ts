import dayjs from 'dayjs';
import { formatCalendarDate, formatDayLabel } from '../../../format';

/** A day before yesterday is a date, since beside future days a weekday alone is ambiguous. */
export function formatOccurrenceDay(deadline: number | null, now: number): string {
  if (deadline === null) {
    return 'No deadline';
  }
  return dayjs(deadline).add(1, 'day').isBefore(now, 'day')
    ? formatCalendarDate(deadline, now)
    : formatDayLabel(deadline, now);
}
