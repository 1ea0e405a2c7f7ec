import dayjs from 'dayjs';

/** Minutes after midnight in the device's time zone. An end before the start is on the next day. */
export interface QuietHours {
  startMinute: number;
  endMinute: number;
}

export function getMinuteOfDay(time: number): number {
  return dayjs(time).hour() * 60 + dayjs(time).minute();
}

/** The time at `minuteOfDay` on the local day of `time`. */
export function setMinuteOfDay(time: number, minuteOfDay: number): number {
  return new Date(time).setHours(0, minuteOfDay, 0, 0);
}

/** The period of `quietHours` that contains `time`. `endAt` is exclusive. */
export function findQuietPeriod(
  quietHours: QuietHours | null,
  time: number,
): { startAt: number; endAt: number } | undefined {
  if (!quietHours) {
    return undefined;
  }
  const { startMinute, endMinute } = quietHours;
  const endDayOffset = endMinute < startMinute ? 1 : 0;
  return [dayjs(time).subtract(1, 'day'), dayjs(time)]
    .map(startDay => ({
      startAt: setMinuteOfDay(startDay.valueOf(), startMinute),
      endAt: setMinuteOfDay(startDay.add(endDayOffset, 'day').valueOf(), endMinute),
    }))
    .find(({ startAt, endAt }) => startAt <= time && time < endAt);
}
