import { listCashOwed, type CashOwed, type Redemption } from '@tallystar/domain';

export type FulfillmentRow =
  | { id: string; type: 'cashOwed'; totals: CashOwed[] }
  | { id: string; type: 'partialNotice' | 'emptyQueue' | 'historyHeading' }
  | { id: string; type: 'pending' | 'settled'; redemption: Redemption };

function buildRedemptionRow(redemption: Redemption): FulfillmentRow {
  const type = redemption.state === 'redeemed' ? 'pending' : 'settled';
  return { id: redemption.id, type, redemption };
}

/** The cash owed, the queue with its oldest redemption first, and then the history. */
export function buildFulfillmentRows(
  pendingRedemptions: Redemption[],
  settledRedemptions: Redemption[],
  isQueuePartial: boolean,
): FulfillmentRow[] {
  // The two listeners report separately, so a redemption just settled can be in both lists.
  const settledIds = new Set(settledRedemptions.map(({ id }) => id));
  const queue = pendingRedemptions
    .filter(({ id }) => !settledIds.has(id))
    .sort((first, second) => first.redeemedAt - second.redeemedAt);
  const totals = listCashOwed(queue);

  const rows = queue.map(buildRedemptionRow);
  // The totals of a partial queue would be too low.
  if (isQueuePartial) {
    rows.unshift({ id: 'partialNotice', type: 'partialNotice' });
  } else if (totals.length > 0) {
    rows.unshift({ id: 'cashOwed', type: 'cashOwed', totals });
  }
  if (queue.length === 0) {
    rows.push({ id: 'emptyQueue', type: 'emptyQueue' });
  }
  if (settledRedemptions.length > 0) {
    rows.push({ id: 'historyHeading', type: 'historyHeading' });
  }
  return [...rows, ...settledRedemptions.map(buildRedemptionRow)];
}
