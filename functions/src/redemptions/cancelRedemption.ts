import {
  findSettleRedemptionError,
  MAX_REWARD_STOCK,
  throwIfError,
  type RedemptionInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import {
  assertInGroup,
  deleteDocuments,
  readDocuments,
  updateDocument,
} from '../database/documents';
import { refundShares } from '../ledger/refundShares';
import { readTargetReminders } from '../reminders/readTargetReminders';

export async function cancelRedemption(
  context: GroupCommandContext,
  { groupId, redemptionId }: RedemptionInput,
): Promise<void> {
  const { database, transaction, userId, now } = context;
  const reference = database.redemptions.doc(redemptionId);
  const [redemption] = await readDocuments(transaction, reference);
  assertInGroup(redemption, groupId, 'redemptionId');
  throwIfError(findSettleRedemptionError(redemption));

  const rewardReference = database.rewards.doc(redemption.rewardId);
  const [reward] = await readDocuments(transaction, rewardReference);
  assertInGroup(reward, groupId, 'rewardId');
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
  });
  updateDocument(transaction, reference, { state: 'cancelled', settledAt: now, settledBy: userId });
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
