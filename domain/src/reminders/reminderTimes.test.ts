import { buildTask } from '../../../tests/support/buildTask';
import { DAY_MS, HOUR_MS } from '../common';
import { findReminderError } from './reminderRules';
import { listReminderTimes, listReminderTriggers } from './reminderTimes';
import { isTargetObsolete } from './targetRules';

// jest.config.js sets the time zone to Europe/Berlin, which applies to each time without a `Z`.
const DEADLINE = Date.parse('2027-02-03T18:00');
const NOW = Date.parse('2027-02-01T09:00');

describe('listReminderTimes', () => {
  const INPUT = {
    targetType: 'taskDeadline',
    targetAt: DEADLINE,
    offsetMinutes: 60,
    repeat: 'none',
    endAt: null,
    now: NOW,
    limit: 3,
    quietHours: null,
  };

  it.each([
    ['taskDeadline', '2027-02-03T17:00'],
    ['rewardExpiry', '2027-02-03T17:00'],
    ['fulfillment', '2027-02-03T19:00'],
  ])('puts a 60-minute offset from a %s at 18:00 at %s', (targetType, expectedTime) => {
    expect(listReminderTimes({ ...INPUT, targetType })).toEqual([Date.parse(expectedTime)]);
  });

  it.each([
    [
      'keeps 17:00 when daylight saving time starts',
      ['2027-03-27T16:00Z', '2027-03-28T15:00Z', '2027-03-29T15:00Z'],
    ],
    [
      'keeps 17:00 when daylight saving time ends',
      ['2027-10-30T15:00Z', '2027-10-31T16:00Z', '2027-11-01T16:00Z'],
    ],
    [
      'returns to 02:30 after the day that skips it',
      ['2027-03-27T01:30Z', '2027-03-28T01:30Z', '2027-03-29T00:30Z'],
    ],
    [
      'starts at the second 02:30 of the day that repeats it',
      ['2027-10-31T01:30Z', '2027-11-01T01:30Z', '2027-11-02T01:30Z'],
    ],
  ])('%s', (_, isoTimes) => {
    const expectedTimes = isoTimes.map(Date.parse);
    const targetAt = expectedTimes[0] + HOUR_MS;

    expect(listReminderTimes({ ...INPUT, targetAt, repeat: 'daily' })).toEqual(expectedTimes);
  });

  it('skips the weekly times that were missed while the app was closed', () => {
    const times = listReminderTimes({
      ...INPUT,
      targetAt: Date.parse('2027-02-01T08:00'),
      offsetMinutes: 0,
      repeat: 'weekly',
      now: Date.parse('2027-02-17T12:00'),
      limit: 2,
    });

    expect(times).toEqual(['2027-02-22T08:00', '2027-03-01T08:00'].map(Date.parse));
  });

  it.each([
    ['2027-02-03T21:59', '2027-02-03T20:59'],
    ['2027-02-03T23:00', '2027-02-03T20:59'],
    ['2027-02-04T06:30', '2027-02-03T20:59'],
    ['2027-02-04T07:30', '2027-02-04T07:00'],
    ['2027-02-04T08:00', '2027-02-04T07:00'],
    ['2027-03-28T07:30', '2027-03-28T07:00'],
  ])('with quiet hours from 21:00 to 07:00, reminds of %s at %s', (deadline, expectedTime) => {
    const quietHours = { startMinute: 21 * 60, endMinute: 7 * 60 };

    expect(listReminderTimes({ ...INPUT, targetAt: Date.parse(deadline), quietHours })).toEqual([
      Date.parse(expectedTime),
    ]);
  });

  it('includes a repeat at endAt and none after it', () => {
    const input = { ...INPUT, offsetMinutes: 1440, repeat: 'daily', endAt: DEADLINE };

    expect(listReminderTimes(input)).toEqual([DEADLINE - DAY_MS, DEADLINE]);
  });

  it.each([
    ['the time equals now', { now: DEADLINE - HOUR_MS }],
    ['the time is after endAt', { endAt: DEADLINE - HOUR_MS - 1 }],
    ['the limit is 0', { limit: 0 }],
  ])('is empty when %s', (_, overrides) => {
    expect(listReminderTimes({ ...INPUT, ...overrides })).toEqual([]);
  });
});

