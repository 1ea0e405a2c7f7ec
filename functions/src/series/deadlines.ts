import { addDays, DAY_MS, getDay, type Recurrence, type Schedule } from '@tallystar/domain';
import { RRule, type Options } from 'rrule';
import { convertToInstant, convertToWallClock } from '../days/timeZones';

const LAST_DAY_OF_MONTH = -1;

function getFrequencyOptions({ frequency, weekdays }: Recurrence, start: Date): Partial<Options> {
  switch (frequency) {
    case 'daily':
      return { freq: RRule.DAILY };
    case 'weekly':
      // rrule numbers weekdays from Monday = 0.
      return { freq: RRule.WEEKLY, byweekday: weekdays.map(weekday => weekday - 1) };
    case 'monthly':
      // The earlier of the two days, so that a series on the 31st does not skip short months.
      return {
        freq: RRule.MONTHLY,
        bymonthday: [start.getUTCDate(), LAST_DAY_OF_MONTH],
        bysetpos: 1,
      };
  }
}

/**
 * A start shortly before `date` that gives the same later dates as `start`, so that rrule need not
 * iterate over an old series' whole past. A monthly series has few past dates, and keeps `start`.
 */
function getRecentStart({ frequency, interval }: Recurrence, start: Date, date: Date): Date {
  const cycleMs = interval * 7 * DAY_MS;
  const remainderMs = (date.getTime() - start.getTime()) % cycleMs;
  return frequency === 'monthly' ? start : new Date(date.getTime() - remainderMs);
}

/** The deadlines of `schedule` after `time`, in order. `startAt` is one, whatever its weekday. */
export function* iterateDeadlines(
  { recurrence, startAt }: Schedule,
  time: number,
): Generator<number, never> {
  const { interval, timeZone } = recurrence;
  const start = new Date(convertToWallClock(startAt, timeZone));
  const options = { interval, ...getFrequencyOptions(recurrence, start) };
  if (startAt > time) {
    yield startAt;
  }

  // Around a daylight saving change, wall-clock order differs from the order of instants, so the
  // search starts a day early and compares instants.
  const searchStart = new Date(
    Math.max(start.getTime(), convertToWallClock(time, timeZone) - DAY_MS),
  );
  const recentStart = getRecentStart(recurrence, start, searchStart);
  let date = new RRule({ ...options, dtstart: recentStart }).after(searchStart);
  while (date) {
    const deadline = convertToInstant(date.getTime(), timeZone);
    if (deadline > time) {
      yield deadline;
    }
    // rrule iterates from `dtstart` on every call, so each step starts at the previous date.
    date = new RRule({ ...options, dtstart: date }).after(date);
  }
  throw new Error(`The schedule with startAt=${startAt} has no more dates after time=${time}`);
}

export function getNextDeadline(schedule: Schedule, time: number): number {
  return iterateDeadlines(schedule, time).next().value;
}

/** The last instant of the day of `time`. A series has at most one date a day in its own zone. */
export function getSeriesDayEnd({ recurrence: { timeZone } }: Schedule, time: number): number {
  const nextMidnight = Date.parse(addDays(getDay(time, timeZone), 1));
  return convertToInstant(nextMidnight, timeZone) - 1;
}
