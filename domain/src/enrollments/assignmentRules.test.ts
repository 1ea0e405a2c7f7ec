import { buildGroup } from '../../../tests/support/buildGroup';
import { buildTask } from '../../../tests/support/buildTask';
import { HOUR_MS } from '../common';
import { findNotifyEnrolleesError, findOfferError, findReassignError } from './assignmentRules';

const DEADLINE = Date.parse('2027-01-08T18:00+01:00');
const TASK = buildTask({
  deadline: DEADLINE,
  assignment: { mode: 'all', userIds: ['assignee', 'submitter'] },
  enrolledUserIds: ['assignee'],
  submittedUserIds: ['submitter'],
});

it.each([
  ['work that is not assigned', { assignment: null }, 'assignee', 'INVALID_INPUT'],
  ['submitted work', {}, 'submitter', 'NOT_ENROLLED'],
  ['work on a closed task', { status: 'closed' }, 'assignee', 'TASK_NOT_OPEN'],
  ['overdue work', { deadline: 0 }, 'assignee', 'DEADLINE_PASSED'],
])('denies an offer of %s', (_, fields, userId, code) => {
  expect(findOfferError({ ...TASK, ...fields }, userId, DEADLINE - 1)).toMatchObject({ code });
});

it.each([
  ['nonMember', 'INVALID_INPUT'],
  ['assignee', 'ALREADY_ENROLLED'],
  ['submitter', 'ALREADY_ENROLLED'],
  ['absentMember', 'MEMBER_ABSENT'],
])('denies a reassignment to %s with %s', (newUserId, code) => {
  const group = buildGroup({
    memberIds: ['assignee', 'submitter', 'absentMember'],
    absences: [{ userId: 'absentMember', firstDay: '2027-01-08', lastDay: '2027-01-08' }],
  });

  expect(findReassignError(TASK, 'assignee', newUserId, group)).toMatchObject({ code });
});

describe('findNotifyEnrolleesError', () => {
  it.each([
    [HOUR_MS - 1, 'RATE_LIMITED'],
    [HOUR_MS, undefined],
  ])('after %i ms answers %s', (now, expectedCode) => {
    const task = { ...TASK, enrolleesNotifiedAt: 0 };

    expect(findNotifyEnrolleesError(task, 'admin', now)?.code).toBe(expectedCode);
  });

  it('answers NO_UNFINISHED_WORK when only the caller has not finished', () => {
    expect(findNotifyEnrolleesError(TASK, 'assignee', 0)?.code).toBe('NO_UNFINISHED_WORK');
  });
});
