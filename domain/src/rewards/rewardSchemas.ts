import * as z from 'zod/mini';
import {
  buildIntegerSchema,
  buildSingleLineSchema,
  buildTextSchema,
  emojiSchema,
  groupInputSchema,
  idSchema,
  timeSchema,
} from '../common';
import { cashAmountSchema, currencySchema } from './cashSchemas';
import { MAX_FULFILLMENT_NOTE_LENGTH } from './redemption';
import {
  MAX_REWARD_COST,
  MAX_REWARD_DESCRIPTION_LENGTH,
  MAX_REWARD_STOCK,
  MAX_REWARD_TITLE_LENGTH,
} from './reward';

/** Twice the largest group, since a list keeps the ids of former members. */
const MAX_ELIGIBLE_USER_COUNT = 100;

const starAmountSchema = buildIntegerSchema(1, MAX_REWARD_COST);
const stockSchema = z.nullable(buildIntegerSchema(0, MAX_REWARD_STOCK));
const eligibleUserIdsSchema = z.array(idSchema).check(
  z.minLength(1, 'Choose who this reward is for.'),
  z.maxLength(MAX_ELIGIBLE_USER_COUNT),
  z.refine(userIds => new Set(userIds).size === userIds.length, 'Choose each member once.'),
);
export const settlementNoteSchema = buildTextSchema(MAX_FULFILLMENT_NOTE_LENGTH);

export const rewardFieldsSchema = z.object({
  type: z.enum(['individual', 'group']),
  title: buildSingleLineSchema(MAX_REWARD_TITLE_LENGTH, 'Give the reward a title.'),
  description: buildTextSchema(MAX_REWARD_DESCRIPTION_LENGTH),
  emoji: z.optional(emojiSchema),
  cost: starAmountSchema,
  expiresAt: z.nullable(timeSchema),
  stock: stockSchema,
  eligibleUserIds: z.nullish(eligibleUserIdsSchema),
  isCash: z.boolean(),
  cashAmount: z.nullable(cashAmountSchema),
  currency: z.nullish(currencySchema),
});
export type RewardFields = z.infer<typeof rewardFieldsSchema>;

/** Validates a whole reward: each field, and the rules that need another field or the clock. */
export function buildRewardSchema(now: number): typeof rewardFieldsSchema {
  return rewardFieldsSchema.check(
    z.refine(({ expiresAt }) => expiresAt === null || expiresAt > now, {
      path: ['expiresAt'],
      error: 'Choose a date that has not passed.',
    }),
    z.refine(({ type, stock }) => type === 'individual' || stock === null, {
      path: ['stock'],
      error: 'Only individual rewards have stock.',
    }),
    z.refine(({ type, eligibleUserIds }) => type === 'individual' || !eligibleUserIds, {
      path: ['eligibleUserIds'],
      error: 'A group reward is for everyone.',
    }),
    z.refine(({ isCash, cashAmount }) => !isCash || cashAmount !== null, {
      path: ['cashAmount'],
      error: 'Enter the cash amount.',
    }),
  );
}

export const rewardInputSchema = z.extend(groupInputSchema, { rewardId: idSchema });
export type RewardInput = z.infer<typeof rewardInputSchema>;

export const addRewardSchema = z.extend(groupInputSchema, rewardFieldsSchema.shape);
export type AddRewardInput = z.infer<typeof addRewardSchema>;

export const editRewardSchema = z.extend(rewardInputSchema, {
  ...z.partial(rewardFieldsSchema).shape,
  /** The stock when the editor was opened. */
  expectedStock: z.optional(stockSchema),
});
export type EditRewardInput = z.infer<typeof editRewardSchema>;
export type RewardChanges = Omit<EditRewardInput, keyof RewardInput>;

/** Set by an admin who acts for a managed member. */
const managedUserIdSchema = z.nullish(idSchema);

export const setPinnedRewardSchema = z.extend(groupInputSchema, {
  rewardId: z.nullable(idSchema),
  managedUserId: managedUserIdSchema,
});
export type SetPinnedRewardInput = z.infer<typeof setPinnedRewardSchema>;

const rewardTermsSchema = z.object({
  title: z.optional(buildTextSchema(MAX_REWARD_TITLE_LENGTH)),
  cost: starAmountSchema,
  cashAmount: z.nullable(cashAmountSchema),
  currency: z.nullable(currencySchema),
});
export type RewardTerms = z.infer<typeof rewardTermsSchema>;

const paymentInputSchema = z.extend(rewardInputSchema, {
  /** The terms that were on the payer's screen. */
  expectedTerms: z.optional(rewardTermsSchema),
  managedUserId: managedUserIdSchema,
});

export const redeemRewardSchema = z.extend(paymentInputSchema, { expectedCost: starAmountSchema });
export type RedeemRewardInput = z.infer<typeof redeemRewardSchema>;

export const contributeStarsSchema = z.extend(paymentInputSchema, { stars: starAmountSchema });
export type ContributeStarsInput = z.infer<typeof contributeStarsSchema>;

const redemptionInputSchema = z.extend(groupInputSchema, { redemptionId: idSchema });

export const fulfillRedemptionSchema = z.extend(redemptionInputSchema, {
  note: z.nullish(settlementNoteSchema),
});
export type FulfillRedemptionInput = z.infer<typeof fulfillRedemptionSchema>;

export const cancelRedemptionSchema = z.extend(redemptionInputSchema, {
  reason: z.nullish(settlementNoteSchema),
});
export type CancelRedemptionInput = z.infer<typeof cancelRedemptionSchema>;
