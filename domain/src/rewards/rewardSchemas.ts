import * as z from 'zod/mini';
import {
  buildIntegerSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  emojiSchema,
  groupInputSchema,
  idSchema,
  timeSchema,
} from '../common';
import { MAX_FULFILLMENT_NOTE_LENGTH } from './redemption';
import {
  MAX_REWARD_COST,
  MAX_REWARD_DESCRIPTION_LENGTH,
  MAX_REWARD_STOCK,
  MAX_REWARD_TITLE_LENGTH,
} from './reward';

const starAmountSchema = buildIntegerSchema(1, MAX_REWARD_COST);

export const rewardFieldsSchema = z.object({
  type: z.enum(['individual', 'group']),
  title: buildRequiredTextSchema(MAX_REWARD_TITLE_LENGTH, 'Give the reward a title.'),
  description: buildTextSchema(MAX_REWARD_DESCRIPTION_LENGTH),
  emoji: z.optional(emojiSchema),
  cost: starAmountSchema,
  expiresAt: z.nullable(timeSchema),
  stock: z.nullable(buildIntegerSchema(0, MAX_REWARD_STOCK)),
  isCash: z.boolean(),
  cashAmount: z.nullable(z.string()),
});

export const rewardInputSchema = z.extend(groupInputSchema, { rewardId: idSchema });
export type RewardInput = z.infer<typeof rewardInputSchema>;

export const addRewardSchema = z.extend(groupInputSchema, rewardFieldsSchema.shape);
export type AddRewardInput = z.infer<typeof addRewardSchema>;

export const editRewardSchema = z.extend(rewardInputSchema, z.partial(rewardFieldsSchema).shape);
export type EditRewardInput = z.infer<typeof editRewardSchema>;

export const redeemRewardSchema = z.extend(rewardInputSchema, { expectedCost: starAmountSchema });
export type RedeemRewardInput = z.infer<typeof redeemRewardSchema>;

export const contributeStarsSchema = z.extend(rewardInputSchema, { stars: starAmountSchema });
export type ContributeStarsInput = z.infer<typeof contributeStarsSchema>;

export const redemptionInputSchema = z.extend(groupInputSchema, { redemptionId: idSchema });
export type RedemptionInput = z.infer<typeof redemptionInputSchema>;

export const fulfillRedemptionSchema = z.extend(redemptionInputSchema, {
  note: z.nullish(buildTextSchema(MAX_FULFILLMENT_NOTE_LENGTH)),
});
export type FulfillRedemptionInput = z.infer<typeof fulfillRedemptionSchema>;
