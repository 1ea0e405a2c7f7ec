import type { LedgerEntry, Redemption } from '@tallystar/domain';
import { formatInlineDayAndTime } from '../../../format';
import { REFUND_CAUSE_LABELS } from '../../../format/formatRewards';
import type { MembersState } from '../../../hooks/groups/useMembers';

export interface LedgerEntryContext extends Pick<MembersState, 'getMember'> {
  entry: LedgerEntry;
  /** Whether a later row reverses this approval. */
  isReversed: boolean;
  /** Known only for the member's recent redemptions. */
  redemptionState: Redemption['state'] | undefined;
  now: number;
}

interface LedgerEntryText {
  emoji: string;
  title: string;
  description: string;
}

function describeCause(
  { entry, isReversed, redemptionState, now }: LedgerEntryContext,
  actorName: string,
): string {
  const { reason, approval, refundCause, note, at } = entry;
  switch (reason) {
    case 'approval': {
      const description = {
        reviewed: `Approved by ${actorName}`,
        recorded: `Marked done by ${actorName}`,
        automatic: 'No approval needed',
      }[approval?.method ?? 'reviewed'];
      return isReversed ? `${description} · undone` : description;
    }
    case 'reversal':
      return `${actorName} undid the approval from ${formatInlineDayAndTime(approval?.at ?? at, now)}`;
    case 'adjustment':
      return `“${note}”`;
    case 'contribution':
      return 'Chipped in';
    case 'redeem':
      return redemptionState
        ? `Redeemed · ${redemptionState === 'redeemed' ? 'waiting' : redemptionState}`
        : 'Redeemed';
    case 'refund':
      if (note) {
        return `Refunded by ${actorName}: “${note}”`;
      }
      return refundCause ? `Refunded: ${REFUND_CAUSE_LABELS[refundCause]}` : 'Refunded';
  }
}

export function describeLedgerEntry(context: LedgerEntryContext): LedgerEntryText {
  const { reason, actorId, delta, emoji, title } = context.entry;
  const actorName = actorId === null ? 'Tallystar' : context.getMember(actorId).name;
  const description = describeCause(context, actorName);
  if (reason !== 'adjustment') {
    return { emoji, title, description };
  }
  return delta > 0
    ? { emoji: '✨', title: `Bonus from ${actorName}`, description }
    : { emoji: '✏️', title: `Taken by ${actorName}`, description };
}
