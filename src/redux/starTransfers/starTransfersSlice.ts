import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { CommandInput, DomainError } from '@tallystar/domain';

export type StarCommandName =
  'approveEnrollment' | 'redeemReward' | 'contributeStars' | 'cancelRedemption' | 'archiveReward';

/** A command that moves stars. */
export interface StarTransferRequest<Name extends StarCommandName = StarCommandName> {
  name: Name;
  input: CommandInput<Name>;
  /** The enrollment, reward or redemption. It has at most one unresolved transfer. */
  subjectId: string;
  /** The task's or reward's title, for telling the user the outcome later. */
  title: string;
}

export interface StarTransfer extends StarTransferRequest {
  /** The command's `requestId`. */
  id: string;
  /** `resolved` means that a retry learned the outcome, and the user has not been told yet. */
  status: 'sending' | 'unconfirmed' | 'retrying' | 'resolved';
  failureCount: number;
  /** Why a resolved transfer was rejected, or null if it succeeded. */
  error: Pick<DomainError, 'code' | 'details'> | null;
}

export const starTransfersAdapter = createEntityAdapter<StarTransfer>();

export const starTransfersSlice = createSlice({
  name: 'starTransfers',
  initialState: starTransfersAdapter.getInitialState(),
  reducers: {
    transferAdded: starTransfersAdapter.addOne,
    transferUpdated: starTransfersAdapter.updateOne,
    transferRemoved: starTransfersAdapter.removeOne,
  },
  selectors: { selectStarTransfers: starTransfersAdapter.getSelectors().selectAll },
});

export const { transferAdded, transferUpdated, transferRemoved } = starTransfersSlice.actions;
export const { selectStarTransfers } = starTransfersSlice.selectors;
