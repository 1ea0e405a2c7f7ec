import {
  buildAgendaSource,
  buildDueTask,
  buildRotationSeries,
  getJanuaryTime,
} from '../../../tests/support/buildAgendaSource';
import { buildEnrollment, buildEnrollmentEvent } from '../../../tests/support/buildEnrollment';
import { buildGroup } from '../../../tests/support/buildGroup';
import { listTodayItems } from './todayItems';

const YESTERDAY = getJanuaryTime(7);
const TOMORROW = getJanuaryTime(9);
const VACANT = { enrolledUserIds: [] };
const SUBMITTED = { ...VACANT, submittedUserIds: ['user-1'] };
const APPROVED = { ...VACANT, approvedUserIds: ['user-1'] };
const OFFERED = { enrolledUserIds: ['user-2'], offeredUserIds: ['user-2'] };

function buildRejectedEnrollment(taskId) {
  return buildEnrollment({
    taskId,
    rejectReason: 'Still dirty',
    history: [buildEnrollmentEvent('rejected', { at: getJanuaryTime(8, 9) })],
  });
}

function getSection(taskFields, sourceFields = {}) {
  const source = buildAgendaSource({
    tasks: [buildDueTask('Dishes', taskFields)],
    ...sourceFields,
  });
  return listTodayItems(source)[0]?.section ?? null;
}

it.each([
  ['work that is due today', {}, 'due'],
  ['overdue work', { deadline: YESTERDAY, status: 'closed' }, 'due'],
  ["today's submitted work", SUBMITTED, 'due'],
  ["today's approved work", APPROVED, 'due'],
  ['undated work', { deadline: null }, 'undated'],
  ['submitted undated work', { ...SUBMITTED, deadline: null }, 'undated'],
  ['a task with remaining capacity', { ...VACANT, deadline: TOMORROW }, 'available'],
  ["tomorrow's offered turn", { ...OFFERED, deadline: TOMORROW, isDueDayOnly: true }, 'available'],
])('lists %s', (_description, taskFields, expectedSection) => {
  expect(getSection(taskFields)).toBe(expectedSection);
});

it.each([
  ['work that is due tomorrow', { deadline: TOMORROW }],
  ["yesterday's submitted work", { ...SUBMITTED, deadline: YESTERDAY }],
  ['approved undated work', { ...APPROVED, deadline: null }],
  ['missed work', { ...VACANT, missedUserIds: ['user-1'] }],
  ['work past its miss time', { deadline: YESTERDAY, isDueDayOnly: true }],
  ['a full task', { enrolledUserIds: ['user-2'] }],
  [
    'a vacant task that cannot be submitted yet',
    { ...VACANT, deadline: TOMORROW, isDueDayOnly: true },
  ],
])('omits %s', (_description, taskFields) => {
  expect(getSection(taskFields)).toBeNull();
});

it.each([
  ['is due tomorrow', { deadline: TOMORROW }],
  ['is past the miss time of its task', { deadline: YESTERDAY, isDueDayOnly: true }],
])('lists rejected work that %s', (_description, taskFields) => {
  expect(getSection(taskFields, { enrollments: [buildRejectedEnrollment('Dishes')] })).toBe('due');
});

it('lists no available task for an absent member', () => {
  const absences = [{ userId: 'user-1', firstDay: '2027-01-08', lastDay: '2027-01-08' }];

  expect(getSection(VACANT, { group: buildGroup({ absences }) })).toBeNull();
});

it('orders rejected, unfinished, submitted and approved work, each by deadline', () => {
  const source = buildAgendaSource({
    tasks: [
      buildDueTask('available', VACANT),
      buildDueTask('undated', { deadline: null }),
      buildDueTask('approved', APPROVED),
      buildDueTask('submitted', SUBMITTED),
      buildDueTask('due'),
      buildDueTask('overdue', { deadline: YESTERDAY }),
      buildDueTask('rejected', { deadline: TOMORROW }),
    ],
    enrollments: [buildRejectedEnrollment('rejected')],
  });

  expect(listTodayItems(source).map(({ id }) => id)).toEqual([
    'rejected',
    'overdue',
    'due',
    'submitted',
    'approved',
    'undated',
    'available',
  ]);
});

describe('a planned occurrence of today', () => {
  it("is listed on the user's turn", () => {
    const seriesList = [buildRotationSeries({ 8: 'user-1', 10: 'user-1' })];

    expect(listTodayItems(buildAgendaSource({ seriesList }))).toMatchObject([
      { section: 'due', occurrence: { dueDay: '2027-01-08' } },
    ]);
  });

  it("is omitted on another member's turn", () => {
    const seriesList = [buildRotationSeries({ 8: 'user-2' })];

    expect(listTodayItems(buildAgendaSource({ seriesList }))).toEqual([]);
  });

  it('is replaced by its task', () => {
    const source = buildAgendaSource({
      seriesList: [buildRotationSeries({ 8: 'user-1' })],
      tasks: [buildDueTask('Bins', { seriesId: 'series-1' })],
    });

    expect(listTodayItems(source)).toMatchObject([{ type: 'task' }]);
  });
});

it('orders tasks with the same deadline by title', () => {
  const tasks = [buildDueTask('Toys', { id: 'task-1' }), buildDueTask('Bed', { id: 'task-2' })];

  const items = listTodayItems(buildAgendaSource({ tasks }));

  expect(items.map(({ id }) => id)).toEqual(['task-2', 'task-1']);
});
