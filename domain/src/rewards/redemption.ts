import type { ContributorShare } from './reward';

export const MAX_FULFILLMENT_NOTE_LENGTH = 500;

/** Holds the reward's values at the moment of redemption. */
export interface Redemption {
  id: string;
  groupId: string;
  rewardId: string;
  /** Null for a funded group reward. */
  userId: string | null;
  state: 'redeemed' | 'fulfilled' | 'cancelled';
  title: string;
  emoji: string;
  stars: number;
  cashAmount: string | null;
  currency: string | null;
  shares: ContributorShare[];
  note: string | null;
  redeemedAt: number;
  fulfilledAt: number | null;
  fulfilledBy: string | null;
}
