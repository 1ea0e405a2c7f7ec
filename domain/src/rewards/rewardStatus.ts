import { DomainError } from '../common';
import type { Reward } from './reward';

export type RewardStatus =
  | 'available'
  | 'soldOut'
  | 'funded'
  | 'fulfilled'
  | 'expired'
  | 'refundPending'
  | 'refunded'
  | 'archived';

/** True from `expiresAt` on, whether or not `expireRewards` has run. A funded reward never expires. */
export function isRewardExpired({ state, expiresAt }: Reward, now: number): boolean {
  return state === 'expired' || (state === 'active' && expiresAt !== null && expiresAt <= now);
}

export function getRewardStatus(reward: Reward, now: number): RewardStatus {
  if (reward.refundCause !== null) {
    return 'refunded';
  }
  if (reward.fulfilledAt !== null) {
    return 'fulfilled';
  }
  if (reward.state === 'archived' || reward.state === 'funded') {
    return reward.state;
  }
  if (isRewardExpired(reward, now)) {
    return reward.contributedStars > 0 ? 'refundPending' : 'expired';
  }
  return reward.stock === 0 ? 'soldOut' : 'available';
}

/** An archived or expired reward accepts neither stars nor edits. */
export function findRewardEndedError(reward: Reward, now: number): DomainError | null {
  if (reward.state === 'archived') {
    return new DomainError('REWARD_ARCHIVED', `rewardId=${reward.id} is archived`);
  }
  if (isRewardExpired(reward, now)) {
    return new DomainError(
      'REWARD_EXPIRED',
      `rewardId=${reward.id} expired at expiresAt=${reward.expiresAt}`,
    );
  }
  return null;
}

export function findRewardFundedError({ id, state }: Reward): DomainError | null {
  return state === 'funded' ? new DomainError('REWARD_FUNDED', `rewardId=${id} is funded`) : null;
}
