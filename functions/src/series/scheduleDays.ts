import { DAY_MS, getDay, getDayBounds, type Schedule } from '@tallystar/domain';
import { convertToInstant, convertToWallClock } from '../days/timeZones';
import { getNextDeadline } from './deadlines';

// Days and clock times are those of the schedule's own zone, which may differ from the group's.

/** The day of `dayTime` at the clock time of `clockTime`. */
export function setClockTime({ recurrence }: Schedule, dayTime: number, clockTime: number): number {
  const { timeZone } = recurrence;
  const timeOfDayMs = convertToWallClock(clockTime, timeZone) % DAY_MS;
  return convertToInstant(Date.parse(getDay(dayTime, timeZone)) + timeOfDayMs, timeZone);
}

export function isSameDayInZone(
  schedule: Schedule,
  firstTime: number,
  secondTime: number,
): boolean {
  const { timeZone } = schedule.recurrence;
  return getDay(firstTime, timeZone) === getDay(secondTime, timeZone);
}

/** Whether `time` is on the day of one of the dates of `schedule` that follow `scheduledAt`. */
export function isOnLaterDate(schedule: Schedule, scheduledAt: number, time: number): boolean {
  const { timeZone } = schedule.recurrence;
  const { startAt, endAt } = getDayBounds(getDay(time, timeZone), timeZone);
  return startAt > scheduledAt && getNextDeadline(schedule, startAt - 1) < endAt;
}
