import * as z from 'zod/mini';
import { idSchema } from '../common';
import { CODE_ALPHABET, normalizeCode } from '../common/codes';

export const PAIRING_CODE_LIFETIME_MINUTES = 15;

/** Gives 59 bits of entropy, and differs from the lengths of invite codes and sign-in codes. */
export const PAIRING_CODE_LENGTH = 12;

/** Accepts a code in any case, with spaces or hyphens, or a link or message that contains one. */
export const pairingCodeSchema = z.string().check(
  z.overwrite(text => normalizeCode(text, PAIRING_CODE_LENGTH)),
  z.regex(
    new RegExp(`^[${CODE_ALPHABET}]{${PAIRING_CODE_LENGTH}}$`),
    `Enter the ${PAIRING_CODE_LENGTH}-character pairing code.`,
  ),
);

export const verifyPairingCodeSchema = z.object({
  code: pairingCodeSchema,
  /** A used code stays valid for the request that used it, whose reply may have been lost. */
  requestId: z.nullish(idSchema),
});

export interface VerifyPairingCodeResult {
  /** Carries the claim `pairedAt` into the session's ID tokens. */
  customToken: string;
}
