import * as z from 'zod/mini';
import { idSchema } from '../common';
import { CODE_ALPHABET, normalizeCode } from '../common/codes';
import { emailSchema } from './credentials';

export const MAGIC_LINK_LIFETIME_MINUTES = 15;

/** Gives 79 bits of entropy. */
export const MAGIC_LINK_CODE_LENGTH = 16;

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${MAGIC_LINK_CODE_LENGTH}}$`);
const CODE_PARAMETER_PATTERN = /[?&#]code=([a-z\d-]+)/i;

function extractCode(text: string): string {
  return normalizeCode(CODE_PARAMETER_PATTERN.exec(text)?.[1] ?? text);
}

/** Accepts a code in any case, with spaces or hyphens, or a whole link that contains one. */
export const magicLinkCodeSchema = z
  .string()
  .check(
    z.overwrite(extractCode),
    z.regex(CODE_PATTERN, `Enter the ${MAGIC_LINK_CODE_LENGTH}-character code from your email.`),
  );

/** Splits `code` into groups of four characters for display. */
export function formatMagicLinkCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export const sendMagicLinkSchema = z.object({ email: emailSchema });

export const verifyMagicLinkSchema = z.object({
  code: magicLinkCodeSchema,
  /** Set for reauthentication. A code of any other account is rejected and stays unused. */
  expectedUserId: z.nullish(idSchema),
});
export type VerifyMagicLinkInput = z.infer<typeof verifyMagicLinkSchema>;

export interface VerifyMagicLinkResult {
  /** Carries the claim `hasKnownPassword` into the session's ID tokens. */
  customToken: string;
  /** True when this sign-in invalidated the account's password. */
  shouldOfferNewPassword: boolean;
}
