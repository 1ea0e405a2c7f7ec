import type { ErrorCode } from '@tallystar/domain';
import { describeError } from '../../errors/errorMessages';
import { getEntryPhoto, type OutboxEntry } from '../../redux/outbox/outboxEntry';
import { describeEntry } from './describeEntry';

const DELAY_REASONS: Partial<Record<ErrorCode, string>> = {
  TIMEOUT: "Tallystar hasn't answered yet.",
  RATE_LIMITED: "You've sent a lot in a short time.",
  TRANSACTION_ABORTED: 'Lots of people are doing this at once.',
};

/** The headline of an entry that has succeeded or failed. */
export function describeEntryOutcome(entry: OutboxEntry): string {
  const subject = describeEntry(entry);
  if (entry.status === 'succeeded') {
    return `${subject} went through`;
  }
  return entry.error?.code === 'RECEIPT_EXPIRED'
    ? `${subject} couldn't be confirmed`
    : `${subject} didn't go through`;
}

/** An entry's status and its reason, in the user's words. */
export function describeEntryStatus({ content, status, error }: OutboxEntry): string {
  if (status === 'sent' || status === 'succeeded') {
    return 'This went through.';
  }
  if (!error) {
    return status === 'sending' ? 'Sending…' : 'Waiting to send.';
  }
  if (status === 'failed') {
    return describeError(error);
  }
  const reason =
    getEntryPhoto(content) && error.code === 'TIMEOUT'
      ? 'The photo is taking a long time to upload.'
      : (DELAY_REASONS[error.code] ?? "We can't reach Tallystar.");
  return `${reason} We'll keep trying.`;
}
