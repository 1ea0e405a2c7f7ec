import { buildTask } from '../../../tests/support/buildTask';
import { TASK_PHOTO_SUBTASK_ID } from '../enrollments';
import { taskFieldsSchema } from './taskSchemas';

const DAILY = { frequency: 'daily', interval: 1, timeZone: 'Europe/Berlin' };

const buildSubtask = (id, title = 'Mop') => ({ id, title, photoRequired: false });
const buildSubtasks = length => Array.from({ length }, (_, index) => buildSubtask(`s${index}`));
const buildRecurrenceFields = changes => ({ deadline: 1, recurrence: { ...DAILY, ...changes } });

function listInvalidFields(fields) {
  const result = taskFieldsSchema.safeParse(buildTask(fields));
  return result.error?.issues.map(issue => issue.path.join('.')) ?? [];
}

it.each([
  ['a title of 80 characters', { title: 'a'.repeat(80) }],
  ['a description of 2,000 characters', { description: 'a'.repeat(2000) }],
  ['1,000 stars', { stars: 1000 }],
  ['50 enrollees', { maxEnrollees: 50 }],
  ['30 subtasks', { subtasks: buildSubtasks(30) }],
  ['a UUID as a subtask id', { subtasks: [buildSubtask('3b241101-e2bb-4255-8caf-4136c566a962')] }],
  ['a daily recurrence without weekdays', buildRecurrenceFields({})],
  [
    'a monthly recurrence with empty weekdays',
    buildRecurrenceFields({ frequency: 'monthly', weekdays: [] }),
  ],
])('accepts %s', (_, fields) => {
  expect(listInvalidFields(fields)).toEqual([]);
});

it.each([
  ['a blank title', { title: '  ' }, 'title'],
  ['a title of 81 characters', { title: 'a'.repeat(81) }, 'title'],
  ['a description of 2,001 characters', { description: 'a'.repeat(2001) }, 'description'],
  ['0 stars', { stars: 0 }, 'stars'],
  ['1.5 stars', { stars: 1.5 }, 'stars'],
  ['1,001 stars', { stars: 1001 }, 'stars'],
  ['51 enrollees', { maxEnrollees: 51 }, 'maxEnrollees'],
  ['31 subtasks', { subtasks: buildSubtasks(31) }, 'subtasks'],
  ['a blank subtask title', { subtasks: [buildSubtask('a', ' ')] }, 'subtasks.0.title'],
  ['a duplicate subtask id', { subtasks: [buildSubtask('a'), buildSubtask('a')] }, 'subtasks'],
  ['a subtask id of 41 characters', { subtasks: [buildSubtask('a'.repeat(41))] }, 'subtasks.0.id'],
  ['a subtask id with a slash', { subtasks: [buildSubtask('a/b')] }, 'subtasks.0.id'],
  ['the reserved subtask id', { subtasks: [buildSubtask(TASK_PHOTO_SUBTASK_ID)] }, 'subtasks.0.id'],
  ['a recurrence without a deadline', { deadline: null, recurrence: DAILY }, 'deadline'],
  ['an interval of 0', buildRecurrenceFields({ interval: 0 }), 'recurrence.interval'],
  [
    'a weekly recurrence without weekdays',
    buildRecurrenceFields({ frequency: 'weekly' }),
    'recurrence.weekdays',
  ],
  [
    'weekday 0',
    buildRecurrenceFields({ frequency: 'weekly', weekdays: [0] }),
    'recurrence.weekdays.0',
  ],
  [
    'a UTC offset as the time zone',
    buildRecurrenceFields({ timeZone: '+01:00' }),
    'recurrence.timeZone',
  ],
])('rejects %s', (_, fields, expectedField) => {
  expect(listInvalidFields(fields)).toEqual([expectedField]);
});
