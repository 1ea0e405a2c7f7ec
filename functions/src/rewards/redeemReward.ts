import {
  findRedeemError,
  throwIfError,
  type RedeemRewardInput,
  type Redemption,
  type Reward,
} from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { CommandContext, GroupCommandContext } from '../commands/commandContext';
import { deriveId } from '../database/deriveId';
import { assertInGroup, updateDocument, type DocumentsOf } from '../database/documents';
import { appendLedgerEntry } from '../ledger/appendLedgerEntry';
import { createRedemption } from '../redemptions/createRedemption';
import { assertSamePayment } from './assertSamePayment';

type RedemptionReferences = [DocumentReference<Reward>, DocumentReference<Redemption>];

function getRedemptionId({ userId, requestId }: CommandContext): string {
  return deriveId(userId, requestId);
}

export function listRedemptionReferences(
  context: CommandContext,
  { rewardId }: RedeemRewardInput,
): RedemptionReferences {
  const { database } = context;
  return [database.rewards.doc(rewardId), database.redemptions.doc(getRedemptionId(context))];
}

export async function redeemReward(
  context: GroupCommandContext,
  { groupId, rewardId, expectedCost, expectedTerms }: RedeemRewardInput,
  [reward, existingRedemption]: DocumentsOf<RedemptionReferences>,
): Promise<{ redemptionId: string }> {
  const { database, transaction, membership, userId, requestId, now } = context;
  const redemptionId = getRedemptionId(context);
  if (existingRedemption) {
    assertSamePayment(existingRedemption, { groupId, rewardId, stars: expectedCost }, requestId);
    return { redemptionId };
  }
  assertInGroup(reward, groupId, `rewardId=${rewardId}`);
  throwIfError(
    findRedeemError({
      reward,
      userId,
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
    actorId: context.delegateId ?? userId,
  });
  createRedemption(context, redemptionId, reward, [{ userId, stars: reward.cost }]);
  if (reward.stock !== null) {
    updateDocument(transaction, database.rewards.doc(rewardId), { stock: reward.stock - 1 });
  }
  if (membership.pinnedRewardId === rewardId) {
    updateDocument(transaction, database.memberships.doc(membership.id), { pinnedRewardId: null });
  }
  return { redemptionId };
}
