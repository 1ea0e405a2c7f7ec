import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tallystar/domain';
import {
  formatDayAndTime,
  formatDayLabel,
  formatInlineDayAndTime,
  formatTimeAgo,
  formatTimeRemaining,
} from './formatDates';

// A date-time string without an offset is local time, so the cases hold in every time zone.
const NOW = Date.parse('2027-01-08T15:04');

beforeAll(() => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale = 'en-GB', options) => new DateTimeFormat(locale, options));
});

describe('formatDayLabel', () => {
  it.each([
    ['2027-01-08T00:00', 'Today'],
    ['2027-01-08T23:59', 'Today'],
    ['2027-01-07T23:59', 'Yesterday'],
    ['2027-01-09T00:00', 'Tomorrow'],
    ['2027-01-04T12:00', 'Monday'],
    ['2027-01-14T12:00', 'Thursday'],
    ['2027-01-15T12:00', '15\u00a0Jan'],
    ['2027-01-01T12:00', '1\u00a0Jan'],
    ['2026-12-20T12:00', '20\u00a0Dec\u00a02026'],
  ])('formats %s as "%s" on Friday 2027-01-08', (localTime, expectedLabel) => {
    expect(formatDayLabel(Date.parse(localTime), NOW)).toBe(expectedLabel);
  });

  it('labels the next day Tomorrow throughout a year, including DST changes', () => {
    const labels = Array.from({ length: 365 }, (_, dayIndex) =>
      formatDayLabel(
        new Date(2027, 0, dayIndex + 2, 8).getTime(),
        new Date(2027, 0, dayIndex + 1, 20).getTime(),
      ),
    );

    expect(new Set(labels)).toEqual(new Set(['Tomorrow']));
  });
});

describe('day and time', () => {
  it('joins the day label and the clock time', () => {
    expect(formatDayAndTime(Date.parse('2027-01-08T18:00'), NOW)).toBe('Today, 18:00');
  });

  it('lower-cases a relative day in the inline form', () => {
    expect(formatInlineDayAndTime(Date.parse('2027-01-08T18:00'), NOW)).toBe('today, 18:00');
  });

  it('keeps a weekday capitalized in the inline form', () => {
    expect(formatInlineDayAndTime(Date.parse('2027-01-11T18:00'), NOW)).toBe('Monday, 18:00');
  });
});

describe('formatTimeAgo', () => {
  it.each([
    [MINUTE_MS - 1, 'just now'],
    [12 * MINUTE_MS, '12 min ago'],
    [HOUR_MS, '1 h ago'],
    [DAY_MS, '1 day ago'],
    [3 * DAY_MS - HOUR_MS, '3 days ago'],
    [6 * DAY_MS, '6 days ago'],
    [7 * DAY_MS, '1\u00a0Jan'],
  ])('formats %d elapsed ms as "%s"', (elapsedMs, expectedText) => {
    expect(formatTimeAgo(NOW - elapsedMs, NOW)).toBe(expectedText);
  });

  it('formats a server time ahead of the device clock as "just now"', () => {
    expect(formatTimeAgo(NOW + HOUR_MS, NOW)).toBe('just now');
  });
});

describe('formatTimeRemaining', () => {
  it.each([
    [MINUTE_MS - 1, 'under 1 min'],
    [HOUR_MS - 1, '59 min'],
    [3 * HOUR_MS, '3 h'],
    [DAY_MS - 1, '23 h'],
    [12 * DAY_MS, '12 days'],
  ])('formats %d remaining ms as "%s"', (remainingMs, expectedText) => {
    expect(formatTimeRemaining(NOW + remainingMs, NOW)).toBe(expectedText);
  });
});
