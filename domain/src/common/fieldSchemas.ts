import * as z from 'zod/mini';

// Forms and the server share these schemas, so their messages are in the user's words.

const MAX_TIME_MS = Date.UTC(2200, 0, 1);
const MAX_EMOJI_LENGTH = 32;

/** A document id. Firestore treats `/` as a path separator and reserves ids that start with `__`. */
export const idSchema = z.string().check(z.regex(/^(?!__)[\w-]{1,200}$/));

/** Epoch milliseconds. */
export const timeSchema = z.int().check(z.gte(0), z.lte(MAX_TIME_MS, 'Choose an earlier date.'));

export const emojiSchema = z
  .string()
  .check(z.trim(), z.minLength(1), z.maxLength(MAX_EMOJI_LENGTH));

/** Trimmed text. Length is in UTF-16 units, as in the Firestore rules. */
export function buildTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    z.refine(text => text.length <= maxLength, `Use ${maxLength} characters or fewer.`),
  );
}

export function buildRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): z.ZodMiniString<string> {
  return buildTextSchema(maxLength).check(z.minLength(1, emptyMessage));
}

export function buildIntegerSchema(min: number, max: number): z.ZodMiniNumberFormat {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}
