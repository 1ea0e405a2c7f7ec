import { buildTask } from '../../../tests/support/buildTask';
import { HOUR_MS } from '../common';
import { getTaskBadge } from './taskBadge';

const NOW = Date.parse('2027-01-08T15:00Z');

it.each([
  [null, 'an open task without a deadline', {}],
  [null, 'a task due in 25 hours', { deadline: NOW + 25 * HOUR_MS }],
  ['dueSoon', 'a task due in 24 hours', { deadline: NOW + 24 * HOUR_MS }],
  ['overdue', 'an open task at its deadline', { deadline: NOW }],
  ['full', 'a full task that is due soon', { deadline: NOW + HOUR_MS, enrolledUserIds: ['other'] }],
  ['enrolled', 'own work that is due soon', { deadline: NOW + HOUR_MS, enrolledUserIds: ['user'] }],
  [
    'overdue',
    'own work past its deadline',
    { deadline: NOW, status: 'closed', enrolledUserIds: ['user'] },
  ],
  [
    'submitted',
    'an own submission past its deadline',
    { deadline: NOW, submittedUserIds: ['user'] },
  ],
  ['approved', 'own approved work', { status: 'closed', approvedUserIds: ['user'] }],
  [
    'done',
    'a closed task that another member finished',
    { status: 'closed', approvedUserIds: ['other'] },
  ],
  [
    'inReview',
    'a closed task with a pending submission',
    { status: 'closed', submittedUserIds: ['other'] },
  ],
  ['missed', 'a closed task without an approval', { status: 'closed' }],
  ['archived', 'an archived task', { status: 'archived' }],
])('returns %s for %s', (expectedBadge, _, fields) => {
  expect(getTaskBadge(buildTask(fields), 'user', undefined, NOW)).toBe(expectedBadge);
});

it('returns sentBack for rejected work, also past its deadline', () => {
  const task = buildTask({ deadline: NOW, enrolledUserIds: ['user'] });

  expect(getTaskBadge(task, 'user', { rejectReason: 'blurry' }, NOW)).toBe('sentBack');
});

it('ignores the rejection of a withdrawn enrollment', () => {
  expect(getTaskBadge(buildTask(), 'user', { rejectReason: 'blurry' }, NOW)).toBeNull();
});
