import { getRewardStatus, type RefundCause, type Reward } from '@tallystar/domain';
import { formatCalendarDate, formatTimeRemaining } from './formatDates';
import { formatCash, formatStars } from './formatNumbers';

/** Each completes "Refunded: ..." or "Refunded because ...". */
export const REFUND_CAUSE_LABELS: Record<RefundCause, string> = {
  expired: 'it expired',
  archived: 'it was called off',
  cancelled: 'it was cancelled',
};

/** The server accepts a cash amount without a currency. */
export function formatRewardCash(cashAmount: string, currency: string | null): string {
  return currency === null ? cashAmount : formatCash(cashAmount, currency);
}

/** One line on the time that `reward` has left, or on how it ended. */
export function describeRewardStatus(reward: Reward, now: number): string {
  const { expiresAt, fulfilledAt, contributedStars } = reward;
  switch (getRewardStatus(reward, now)) {
    case 'available':
      return expiresAt === null ? 'No end date' : `Ends in ${formatTimeRemaining(expiresAt, now)}`;
    case 'soldOut':
      return 'None left';
    case 'funded':
      return 'Waiting to be fulfilled';
    case 'fulfilled':
      return `Fulfilled ${formatCalendarDate(fulfilledAt ?? now, now)}`;
    case 'expired':
    case 'refundPending':
      return `Expired ${formatCalendarDate(expiresAt ?? now, now)}`;
    case 'refunded':
      return `${formatStars(contributedStars)} returned`;
    case 'archived':
      return 'No longer offered';
  }
}
