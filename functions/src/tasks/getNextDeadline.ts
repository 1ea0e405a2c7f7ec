import { DAY_MS, type Recurrence } from '@tallystar/domain';
import { RRule, type Options } from 'rrule';
import { convertToInstant, convertToWallClock } from './timeZones';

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

/** The first deadline after `now` of the series that starts at `seriesStartAt`. */
export function getNextDeadline(
  recurrence: Recurrence,
  seriesStartAt: number,
  now: number,
): number {
  const { interval, timeZone } = recurrence;
  const start = new Date(convertToWallClock(seriesStartAt, timeZone));
  const rule = new RRule({ dtstart: start, interval, ...getFrequencyOptions(recurrence, start) });

  // Around a daylight saving change, wall-clock order differs from the order of instants, so the
  // search starts a day early and compares instants.
  const searchStart = new Date(convertToWallClock(now, timeZone) - DAY_MS);
  for (let date = rule.after(searchStart); date; date = rule.after(date)) {
    const deadline = convertToInstant(date.getTime(), timeZone);
    if (deadline > now) {
      return deadline;
    }
  }
  throw new Error(`The series with seriesStartAt=${seriesStartAt} has no date after now=${now}`);
}
