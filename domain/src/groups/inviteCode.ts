import * as z from 'zod/mini';
import { CODE_ALPHABET, findCode, normalizeCode } from '../common/codes';

export const INVITE_CODE_LENGTH = 8;

export interface InviteCode {
  /** The code itself. */
  id: string;
  groupId: string;
  createdAt: number;
}

/** The code in a pasted invitation, or `text` itself when it contains none. */
export function extractInviteCode(text: string): string {
  return findCode(text, INVITE_CODE_LENGTH) ?? text;
}

export const inviteCodeSchema = z.string().check(
  z.overwrite(text => normalizeCode(text, INVITE_CODE_LENGTH)),
  z.minLength(1, 'Enter the invite code.'),
  z.regex(/^[A-Z0-9]*$/, 'An invite code has only the letters A to Z and numbers.'),
  z.length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} characters.`),
  z.regex(
    new RegExp(`^[${CODE_ALPHABET}]*$`),
    'Invite codes never use 0, 1, I, L or O. Check those characters.',
  ),
);
