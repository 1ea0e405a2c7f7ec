import {
  getRewardStatus,
  type Redemption,
  type RefundCause,
  type Reward,
  type UserNotification,
} from '@tallystar/domain';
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

/** The quoted title, with any cash amount. */
export function formatRedemption({ title, cashAmount, currency }: Redemption): string {
  return cashAmount === null
    ? `“${title}”`
    : `“${title}” (${formatRewardCash(cashAmount, currency)})`;
}

export function describeRefundCause(
  { refundCause, note }: UserNotification,
  actorName: string,
): string | undefined {
  const sentences: Record<RefundCause, string> = {
    expired: 'It expired before it was funded.',
    archived: `${actorName} called it off.`,
    cancelled: note ? `${actorName} cancelled it: “${note}”` : `${actorName} cancelled it.`,
  };
  return refundCause && sentences[refundCause];
}

/** "A", "A and B", or "A, B and 3 more". */
export function summarizeList(items: string[]): string {
  const leadingItems = items.slice(0, 2);
  const hiddenCount = items.length - leadingItems.length;
  return hiddenCount > 0
    ? `${leadingItems.join(', ')} and ${hiddenCount} more`
    : leadingItems.join(' and ');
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
