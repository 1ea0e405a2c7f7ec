import * as z from 'zod/mini';
import { idSchema } from '../common';
import { CODE_ALPHABET, normalizeCode } from '../common/codes';
import { emailSchema, newPasswordSchema } from './credentials';

export const MAGIC_LINK_LIFETIME_MINUTES = 15;

/** Gives 79 bits of entropy. */
export const MAGIC_LINK_CODE_LENGTH = 16;

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${MAGIC_LINK_CODE_LENGTH}}$`);

/** Accepts a code in any case, with spaces or hyphens, or a link or message that contains one. */
export const magicLinkCodeSchema = z.string().check(
  z.overwrite(text => normalizeCode(text, MAGIC_LINK_CODE_LENGTH)),
  z.regex(CODE_PATTERN, `Enter the ${MAGIC_LINK_CODE_LENGTH}-character code from your email.`),
);

export const enterMagicLinkSchema = z.object({ code: magicLinkCodeSchema });

const magicLinkPurposeSchema = z.enum(['signIn', 'verifyEmail', 'resetPassword', 'deleteAccount']);
export type MagicLinkPurpose = z.infer<typeof magicLinkPurposeSchema>;

export const sendMagicLinkSchema = z.object({
  email: emailSchema,
  purpose: z._default(magicLinkPurposeSchema, 'signIn'),
  /** A repetition of a request, whose reply may have been lost, sends no second email. */
  requestId: z.nullish(idSchema),
});

export const verifyMagicLinkSchema = z.object({
  code: magicLinkCodeSchema,
  /** A used code stays valid for the request that used it, whose reply may have been lost. */
  requestId: z.nullish(idSchema),
  /** Set for reauthentication. A code of any other account is rejected and stays unused. */
  expectedUserId: z.nullish(idSchema),
  /** Set by a screen that names an address, with the same effect. */
  expectedEmail: z.nullish(emailSchema),
  /** Replaces the password and ends every earlier session. A `resetPassword` code requires it. */
  newPassword: z.nullish(newPasswordSchema),
  /** The user's consent to invalidate the password of an account whose email is unverified. */
  shouldDisablePassword: z.nullish(z.boolean()),
});
export type VerifyMagicLinkInput = z.infer<typeof verifyMagicLinkSchema>;

export interface VerifyMagicLinkResult {
  /** Carries the claim `hasKnownPassword` into the session's ID tokens. */
  customToken: string;
}
