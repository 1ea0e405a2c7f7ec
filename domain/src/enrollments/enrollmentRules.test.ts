import { buildMembership } from '../../../tests/support/buildMembership';
import { buildTask } from '../../../tests/support/buildTask';
import { findBeforeDueDayError, findEnrollError, findWithdrawError } from './enrollmentRules';

const DEADLINE = Date.parse('2027-01-08T18:00+01:00');

it.each([
  [true, '2027-01-07T23:59+01:00', 'BEFORE_DUE_DAY'],
  [true, '2027-01-08T00:00+01:00', undefined],
  [false, '2027-01-07T23:59+01:00', undefined],
])(
  'with isDueDayOnly=%s, answers a submission at %s with %s',
  (isDueDayOnly, now, expectedCode) => {
    const task = buildTask({ deadline: DEADLINE, isDueDayOnly });

    expect(findBeforeDueDayError(task, Date.parse(now))?.code).toBe(expectedCode);
  },
);

it.each([
  ['member', 'ENROLLMENT_MISSED'],
  ['admin', undefined],
])('answers the withdrawal of missed work by role %s with %s', (role, expectedCode) => {
  const task = buildTask({ missedUserIds: ['user-1'] });

  expect(findWithdrawError(task, 'user-1', buildMembership({ role }))?.code).toBe(expectedCode);
});

it('denies taking an offer from the deadline on', () => {
  const task = buildTask({
    deadline: DEADLINE,
    assignment: { mode: 'all', userIds: ['assignee'] },
    enrolledUserIds: ['assignee'],
    offeredUserIds: ['assignee'],
  });

  expect(findEnrollError(task, 'user-1', DEADLINE)?.code).toBe('DEADLINE_PASSED');
});
