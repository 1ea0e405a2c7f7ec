const PLAIN_DIGITS = /^\d+$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,'’\s])\d{3}(\1\d{3})*$/;

/** Reads a typed whole number, such as " 20 " or "1,000". Returns NaN for any other text. */
export function parseInteger(text: string): number {
  const normalizedText = text.normalize('NFKC').trim();
  return PLAIN_DIGITS.test(normalizedText) || GROUPED_DIGITS.test(normalizedText)
    ? Number(normalizedText.replace(/\D/g, ''))
    : NaN;
}
