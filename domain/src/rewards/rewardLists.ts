import type { ContributorShare, Reward } from './reward';
import { getRewardStatus, type RewardStatus } from './rewardStatus';

const STATUS_ORDER: RewardStatus[] = [
  'available',
  'funded',
  'soldOut',
  'refundPending',
  'expired',
  'fulfilled',
  'refunded',
  'archived',
];

/** Rewards that accept stars come first, and within a status the cheapest. */
export function sortRewards(rewards: Reward[], now: number): Reward[] {
  const getRank = (reward: Reward): number => STATUS_ORDER.indexOf(getRewardStatus(reward, now));
  return [...rewards].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      first.cost - second.cost ||
      first.createdAt - second.createdAt,
  );
}

/** Largest first. */
export function sortShares(shares: ContributorShare[]): ContributorShare[] {
  return [...shares].sort((first, second) => second.stars - first.stars);
}

/** The `count` largest shares. If the share of `userId` is smaller, it replaces the last one. */
export function listLeadingShares(
  shares: ContributorShare[],
  userId: string,
  count: number,
): ContributorShare[] {
  const sortedShares = sortShares(shares);
  const ownShare = sortedShares.slice(count).find(share => share.userId === userId);
  return ownShare ? [...sortedShares.slice(0, count - 1), ownShare] : sortedShares.slice(0, count);
}

/** A reward that is funded in `rewards` and was still active in `previousRewards`. */
export function findNewlyFundedReward(
  previousRewards: Reward[],
  rewards: Reward[],
): Reward | undefined {
  return rewards.find(
    ({ id, state }) =>
      state === 'funded' &&
      previousRewards.some(previous => previous.id === id && previous.state === 'active'),
  );
}
