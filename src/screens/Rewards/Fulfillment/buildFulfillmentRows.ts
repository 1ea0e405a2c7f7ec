import { listCashOwed, type CashOwed, type Redemption } from '@tallystar/domain';

export type FulfillmentRow =
  | { id: string; type: 'cashOwed'; totals: CashOwed[] }
  | { id: string; type: 'partialNotice' | 'emptyQueue' | 'historyHeading' }
  | { id: string; type: 'queued'; redemption: Redemption; isPending: boolean }
  | { id: string; type: 'settled'; redemption: Redemption };

interface FulfillmentRowSources {
  /** Every redemption that has been pending since the screen opened, in display order. */
  queuedRedemptions: Redemption[];
  pendingRedemptions: Redemption[];
  settledRedemptions: Redemption[];
  isQueuePartial: boolean;
}

/** The cash owed, the queue, and then the history. */
export function buildFulfillmentRows({
  queuedRedemptions,
  pendingRedemptions,
  settledRedemptions,
  isQueuePartial,
}: FulfillmentRowSources): FulfillmentRow[] {
  const pendingIds = new Set(pendingRedemptions.map(({ id }) => id));
  const queuedIds = new Set(queuedRedemptions.map(({ id }) => id));
  const rows = queuedRedemptions.map((redemption): FulfillmentRow => ({
    id: redemption.id,
    type: 'queued',
    redemption,
    isPending: pendingIds.has(redemption.id),
  }));
  const historyRows = settledRedemptions
    .filter(({ id }) => !queuedIds.has(id))
    .map((redemption): FulfillmentRow => ({ id: redemption.id, type: 'settled', redemption }));

  // The totals of a partial queue would be too low.
  if (isQueuePartial) {
    rows.unshift({ id: 'partialNotice', type: 'partialNotice' });
  } else if (queuedRedemptions.some(({ cashAmount }) => cashAmount !== null)) {
    rows.unshift({ id: 'cashOwed', type: 'cashOwed', totals: listCashOwed(pendingRedemptions) });
  }
  if (queuedRedemptions.length === 0) {
    rows.push({ id: 'emptyQueue', type: 'emptyQueue' });
  }
  if (historyRows.length > 0) {
    rows.push({ id: 'historyHeading', type: 'historyHeading' });
  }
  return [...rows, ...historyRows];
}
