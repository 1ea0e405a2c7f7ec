import { buildAgendaSource, buildDueTask } from '../../../tests/support/buildAgendaSource';
import { buildGroup } from '../../../tests/support/buildGroup';
import { summarizeDay } from './daySummary';
import { listTodayItems } from './todayItems';

const SUBMITTED_TASK = buildDueTask('Homework', {
  enrolledUserIds: [],
  submittedUserIds: ['user-1'],
});
const ABSENT_GROUP = buildGroup({
  absences: [{ userId: null, firstDay: '2027-01-08', lastDay: '2027-01-10' }],
});

function getSummary(sourceFields) {
  const source = buildAgendaSource(sourceFields);
  return summarizeDay(listTodayItems(source), source);
}

it('counts submitted work as completed', () => {
  expect(getSummary({ tasks: [SUBMITTED_TASK, buildDueTask('Dishes')] })).toEqual({
    status: 'pending',
    completedCount: 1,
    totalCount: 2,
    nextTitle: 'Dishes',
  });
});

it('finishes the day although undated work remains', () => {
  const tasks = [SUBMITTED_TASK, buildDueTask('Garage', { deadline: null })];

  expect(getSummary({ tasks })).toMatchObject({ status: 'finished', totalCount: 1 });
});

it('reports an absence from every group', () => {
  expect(getSummary({ group: ABSENT_GROUP }).status).toBe('absent');
});

it('reports an empty day during an absence from one of two groups', () => {
  const groups = [ABSENT_GROUP, buildGroup({ id: 'group-2' })].flatMap(
    group => buildAgendaSource({ group }).groups,
  );

  expect(getSummary({ groups }).status).toBe('empty');
});
