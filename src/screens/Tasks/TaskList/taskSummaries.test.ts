import { buildTask } from '../../../../tests/support/buildTask';
import { summarizeParticipation } from './taskSummaries';

const getMember = () => ({ name: 'Leo', label: 'Leo', colorIndex: 1 });

it.each([
  ['Done by Leo', { approvedUserIds: ['user-2'] }],
  ['1 waiting for approval', { submittedUserIds: ['user-2'] }],
  ['1 of 2 spots taken', { enrolledUserIds: ['user-2'] }],
  ['No stars earned', {}],
])('says "%s" under Done for a closed task with %j', (expectedSummary, enrollees) => {
  const task = buildTask({ status: 'closed', maxEnrollees: 2, ...enrollees });

  expect(summarizeParticipation(task, 'done', null, getMember)).toBe(expectedSummary);
});
