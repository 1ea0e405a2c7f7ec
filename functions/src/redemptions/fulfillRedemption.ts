import {
  findSettleRedemptionError,
  throwIfError,
  type FulfillRedemptionInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { deleteDocuments, updateDocument } from '../database/documents';
import { readGroupDocument } from '../groups/readGroupDocument';
import { notifyMembers } from '../notifications/notifyMembers';
import { readTargetReminders } from '../reminders/reminderQueries';
import { settleRedemption } from './settleRedemption';

export async function fulfillRedemption(
  context: GroupCommandContext,
  { redemptionId, note }: FulfillRedemptionInput,
): Promise<void> {
  const { database, transaction, userId, now } = context;
  const redemption = await readGroupDocument(context, database.redemptions.doc(redemptionId));
  const reminders = await readTargetReminders(context, redemptionId);

  throwIfError(findSettleRedemptionError(redemption));

  settleRedemption(context, redemptionId, {
    state: 'fulfilled',
    note: note || null,
    fulfilledAt: now,
    fulfilledBy: userId,
  });
  const isGroupRedemption = redemption.userId === null;
  if (isGroupRedemption) {
    const rewardReference = database.rewards.doc(redemption.rewardId);
    updateDocument(transaction, rewardReference, { fulfilledAt: now, endedAt: now });
  }
  deleteDocuments(transaction, reminders);
  notifyMembers(context, redemption.payerIds, {
    type: 'redemptionFulfilled',
    actorId: userId,
    subjectId: redemptionId,
    title: redemption.title,
    emoji: redemption.emoji,
    ...(note ? { note } : {}),
  });
}
