import type { BillingPeriod } from './BillingService';

const UNITS_BY_DESIGNATOR: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export function parseBillingPeriod(period: string): BillingPeriod {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(period) ?? [];
  const unit = UNITS_BY_DESIGNATOR[designator];
  if (!unit) {
    throw new Error(`period=${period} is not an ISO 8601 duration of one unit`);
  }
  return { count: Number(count), unit };
}
