import type { Approval } from '../enrollments';

/** The rows that add stars to a group or take them out of it. The others only move stars. */
export const EARNING_REASONS = ['approval', 'reversal', 'adjustment'] as const;

export type RefundCause = 'expired' | 'archived' | 'cancelled';

export interface LedgerEntry {
  id: string;
  groupId: string;
  userId: string;
  delta: number;
  reason: (typeof EARNING_REASONS)[number] | 'redeem' | 'contribution' | 'refund';
  /** Null unless `reason` is 'refund'. */
  refundCause: RefundCause | null;
  /** The approval that the row pays or reverses. Null for the other reasons. */
  approval: Approval | null;
  /** The admin's reason for an adjustment or a cancellation. */
  note: string | null;
  /** The cause: an enrollment, a redemption, a contribution, a refunded reward or a request. */
  refId: string;
  at: number;
  /** The group's day that the row counts for. A reversal has the day of its approval. */
  day: string;
  /** Position in this member's ledger, from 1. It orders the rows, since `at` can tie. */
  sequence: number;
  balanceAfter: number;
  /** The task or reward that the row links to. An adjustment has the group. */
  subjectType: 'task' | 'group' | 'individualReward' | 'groupReward';
  subjectId: string;
  title: string;
  emoji: string;
  /** Who caused the row, or null for a scheduled job or an automatic approval. */
  actorId: string | null;
}

export function isEarningEntry({ reason }: Pick<LedgerEntry, 'reason'>): boolean {
  return EARNING_REASONS.some(earningReason => earningReason === reason);
}