const TIMING = { userId: 'user-1', targetType: 'taskDeadline', offsetMinutes: 60, repeat: 'daily' };

function buildState(document) {
  return { document, occurrences: [], absences: [] };
}

describe('listReminderTriggers', () => {
  const OPTIONS = { now: NOW, limit: 5, quietHours: null };

  it.each([
    ['continues past the deadline while enrolled', { enrolledUserIds: ['user-1'] }, 5],
    [
      'continues on a closed task while enrolled',
      { status: 'closed', enrolledUserIds: ['user-1'] },
      5,
    ],
    ['stops at the deadline when not enrolled', {}, 1],
    [
      'stops on a task that closed with other enrollees',
      { status: 'closed', enrolledUserIds: ['user-2'] },
      0,
    ],
    ['stops when the work will be missed', { enrolledUserIds: ['user-1'], isDueDayOnly: true }, 1],
    ['stops for an absent assignee', { absentUserIds: ['user-1'] }, 0],
    ['stops once submitted', { submittedUserIds: ['user-1'] }, 0],
    ['stops once approved', { approvedUserIds: ['user-1'] }, 0],
    ['stops once archived', { status: 'archived' }, 0],
    ['stops without a deadline', { deadline: null }, 0],
  ])('%s', (_, fields, expectedCount) => {
    const task = buildTask({ deadline: DEADLINE, ...fields });

    expect(listReminderTriggers(TIMING, buildState(task), OPTIONS)).toHaveLength(expectedCount);
  });

  it.each([
    ["stops at a reward's expiry", 'rewardExpiry', { state: 'active', expiresAt: DEADLINE }, 1],
    ['stops once a reward is funded', 'rewardExpiry', { state: 'funded', expiresAt: DEADLINE }, 0],
    [
      'continues while a redemption is pending',
      'fulfillment',
      { state: 'redeemed', redeemedAt: NOW },
      5,
    ],
    [
      'stops once a redemption is settled',
      'fulfillment',
      { state: 'fulfilled', redeemedAt: NOW },
      0,
    ],
  ])('%s', (_, targetType, target, expectedCount) => {
    const times = listReminderTriggers({ ...TIMING, targetType }, buildState(target), OPTIONS);

    expect(times).toHaveLength(expectedCount);
  });
});

describe('findReminderError', () => {
  it.each([
    ['none', 'REMINDER_IN_PAST'],
    ['daily', undefined],
  ])('gives a passed first time with repeat=%s the code %s', (repeat, expectedCode) => {
    const timing = { ...TIMING, offsetMinutes: 10_080, repeat };

    expect(
      findReminderError(timing, buildState(buildTask({ deadline: DEADLINE })), NOW)?.code,
    ).toBe(expectedCode);
  });

  it.each([
    [{ submittedUserIds: ['user-1'] }, 'NOT_ENROLLED'],
    [{ status: 'archived' }, 'TARGET_FINISHED'],
  ])('rejects a task with %j as %s', (fields, expectedCode) => {
    const task = buildTask({ deadline: DEADLINE, ...fields });

    expect(findReminderError(TIMING, buildState(task), NOW)?.code).toBe(expectedCode);
  });
});

describe('isTargetObsolete', () => {
  it.each([
    [false, 6, []],
    [true, 7, []],
    [false, 7, ['user-1']],
  ])(
    'is %s %i days after the deadline with enrollees %j',
    (isObsolete, dayCount, enrolledUserIds) => {
      const task = buildTask({ deadline: DEADLINE, status: 'closed', enrolledUserIds });

      expect(isTargetObsolete(task, 'user-1', DEADLINE + dayCount * DAY_MS)).toBe(isObsolete);
    },
  );
});
