const PERCENT_FORMAT = new Intl.NumberFormat(undefined, { style: 'percent' });

/** "37%" for 0.37. */
export function formatPercent(fraction: number): string {
  return PERCENT_FORMAT.format(fraction);
}
