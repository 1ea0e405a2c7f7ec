const PLAIN_DIGITS = /^\d+$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,'’\s])\d{3}(\1\d{3})*$/;
const DECIMAL_DIGIT = /\p{Nd}/u;
/** Such as the direction marks that surround a number copied from right-to-left text. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const ARABIC_DECIMAL_SEPARATORS = /\u066b/g;
const ARABIC_THOUSANDS_SEPARATORS = /\u066c/g;
const ARABIC_COMMAS = /\u060c/g;

/** Unicode encodes each script's digits as ten consecutive code points, from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let firstCodePoint = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(firstCodePoint - 1))) {
    firstCodePoint -= 1;
  }
  return (codePoint - firstCodePoint) % 10;
}

/** Trims a typed number, and converts the digits and separators of any script to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(FORMAT_CHARACTERS, '')
    .replace(/\p{Nd}/gu, digit => String(getDigitValue(digit)))
    .replace(ARABIC_DECIMAL_SEPARATORS, '.')
    .replace(ARABIC_THOUSANDS_SEPARATORS, "'")
    .replace(ARABIC_COMMAS, ',')
    .trim();
}

/** Reads a typed whole number, such as " 20 " or "1,000". Returns NaN for any other text. */
export function parseInteger(text: string): number {
  const normalizedText = normalizeDigits(text);
  return PLAIN_DIGITS.test(normalizedText) || GROUPED_DIGITS.test(normalizedText)
    ? Number(normalizedText.replace(/\D/g, ''))
    : NaN;
}
