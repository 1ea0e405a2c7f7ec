import { parseInteger } from '@tallystar/domain';
import * as z from 'zod/mini';

/** Applies the domain's `integerSchema` to the text of a number field. */
export function buildTypedIntegerSchema(
  integerSchema: z.ZodMiniType<number, number>,
): z.ZodMiniType<number, string> {
  return z.pipe(z.pipe(z.string(), z.transform(parseInteger)), integerSchema);
}
