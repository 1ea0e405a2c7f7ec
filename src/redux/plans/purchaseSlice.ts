import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DAY_MS } from '@tallystar/domain';
import * as z from 'zod/mini';

/** By then the stores have cancelled or refunded a purchase that is still unpaid or unconfirmed. */
const UNSETTLED_PURCHASE_LIFETIME_MS = 3 * DAY_MS;

const unsettledPurchaseSchema = z.object({
  outcome: z.enum(['pending', 'unconfirmed']),
  purchasedAt: z.number(),
});
export type UnsettledPurchase = z.infer<typeof unsettledPurchaseSchema>;

export const purchaseSchema = z.object({ unsettledPurchase: z.nullable(unsettledPurchaseSchema) });

const initialState: z.infer<typeof purchaseSchema> = { unsettledPurchase: null };

/** Persisted, because StoreKit keeps no record of a purchase that awaits a parent's approval. */
export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    purchaseDelayed(state, { payload }: PayloadAction<UnsettledPurchase>) {
      state.unsettledPurchase = payload;
    },
    purchaseSettled(state) {
      state.unsettledPurchase = null;
    },
  },
  selectors: {
    selectUnsettledOutcome: ({ unsettledPurchase }, now: number) =>
      unsettledPurchase && now < unsettledPurchase.purchasedAt + UNSETTLED_PURCHASE_LIFETIME_MS
        ? unsettledPurchase.outcome
        : null,
  },
});

export const { purchaseDelayed, purchaseSettled } = purchaseSlice.actions;
export const { selectUnsettledOutcome } = purchaseSlice.selectors;
