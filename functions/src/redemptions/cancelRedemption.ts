import {
  findSettleRedemptionError,
  MAX_REWARD_STOCK,
  throwIfError,
  type CancelRedemptionInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { deleteDocuments, updateDocument } from '../database/documents';
import { readGroupDocument } from '../groups/readGroupDocument';
import { refundShares } from '../ledger/refundShares';
import { readTargetReminders } from '../reminders/reminderQueries';
import { settleRedemption } from './settleRedemption';

export async function cancelRedemption(
  context: GroupCommandContext,
  { redemptionId, reason }: CancelRedemptionInput,
): Promise<void> {
  const { database, transaction, userId, now } = context;
  const redemption = await readGroupDocument(context, database.redemptions.doc(redemptionId));
  throwIfError(findSettleRedemptionError(redemption));

  const rewardReference = database.rewards.doc(redemption.rewardId);
  const reward = await readGroupDocument(context, rewardReference);
  const reminders = await readTargetReminders(context, redemptionId);

  const isGroupRedemption = redemption.userId === null;
  await refundShares(context, redemption.shares, {
    refundCause: 'cancelled',
    refId: redemptionId,
    subjectType: isGroupRedemption ? 'groupReward' : 'individualReward',
    subjectId: reward.id,
    title: redemption.title,
    emoji: redemption.emoji,
    actorId: userId,
    ...(reason ? { note: reason } : {}),
  });
  settleRedemption(context, redemptionId, { state: 'cancelled', note: reason || null });
  if (isGroupRedemption) {
    updateDocument(transaction, rewardReference, {
      state: 'archived',
      refundCause: 'cancelled',
      endedAt: now,
    });
  } else if (redemption.hasStockUnit && reward.stock !== null) {
    const stock = Math.min(reward.stock + 1, MAX_REWARD_STOCK);
    updateDocument(transaction, rewardReference, { stock });
  }
  deleteDocuments(transaction, reminders);
}
