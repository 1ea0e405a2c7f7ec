import { getEnrolleeState, moveEnrollee, type Task } from '../tasks';
import { isUnsubmittedState } from './enrollment';
import { findReplacedUserId } from './enrollmentRules';

export type EnrollmentCommandName =
  'enrollInTask' | 'withdrawEnrollment' | 'submitEnrollment' | 'completeTask' | 'retractSubmission';

function addEnrollee(task: Task, userId: string, state: 'enrolled' | 'submitted'): Task {
  const replacedUserId = findReplacedUserId(task);
  const changedTask = moveEnrollee(task, { userId, state });
  return replacedUserId
    ? moveEnrollee(changedTask, { userId: replacedUserId, state: 'withdrawn' })
    : changedTask;
}

/**
 * `task` as it will be once the server accepts `commandName` from `userId`. It is unchanged when it
 * already shows the result. An approval is never predicted: stars show only once they are paid.
 */
export function predictTask(task: Task, userId: string, commandName: EnrollmentCommandName): Task {
  const state = getEnrolleeState(task, userId);
  switch (commandName) {
    case 'enrollInTask':
      return state === null ? addEnrollee(task, userId, 'enrolled') : task;
    case 'withdrawEnrollment':
      return isUnsubmittedState(state) ? moveEnrollee(task, { userId, state: 'withdrawn' }) : task;
    case 'submitEnrollment':
      return isUnsubmittedState(state) ? moveEnrollee(task, { userId, state: 'submitted' }) : task;
    case 'completeTask':
      return state === null
        ? addEnrollee(task, userId, 'submitted')
        : predictTask(task, userId, 'submitEnrollment');
    case 'retractSubmission':
      return state === 'submitted' ? moveEnrollee(task, { userId, state: 'enrolled' }) : task;
  }
}
