import * as z from 'zod/mini';

export const INVITE_CODE_LENGTH = 8;

/** Omits the look-alike characters 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** White space, hyphens, the dashes that keyboards substitute, and invisible marks in pasted text. */
const SEPARATORS = /[\s\u00ad\u200b-\u2015\u2212-]/g;

export interface InviteCode {
  /** The code itself. */
  id: string;
  groupId: string;
  createdAt: number;
}

function normalizeInviteCode(text: string): string {
  return text.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
}

/** The last code in a pasted invitation, or `text` itself when it contains none. */
export function extractInviteCode(text: string): string {
  const codePattern = new RegExp(`\\b[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}\\b`, 'g');
  return text.match(codePattern)?.at(-1) ?? text;
}

export const inviteCodeSchema = z
  .string()
  .check(
    z.overwrite(normalizeInviteCode),
    z.minLength(1, 'Enter the invite code.'),
    z.regex(/^[A-Z0-9]*$/, 'An invite code has only the letters A to Z and numbers.'),
    z.length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} characters.`),
    z.regex(
      new RegExp(`^[${INVITE_CODE_ALPHABET}]*$`),
      'Invite codes never use 0, 1, I, L or O. Check those characters.',
    ),
  );
