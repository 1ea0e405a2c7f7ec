import { DAY_MS } from '@tallystar/domain';

export const PERIOD_END = Date.now() + 30 * DAY_MS;
export const NEXT_PERIOD_END = PERIOD_END + 30 * DAY_MS;
