import { DAY_MS, DomainError } from '@tallystar/domain';

// A wall-clock time is a zone's local date and time, encoded as the epoch milliseconds of the same
// date and time in UTC. The conversions of rrule and dayjs depend on the process's own time zone.

export function assertTimeZone(timeZone: string, field: string): void {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
  } catch {
    throw new DomainError('INVALID_INPUT', `timeZone=${timeZone} is not an IANA time zone`, {
      field,
    });
  }
}

// Creating a formatter costs far more than using one, and each occurrence needs about 60 offsets.
const offsetFormatters = new Map<string, Intl.DateTimeFormat>();

function getOffsetFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    offsetFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  offsetFormatters.set(timeZone, formatter);
  return formatter;
}

function getUtcOffsetMs(instant: number, timeZone: string): number {
  const text = getOffsetFormatter(timeZone).format(instant);
  const offset = /GMT([+-]\d\d:\d\d)/.exec(text)?.[1] ?? 'Z';
  // Midnight at offset +01:00 is one hour before the epoch.
  return -Date.parse(`1970-01-01T00:00${offset}`);
}

export function convertToWallClock(instant: number, timeZone: string): number {
  return instant + getUtcOffsetMs(instant, timeZone);
}

/**
 * As in RFC 5545, a time that a daylight saving change skips or repeats takes the offset from
 * before the change: a skipped 02:30 becomes 03:30, and a repeated 02:30 is the first one.
 */
export function convertToInstant(wallClockTime: number, timeZone: string): number {
  const withEarlierOffset = wallClockTime - getUtcOffsetMs(wallClockTime - DAY_MS, timeZone);
  const withLaterOffset = wallClockTime - getUtcOffsetMs(wallClockTime + DAY_MS, timeZone);
  const exactInstant = [withEarlierOffset, withLaterOffset].find(
    instant => convertToWallClock(instant, timeZone) === wallClockTime,
  );
  return exactInstant ?? withEarlierOffset;
}
