// Invite codes, sign-in codes and pairing codes, which people type or paste.

/** Omits the look-alike characters 0, O, 1, I and L. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const CODE_GROUP_LENGTH = 4;

/** The characters that keyboards and mail clients substitute for a hyphen. */
const DASHES = /[\u2010-\u2015\u2212]/g;

/**
 * What introduces a code. It can run on to a colon, as in "the code for Thursday:". Each search past
 * a label is bounded, since the server parses untrusted text with it.
 */
const LABEL_PATTERN = /\b(?:code|code is|enter)\W+(?:[a-z][a-z ]{0,40}:\s*)?/.source;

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
 * valid code too, so the candidates after a label rank first. With or without a label, a digit or a
 * hyphen ranks a candidate above a word. A candidate with neither a label nor a digit must be uppercase.
 */
export function findCode(pastedText: string, codeLength: number): string | undefined {
  const text = normalizeCodeText(pastedText);
  const listMatches = (pattern: string): string[] =>
    [...text.matchAll(new RegExp(pattern, 'gi'))].map(([, code = '']) => code).reverse();
  const hasDigit = (code: string): boolean => /\d/.test(code);
  const hasLetter = (code: string): boolean => /[A-Z]/.test(code);
  const isUppercase = (code: string): boolean => code === code.toUpperCase();

  const labeledCodes = listMatches(`${LABEL_PATTERN}${buildCodePattern(codeLength, '[ -]?')}`);
  const hyphenatedCodesAfterLabel = listMatches(
    `${LABEL_PATTERN}.{0,40}?${buildCodePattern(codeLength, '-')}`,
  ).filter(isUppercase);
  const allCodes = listMatches(buildCodePattern(codeLength, '-?'));
  const uppercaseCodes = allCodes.filter(isUppercase).reverse();
  const spacedCodes = listMatches(buildCodePattern(codeLength, ' ')).filter(isUppercase);
  return (
    labeledCodes.find(hasDigit) ??
    // One without a letter may be a phone number.
    hyphenatedCodesAfterLabel.find(hasLetter) ??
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
