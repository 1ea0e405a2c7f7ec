import type { LedgerEntry } from '../ledger';

export interface EarningSources {
  /** The approvals that are still paid. */
  taskCount: number;
  /** The adjustments that added stars. */
  bonuses: LedgerEntry[];
}

function isReversed({ refId, approval }: LedgerEntry, entries: LedgerEntry[]): boolean {
  return entries.some(
    entry =>
      entry.reason === 'reversal' &&
      entry.refId === refId &&
      entry.approval?.submissionNumber === approval?.submissionNumber,
  );
}

/** What earned stars within consecutive `entries` of one member's ledger. */
export function getEarningSources(entries: LedgerEntry[]): EarningSources {
  const approvals = entries.filter(({ reason }) => reason === 'approval');
  return {
    taskCount: approvals.filter(entry => !isReversed(entry, entries)).length,
    bonuses: entries.filter(({ reason, delta }) => reason === 'adjustment' && delta > 0),
  };
}
