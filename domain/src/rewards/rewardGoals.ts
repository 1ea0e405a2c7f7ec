import type { DomainError } from '../common';
import type { Membership } from '../groups';
import type { Reward } from './reward';
import { findEligibilityError } from './rewardEligibility';
import { getMissingStars, getRemainingCost } from './rewardSpending';
import { findRewardEndedError, findRewardFundedError, getRewardStatus } from './rewardStatus';

export function findPinRewardError(
  reward: Reward,
  userId: string,
  now: number,
): DomainError | null {
  return (
    findRewardEndedError(reward, now) ??
    findRewardFundedError(reward) ??
    findEligibilityError(reward, userId)
  );
}

/** A pin lapses with its reward, so that ending a reward needs no write to each membership. */
export function isGoal(reward: Reward, membership: Membership, now: number): boolean {
  return (
    reward.id === membership.pinnedRewardId && !findPinRewardError(reward, membership.userId, now)
  );
}

/** Contributions count toward a group reward, and the member's balance toward an individual one. */
export function getGoalShortfall(reward: Reward, starBalance: number): number {
  return reward.type === 'group'
    ? getRemainingCost(reward)
    : getMissingStars(reward.cost, starBalance);
}

/** The available group reward that has the largest part of its cost contributed. */
export function findGroupGoal(rewards: Reward[], now: number): Reward | undefined {
  const getFundedRatio = ({ contributedStars, cost }: Reward): number => contributedStars / cost;
  return rewards
    .filter(reward => reward.type === 'group' && getRewardStatus(reward, now) === 'available')
    .sort((first, second) => getFundedRatio(second) - getFundedRatio(first))[0];
}
