import * as z from 'zod/mini';

// Forms and the server share these schemas, so their messages are in the user's words.

const MAX_TIME_MS = Date.UTC(2200, 0, 1);
const MAX_EMOJI_LENGTH = 32;

/** Half of an emoji. It has no UTF-8 encoding, so Firestore cannot store it. */
const LONE_SURROGATE = /[\ud800-\udfff]/u;

/** Excludes spaces, control and zero-width characters, fillers and the blank Braille pattern. */
const VISIBLE_CHARACTER = /[^\p{Z}\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Control characters and direction overrides, which garble the text around a name. */
const CONTROL_CHARACTER = /[\p{Cc}\u202d\u202e]/u;

/** The direction embeddings and isolates that phones put around copied text. */
const DIRECTION_DELIMITERS = /[\u202a-\u202c\u2066-\u2069]/g;

/** A document id. Firestore treats `/` as a path separator and reserves ids that start with `__`. */
export const idSchema = z.string().check(z.regex(/^(?!__)[\w-]{1,200}$/));

/** Epoch milliseconds. */
export const timeSchema = z.int().check(z.gte(0), z.lte(MAX_TIME_MS, 'Choose an earlier date.'));

/** Trimmed text. Length is in UTF-16 units, as in the Firestore rules. */
export function buildTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    z.refine(text => text.length <= maxLength, {
      error: () => `Use ${maxLength.toLocaleString()} characters or fewer.`,
    }),
    z.refine(text => !LONE_SURROGATE.test(text), 'Remove the broken emoji or symbol.'),
  );
}

export function buildRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): z.ZodMiniString<string> {
  return buildTextSchema(maxLength).check(z.regex(VISIBLE_CHARACTER, emptyMessage));
}

/** A name or a title. Each run of spaces and line breaks becomes one space. */
export function buildSingleLineSchema(
  maxLength: number,
  emptyMessage: string,
): z.ZodMiniString<string> {
  return buildRequiredTextSchema(maxLength, emptyMessage).check(
    z.overwrite(text => text.replace(DIRECTION_DELIMITERS, '').replace(/\s+/g, ' ').trim()),
    z.refine(
      text => !CONTROL_CHARACTER.test(text),
      'This has a hidden character. Clear it and type it again.',
    ),
  );
}

export const emojiSchema = buildSingleLineSchema(MAX_EMOJI_LENGTH, 'Choose an emoji.');

export function buildIntegerSchema(min: number, max: number): z.ZodMiniNumberFormat {
  const params = {
    error: (): string => `Enter a whole number from ${min} to ${max.toLocaleString()}.`,
  };
  return z.int(params).check(z.gte(min, params), z.lte(max, params));
}
