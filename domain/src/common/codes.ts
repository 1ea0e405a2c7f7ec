// Invite codes, sign-in codes and pairing codes, which people type or paste.

/** Omits the look-alike characters 0, O, 1, I and L. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const CODE_GROUP_LENGTH = 4;

/** The characters that keyboards and mail clients substitute for a hyphen. */
const DASHES = /[\u2010-\u2015\u2212]/g;

/** Replaces full-width characters, and removes the zero-width and direction marks of pasted text. */
export function normalizePastedText(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

function normalizeCodeText(text: string): string {
  return normalizePastedText(text).replace(DASHES, '-');
}

/** Captures a whole code whose groups are all joined by the same match of `separator`. */
function buildCodePattern(codeLength: number, separator: string): string {
  const group = `[${CODE_ALPHABET}]{${CODE_GROUP_LENGTH}}`;
  const remainingGroupCount = codeLength / CODE_GROUP_LENGTH - 2;
  return `(?<!\\w-?)(${group}(${separator})${group}(?:\\2${group}){${remainingGroupCount}})(?!-?\\w)`;
}

/**
 * The code of `codeLength` characters in a pasted message or link. A word such as THURSDAY is a
 * valid code too, so a candidate ranks higher if it follows a label, and then if it has a digit.
 * One with neither must be uppercase: a hyphenated one is preferred, then the first in the text.
 */
export function findCode(pastedText: string, codeLength: number): string | undefined {
  const text = normalizeCodeText(pastedText);
  const listMatches = (pattern: string): string[] =>
    [...text.matchAll(new RegExp(pattern, 'gi'))].map(([, code = '']) => code).reverse();
  const hasDigit = (code: string): boolean => /\d/.test(code);
  const isUppercase = (code: string): boolean => code === code.toUpperCase();

  const labeledCodes = listMatches(
    `\\b(?:code|code is|enter)\\W+${buildCodePattern(codeLength, '[ -]?')}`,
  );
  const allCodes = listMatches(buildCodePattern(codeLength, '-?'));
  const uppercaseCodes = allCodes.filter(isUppercase).reverse();
  const spacedCodes = listMatches(buildCodePattern(codeLength, ' ')).filter(isUppercase);
  return (
    labeledCodes.find(hasDigit) ??
    labeledCodes[0] ??
    allCodes.find(hasDigit) ??
    spacedCodes.find(hasDigit) ??
    uppercaseCodes.find(code => code.includes('-')) ??
    uppercaseCodes[0]
  );
}

/** The code in `text` as it is stored. Text without one is normalized whole, for validation. */
export function normalizeCode(text: string, codeLength: number): string {
  const code = findCode(text, codeLength) ?? normalizeCodeText(text);
  return code.replace(/[\s-]/g, '').toUpperCase();
}

/** Splits `code` into groups of four characters for display. */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
