import dayjs from 'dayjs';
import { DomainError } from '../common';
import {
  DEFAULT_REWARD_EMOJI,
  MAX_ACTIVE_REWARDS,
  type ContributorShare,
  type Reward,
} from './reward';
import type { RewardChanges, RewardFields } from './rewardSchemas';
import { findRewardEndedError, findRewardFundedError } from './rewardStatus';

export type RewardFieldName = keyof RewardFields;
type RewardLockReason = 'fixedAtCreation' | 'hasContributions';

const PRICE_FIELDS: RewardFieldName[] = ['cost', 'isCash', 'cashAmount', 'currency'];

/** An expiry date means the end of that day in the device's time zone. */
export function getEndOfLocalDay(time: number): number {
  return dayjs(time).endOf('day').valueOf();
}

/** The stored form of `fields`. Only a cash reward keeps an amount and a currency. */
export function normalizeRewardFields(fields: RewardFields): Required<RewardFields> {
  const { emoji = DEFAULT_REWARD_EMOJI, isCash, cashAmount, currency = null } = fields;
  return {
    ...fields,
    emoji,
    eligibleUserIds: fields.eligibleUserIds ?? null,
    cashAmount: isCash ? cashAmount : null,
    currency: isCash ? currency : null,
  };
}

function listChangedFields(reward: RewardFields, fields: Partial<RewardFields>): RewardFieldName[] {
  return (Object.keys(fields) as RewardFieldName[]).filter(
    name => JSON.stringify(fields[name]) !== JSON.stringify(reward[name]),
  );
}

/**
 * The input of `editReward`. `initialReward` is the reward as it was when the editor opened, so
 * that saving overwrites neither a redemption nor another admin's edit of a different field.
 */
export function getRewardChanges(
  initialReward: Required<RewardFields>,
  editedFields: RewardFields,
): RewardChanges {
  const fields = normalizeRewardFields(editedFields);
  const changes: RewardChanges = Object.fromEntries(
    listChangedFields(initialReward, fields).map(name => [name, fields[name]]),
  );
  return 'stock' in changes ? { ...changes, expectedStock: initialReward.stock } : changes;
}

/** Why the field `fieldName` of an existing reward cannot change, or null if it can. */
export function getRewardLockReason(
  reward: Reward,
  fieldName: RewardFieldName,
): RewardLockReason | null {
  if (fieldName === 'type') {
    return 'fixedAtCreation';
  }
  return reward.contributedStars > 0 && PRICE_FIELDS.includes(fieldName)
    ? 'hasContributions'
    : null;
}

function findLockedFieldError(reward: Reward, fields: Partial<RewardFields>): DomainError | null {
  for (const field of listChangedFields(reward, fields)) {
    const reason = getRewardLockReason(reward, field);
    if (reason) {
      const message = `field=${field} is locked with reason=${reason}`;
      return new DomainError('REWARD_LOCKED', message, { field, reason });
    }
  }
  return null;
}

function findStockChangedError(
  { stock }: Reward,
  expectedStock: RewardChanges['expectedStock'],
): DomainError | null {
  if (expectedStock === undefined || expectedStock === stock) {
    return null;
  }
  const message = `expectedStock=${expectedStock} differs from stock=${stock}`;
  return new DomainError('STOCK_CHANGED', message, stock === null ? {} : { stock });
}

export function findActiveRewardLimitError(activeRewardCount: number): DomainError | null {
  if (activeRewardCount < MAX_ACTIVE_REWARDS) {
    return null;
  }
  const message = `activeRewardCount=${activeRewardCount} has reached ${MAX_ACTIVE_REWARDS}`;
  return new DomainError('ACTIVE_REWARD_LIMIT', message, { maxActiveRewards: MAX_ACTIVE_REWARDS });
}

/** With empty `changes`, tells whether the reward can be edited at all. */
export function findEditRewardError(
  reward: Reward,
  changes: RewardChanges,
  now: number,
): DomainError | null {
  const { expectedStock, ...fields } = changes;
  return (
    findRewardEndedError(reward, now) ??
    findLockedFieldError(reward, fields) ??
    findRewardFundedError(reward) ??
    findStockChangedError(reward, expectedStock)
  );
}

export function findArchiveRewardError(reward: Reward): DomainError | null {
  if (reward.state === 'archived') {
    return new DomainError('REWARD_ARCHIVED', `rewardId=${reward.id} is already archived`);
  }
  return reward.fulfilledAt === null ? findRewardFundedError(reward) : null;
}

/** The shares that expiry or archiving returns. In any other state they are spent or refunded. */
export function getRefundableShares(reward: Reward): ContributorShare[] {
  return reward.state === 'active' ? reward.shares : [];
}

/** How many stars archiving returns, and to how many members. */
export function getArchiveRefund(reward: Reward): { stars: number; memberCount: number } {
  const shares = getRefundableShares(reward);
  return { stars: shares.reduce((sum, share) => sum + share.stars, 0), memberCount: shares.length };
}
