// Constructing an Intl formatter is slow on Hermes, and lists format many numbers.
const NUMBER_FORMAT = new Intl.NumberFormat();
const MINUS_SIGN = '\u2212';

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "+20" or "−30". */
export function formatSignedNumber(value: number): string {
  return `${value < 0 ? MINUS_SIGN : '+'}${formatNumber(Math.abs(value))}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatStars(stars: number): string {
  return formatCount(stars, 'star');
}

/** `amount` is a decimal string with a point; `currency` is an ISO 4217 code. */
export function formatCash(amount: string, currency: string): string {
  const value = Number(amount);
  // The currency's default digits would pad "$5" and round 2.50 yen to 3.
  const fractionDigits = Number.isInteger(value) ? 0 : 2;
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(value);
}
