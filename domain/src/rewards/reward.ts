import type { RefundCause } from '../ledger';

export const MAX_REWARD_TITLE_LENGTH = 80;
export const MAX_REWARD_DESCRIPTION_LENGTH = 2000;
export const MAX_REWARD_COST = 100_000;
export const MAX_REWARD_STOCK = 10_000;
export const MAX_ACTIVE_REWARDS = 500;
export const DEFAULT_REWARD_EMOJI = '🎁';

export interface ContributorShare {
  userId: string;
  stars: number;
}

export interface Reward {
  id: string;
  groupId: string;
  type: 'individual' | 'group';
  title: string;
  description: string;
  emoji: string;
  cost: number;
  expiresAt: number | null;
  stock: number | null;
  /** Who may redeem an individual reward. Null means every member. */
  eligibleUserIds: string[] | null;
  isCash: boolean;
  /** A decimal string, such as "2.50". */
  cashAmount: string | null;
  /** An ISO 4217 code. */
  currency: string | null;
  state: 'active' | 'funded' | 'expired' | 'archived';
  /** The sum of `shares`. Both remain after a refund, as a record. */
  contributedStars: number;
  /** One per contributor, in order of first contribution. */
  shares: ContributorShare[];
  /** The redemption of a funded group reward. */
  redemptionId: string | null;
  /** When that redemption was fulfilled. */
  fulfilledAt: number | null;
  /** Null unless `shares` were refunded. */
  refundCause: RefundCause | null;
  createdAt: number;
  /** When it first became fulfilled, expired or archived. Null selects the current rewards. */
  endedAt: number | null;
}

export interface Contribution {
  id: string;
  groupId: string;
  rewardId: string;
  userId: string;
  stars: number;
  createdAt: number;
}
