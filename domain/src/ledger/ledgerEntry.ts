export type RefundCause = 'expired' | 'archived' | 'cancelled';

export interface LedgerEntry {
  id: string;
  groupId: string;
  userId: string;
  delta: number;
  reason: 'approval' | 'redeem' | 'contribution' | 'refund';
  /** Null unless `reason` is 'refund'. */
  refundCause: RefundCause | null;
  /** The cause: an enrollment, a redemption, a contribution or a refunded reward. */
  refId: string;
  at: number;
  /** Position in this member's ledger, from 1. It orders the rows, since `at` can tie. */
  sequence: number;
  balanceAfter: number;
  /** The task or reward that the row links to. */
  subjectType: 'task' | 'individualReward' | 'groupReward';
  subjectId: string;
  title: string;
  emoji: string;
  /** Who caused the row, or null for a scheduled job. */
  actorId: string | null;
}
