import type { Redemption } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { updateDocument } from '../database/documents';
import { clearNotifications } from '../notifications/clearNotifications';

/** Records the outcome, and withdraws the request to fulfill it from every admin's Activity. */
export function settleRedemption(
  context: GroupCommandContext,
  redemptionId: string,
  outcome: Pick<Redemption, 'state' | 'note'> & Partial<Redemption>,
): void {
  const { database, transaction, group, userId, now } = context;
  updateDocument(transaction, database.redemptions.doc(redemptionId), {
    ...outcome,
    settledAt: now,
    settledBy: userId,
  });
  clearNotifications(context, group.adminIds, {
    type: 'redemptionRequested',
    subjectId: redemptionId,
  });
}
