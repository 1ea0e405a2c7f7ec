import { buildApproval } from '../../../tests/support/buildEnrollment';
import { buildLedgerEntry } from '../../../tests/support/buildLedgerEntry';
import { getEarningSources } from './earningSources';

it('counts a task once when it was approved, reversed and approved again', () => {
  const entries = [
    buildLedgerEntry(),
    buildLedgerEntry({ reason: 'reversal', delta: -20 }),
    buildLedgerEntry({ approval: buildApproval({ submissionNumber: 2 }) }),
  ];

  expect(getEarningSources(entries).taskCount).toBe(1);
});

it('lists neither a deduction nor a refund as a bonus', () => {
  const entries = [
    buildLedgerEntry({ reason: 'adjustment', delta: -5 }),
    buildLedgerEntry({ reason: 'refund', delta: 5 }),
  ];

  expect(getEarningSources(entries).bonuses).toEqual([]);
});
