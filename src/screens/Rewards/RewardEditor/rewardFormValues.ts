import {
  buildRewardSchema,
  DEFAULT_REWARD_EMOJI,
  parseInteger,
  type Group,
  type Reward,
  type RewardFields,
} from '@tallystar/domain';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';
import { getDeviceCurrency } from './currencies';

/** A hidden field keeps its text, so that turning its switch on again restores it. */
interface RewardFormValues {
  type: Reward['type'];
  title: string;
  description: string;
  emoji: string;
  cost: string;
  expiresAt: number | null;
  hasStock: boolean;
  stock: string;
  eligibleUserIds: string[] | null;
  isCash: boolean;
  cashAmount: string;
  currency: string | null;
}

export type RewardFormApi = UseFormReturn<RewardFormValues, unknown, RewardFields>;
export type RewardFormControl = RewardFormApi['control'];

const DEFAULT_COSTS = { individual: 30, group: 200 };
const DEFAULT_STOCK = 1;

export function buildBlankFields(type: Reward['type']): RewardFields {
  return {
    type,
    title: '',
    description: '',
    cost: DEFAULT_COSTS[type],
    expiresAt: null,
    stock: null,
    isCash: false,
    cashAmount: null,
  };
}

/** A copy starts neither expired nor sold out, and is for no former member. */
export function buildDuplicateFields(reward: Reward, group: Group, now: number): RewardFields {
  const { expiresAt, stock } = reward;
  return {
    ...reward,
    expiresAt: expiresAt !== null && expiresAt > now ? expiresAt : null,
    stock: stock === 0 ? DEFAULT_STOCK : stock,
    eligibleUserIds: reward.eligibleUserIds?.filter(userId => group.memberIds.includes(userId)),
  };
}

export function convertToFormValues(fields: RewardFields): RewardFormValues {
  return {
    type: fields.type,
    title: fields.title,
    description: fields.description,
    emoji: fields.emoji ?? DEFAULT_REWARD_EMOJI,
    cost: String(fields.cost),
    expiresAt: fields.expiresAt,
    hasStock: fields.stock !== null,
    stock: String(fields.stock ?? DEFAULT_STOCK),
    eligibleUserIds: fields.eligibleUserIds ?? null,
    isCash: fields.isCash,
    cashAmount: fields.cashAmount ?? '',
    currency: fields.currency ?? getDeviceCurrency(),
  };
}

function convertToFields({ hasStock, ...values }: RewardFormValues): RewardFields {
  const hasCashAmount = values.isCash && values.cashAmount.trim() !== '';
  return {
    ...values,
    cost: parseInteger(values.cost),
    stock: hasStock && values.type === 'individual' ? parseInteger(values.stock) : null,
    eligibleUserIds: values.type === 'individual' ? values.eligibleUserIds : null,
    cashAmount: hasCashAmount ? values.cashAmount : null,
    currency: values.isCash ? values.currency : null,
  };
}

export function buildRewardFormSchema(now: number): z.ZodMiniType<RewardFields, RewardFormValues> {
  return z.pipe(z.transform(convertToFields), buildRewardSchema(now));
}
