import { buildSeries } from '../../../tests/support/buildSeries';
import { buildTask } from '../../../tests/support/buildTask';
import { listSeriesCalendarDates } from './calendarRules';
import { findReminderError, listDefaultReminderTargets } from './reminderRules';
import { listPendingDates } from './targetDates';

const NOW = Date.parse('2027-02-01T09:00');
const ASSIGNMENT = { mode: 'rotation', userIds: ['maya', 'leo'] };
const SERIES_TARGET = { groupId: 'group', targetType: 'taskSeries', targetId: 'series' };

function buildDate(dayOfMonth, userId) {
  const dueDay = `2027-02-0${dayOfMonth}`;
  return { deadline: Date.parse(`${dueDay}T18:00`), dueDay, userIds: [userId] };
}

/** Maya has the occurrence of 1 February and the date on the 3rd, and Leo has the 2nd. */
function buildState({ series, task, absences = [] } = {}) {
  const upcomingDates = [buildDate(2, 'leo'), buildDate(3, 'maya')];
  const document = buildSeries({ id: 'series', assignment: ASSIGNMENT, upcomingDates, ...series });
  const occurrence = buildTask({
    seriesId: document.id,
    recurrence: document.recurrence,
    assignment: document.assignment,
    deadline: Date.parse('2027-02-01T18:00'),
    enrolledUserIds: ['maya'],
    ...task,
  });
  return { document, occurrences: [occurrence], absences };
}

function listDaysOfMonth(dates) {
  return dates.map(({ targetAt }) => new Date(targetAt).getDate());
}

describe('listPendingDates', () => {
  const UNASSIGNED = { assignment: null };

  it.each([
    ["has only the user's turns", {}, [1, 3]],
    ['omits submitted work', { task: { enrolledUserIds: [], submittedUserIds: ['maya'] } }, [3]],
    ['omits missed work', { task: { enrolledUserIds: [], missedUserIds: ['maya'] } }, [3]],
    [
      'omits a skipped occurrence',
      { task: { enrolledUserIds: [], status: 'closed', isSkipped: true } },
      [3],
    ],
    ['omits a turn that another member took', { task: { enrolledUserIds: ['leo'] } }, [3]],
    [
      'has every date of an unassigned series',
      { series: UNASSIGNED, task: { enrolledUserIds: [] } },
      [1, 2, 3],
    ],
    [
      'omits an unassigned occurrence without capacity',
      { series: UNASSIGNED, task: { enrolledUserIds: ['leo'] } },
      [2, 3],
    ],
    [
      'omits the days of an absence',
      {
        series: UNASSIGNED,
        absences: [{ userId: 'maya', firstDay: '2027-02-01', lastDay: '2027-02-02' }],
      },
      [3],
    ],
  ])('%s', (_, overrides, expectedDays) => {
    expect(listDaysOfMonth(listPendingDates(buildState(overrides), 'maya', NOW))).toEqual(
      expectedDays,
    );
  });
});

it("lists everyone's dates in the calendar of a member who is no assignee", () => {
  expect(listDaysOfMonth(listSeriesCalendarDates(buildState(), 'sam', false, NOW))).toEqual([
    1, 2, 3,
  ]);
});

describe('findReminderError', () => {
  it.each([
    ['an assignee without a listed date', { userId: 'leo' }, undefined],
    ['a member who is no assignee', { userId: 'sam' }, 'NOT_ENROLLED'],
    ['an offset beyond the listed dates', { offsetMinutes: 15 * 24 * 60 }, 'REMINDER_IN_PAST'],
  ])('for %s', (_, overrides, expectedCode) => {
    const timing = {
      ...SERIES_TARGET,
      userId: 'maya',
      offsetMinutes: 60,
      repeat: 'none',
      ...overrides,
    };
    const state = buildState({ series: { upcomingDates: [] } });

    expect(findReminderError(timing, state, NOW)?.code).toBe(expectedCode);
  });
});

describe('listDefaultReminderTargets', () => {
  it.each([
    ['covers an assigned series once', 'maya', [], [SERIES_TARGET]],
    ["omits a series that has the user's own reminder", 'maya', [SERIES_TARGET], []],
    [
      'covers a turn taken over from an assignee',
      'sam',
      [],
      [{ groupId: 'group', targetType: 'taskDeadline', targetId: 'task' }],
    ],
  ])('%s', (_, userId, ownReminders, expectedTargets) => {
    const { document, occurrences } = buildState({ task: { enrolledUserIds: [userId] } });

    expect(listDefaultReminderTargets(userId, ownReminders, [document], occurrences)).toEqual(
      expectedTargets,
    );
  });

  it('omits work that the user enrolled in', () => {
    const { document, occurrences } = buildState({ series: { assignment: null } });

    expect(listDefaultReminderTargets('maya', [], [document], occurrences)).toEqual([]);
  });
});
