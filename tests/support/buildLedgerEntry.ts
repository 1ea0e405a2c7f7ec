import { buildApproval } from './buildEnrollment';

/** A member's first row, by default the approval of a 20-star task. */
export function buildLedgerEntry({ reason = 'approval', ...overrides } = {}) {
  return {
    id: 'entry-1',
    groupId: 'group-1',
    userId: 'user-1',
    delta: 20,
    reason,
    refundCause: null,
    approval: ['approval', 'reversal'].includes(reason) ? buildApproval() : null,
    note: null,
    refId: 'task-1_user-1',
    at: 0,
    day: '1970-01-01',
    sequence: 1,
    balanceAfter: 20,
    subjectType: 'task',
    subjectId: 'task-1',
    title: 'Clean the kitchen',
    emoji: '🍳',
    actorId: null,
    ...overrides,
  };
}
