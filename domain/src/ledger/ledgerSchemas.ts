import * as z from 'zod/mini';
import { buildRequiredTextSchema, groupInputSchema, idSchema } from '../common';

export const MAX_ADJUSTMENT_STARS = 1000;
export const MAX_ADJUSTMENT_NOTE_LENGTH = 500;

export const adjustBalanceSchema = z.extend(groupInputSchema, {
  userId: idSchema,
  delta: z.int().check(
    z.refine(delta => delta !== 0 && Math.abs(delta) <= MAX_ADJUSTMENT_STARS, {
      error: () => `Enter a whole number from 1 to ${MAX_ADJUSTMENT_STARS.toLocaleString()}.`,
    }),
  ),
  note: buildRequiredTextSchema(MAX_ADJUSTMENT_NOTE_LENGTH, 'Say what this is for.'),
});
export type AdjustBalanceInput = z.infer<typeof adjustBalanceSchema>;
