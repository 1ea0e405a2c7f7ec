import { buildTask } from '../../../tests/support/buildTask';
import { getEnrolleeState, moveEnrollee } from '../tasks';
import { predictTask } from './predictTask';

it.each([
  ['enrollInTask', 'withdrawn', 'enrolled'],
  ['enrollInTask', 'submitted', 'submitted'],
  ['withdrawEnrollment', 'enrolled', null],
  ['submitEnrollment', 'missed', 'submitted'],
  ['submitEnrollment', 'withdrawn', null],
  ['completeTask', 'withdrawn', 'submitted'],
  ['completeTask', 'enrolled', 'submitted'],
  ['completeTask', 'approved', 'approved'],
  ['retractSubmission', 'submitted', 'enrolled'],
  ['retractSubmission', 'approved', 'approved'],
])('predicts that %s takes state %s to %s', (commandName, state, expectedState) => {
  const task = moveEnrollee(buildTask({ approvalRequired: false }), { userId: 'user', state });

  expect(getEnrolleeState(predictTask(task, 'user', commandName), 'user')).toBe(expectedState);
});

it('predicts that enrolling replaces the assignee who offered first', () => {
  const task = buildTask({
    assignment: { mode: 'all', userIds: ['first', 'second'] },
    enrolledUserIds: ['second', 'first'],
    offeredUserIds: ['first', 'second'],
  });

  expect(predictTask(task, 'user', 'enrollInTask')).toMatchObject({
    enrolledUserIds: ['second', 'user'],
    offeredUserIds: ['second'],
  });
});
