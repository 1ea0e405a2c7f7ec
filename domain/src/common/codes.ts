// Invite codes and sign-in codes, which people type or paste.

/** Omits the look-alike characters 0, O, 1, I and L. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** White space, hyphens, the dashes that keyboards substitute, and invisible marks in pasted text. */
const SEPARATORS = /[\s\u00ad\u200b-\u2015\u2212-]/g;

export function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
}
