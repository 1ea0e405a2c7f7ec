import { buildApproval, buildEnrollment } from '../../../tests/support/buildEnrollment';
import { buildMembership } from '../../../tests/support/buildMembership';
import { buildTask } from '../../../tests/support/buildTask';
import { DAY_MS, MINUTE_MS } from '../common';
import { findRecordCompletionError, findRevokeError, isApprovalAutomatic } from './approvalRules';
import { applyRejection, buildNewEnrollment } from './enrollmentTransitions';

describe('isApprovalAutomatic', () => {
  const task = buildTask({ approvalRequired: false, deadline: 0 });

  it('is true for late work that is not missed', () => {
    expect(isApprovalAutomatic(task, buildEnrollment(), 7 * DAY_MS - 1)).toBe(true);
  });

  it('is false from the miss time on, before the job has run', () => {
    expect(isApprovalAutomatic(task, buildEnrollment(), 7 * DAY_MS)).toBe(false);
  });

  it('is false after a rejection, also for a member who left the task and enrolled again', () => {
    const rejectedEnrollment = applyRejection(buildEnrollment(), 'admin', 'blurry', 0);

    const enrollment = buildNewEnrollment(task, 'user-1', 0, rejectedEnrollment);

    expect(isApprovalAutomatic(task, enrollment, 0)).toBe(false);
  });
});

describe('findRecordCompletionError', () => {
  const group = { adminIds: ['admin', 'otherAdmin'], memberIds: ['admin', 'otherAdmin', 'member'] };

  it.each([
    ['TASK_FULL', 'member', { missedUserIds: ['otherAdmin'] }],
    ['TASK_ARCHIVED', 'member', { status: 'archived' }],
    ['SELF_APPROVAL', 'admin', {}],
    ['NOT_FOUND', 'formerMember', {}],
  ])('answers %s for %s on a task with %j', (code, userId, fields) => {
    expect(findRecordCompletionError(buildTask(fields), userId, 'admin', group)).toMatchObject({
      code,
    });
  });
});

describe('findRevokeError', () => {
  const tasker = buildMembership({ starBalance: 20 });
  const admin = buildMembership({ userId: 'admin', role: 'admin' });

  function buildApprovedTask(method, fields = {}) {
    return buildTask({ approvals: [buildApproval({ userId: tasker.userId, method })], ...fields });
  }

  it.each([
    ['automatic', 10 * MINUTE_MS, undefined],
    ['automatic', 10 * MINUTE_MS + 1, 'FORBIDDEN'],
    ['reviewed', 0, 'FORBIDDEN'],
    ['recorded', 0, 'FORBIDDEN'],
  ])('answers the tasker for method %s after %i ms with %s', (method, now, expectedCode) => {
    expect(findRevokeError(buildApprovedTask(method), 1, tasker, tasker, now)?.code).toBe(
      expectedCode,
    );
  });

  it('allows an admin a year later', () => {
    expect(
      findRevokeError(buildApprovedTask('automatic'), 1, tasker, admin, 365 * DAY_MS),
    ).toBeNull();
  });

  it('answers TASK_ARCHIVED for an archived task', () => {
    const task = buildApprovedTask('reviewed', { status: 'archived' });

    expect(findRevokeError(task, 1, tasker, admin, 0)?.code).toBe('TASK_ARCHIVED');
  });
});
