import { DomainError } from '../common';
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
  /** Who paid `stars`. An individual redemption has one share. */
  shares: ContributorShare[];
  /** The user ids of `shares`, for an array-contains query. */
  payerIds: string[];
  /** Whether it decremented the reward's stock. */
  hasStockUnit: boolean;
  /** The fulfillment note or the reason for the cancellation. */
  note: string | null;
  redeemedAt: number;
  fulfilledAt: number | null;
  fulfilledBy: string | null;
  /** When it was fulfilled or cancelled. It orders the history. */
  settledAt: number | null;
  settledBy: string | null;
}

/** Applies to both fulfilling and cancelling. */
export function findSettleRedemptionError({ id, state }: Redemption): DomainError | null {
  return state === 'redeemed'
    ? null
    : new DomainError('REDEMPTION_SETTLED', `redemptionId=${id} has state=${state}`, { state });
}
