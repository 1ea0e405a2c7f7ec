import type { ContributorShare, Reward } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { notifyMembers } from '../notifications/notifyMembers';

/** Records that `shares` paid for `reward`, and asks the admins to fulfill it. */
export function createRedemption(
  context: GroupCommandContext,
  redemptionId: string,
  reward: Reward,
  shares: ContributorShare[],
): void {
  const { database, transaction, group, userId, now } = context;
  const { title, emoji, cost: stars } = reward;
  const isIndividualReward = reward.type === 'individual';
  transaction.create(database.redemptions.doc(redemptionId), {
    id: redemptionId,
    groupId: group.id,
    rewardId: reward.id,
    userId: isIndividualReward ? userId : null,
    state: 'redeemed',
    title,
    emoji,
    stars,
    cashAmount: reward.cashAmount,
    currency: reward.currency,
    shares,
    payerIds: shares.map(share => share.userId),
    hasStockUnit: reward.stock !== null,
    note: null,
    redeemedAt: now,
    fulfilledAt: null,
    fulfilledBy: null,
    settledAt: null,
    settledBy: null,
  });
  notifyMembers(context, group.adminIds, {
    type: 'redemptionRequested',
    actorId: userId,
    subjectId: redemptionId,
    title,
    emoji,
    stars,
    isIndividualReward,
  });
}
