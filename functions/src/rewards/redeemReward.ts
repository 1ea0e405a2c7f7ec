import { findRedeemError, throwIfError, type RedeemRewardInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { deriveId } from '../database/deriveId';
import { assertInGroup, readDocuments, updateDocument } from '../database/documents';
import { appendLedgerEntry } from '../ledger/appendLedgerEntry';
import { createRedemption } from '../redemptions/createRedemption';
import { assertSamePayment } from './assertSamePayment';

export async function redeemReward(
  context: GroupCommandContext,
  { groupId, rewardId, expectedCost, expectedTerms }: RedeemRewardInput,
): Promise<{ redemptionId: string }> {
  const { database, transaction, membership, userId, requestId, now } = context;
  const redemptionId = deriveId(userId, requestId);
  const rewardReference = database.rewards.doc(rewardId);
  const [reward, existingRedemption] = await readDocuments(
    transaction,
    rewardReference,
    database.redemptions.doc(redemptionId),
  );

  if (existingRedemption) {
    assertSamePayment(existingRedemption, { groupId, rewardId, stars: expectedCost }, requestId);
    return { redemptionId };
  }
  assertInGroup(reward, groupId, `rewardId=${rewardId}`);
  throwIfError(
    findRedeemError({
      reward,
      expectedCost,
      expectedTerms,
      starBalance: membership.starBalance,
      now,
    }),
  );

  appendLedgerEntry(context, membership, {
    delta: -reward.cost,
    reason: 'redeem',
    refId: redemptionId,
    subjectType: 'individualReward',
    subjectId: rewardId,
    title: reward.title,
    emoji: reward.emoji,
    actorId: userId,
  });
  createRedemption(context, redemptionId, reward, [{ userId, stars: reward.cost }]);
  if (reward.stock !== null) {
    updateDocument(transaction, rewardReference, { stock: reward.stock - 1 });
  }
  return { redemptionId };
}
