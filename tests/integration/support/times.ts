import { DAY_MS } from '@tallystar/domain';

export const YESTERDAY = Date.now() - DAY_MS;
export const TOMORROW = Date.now() + DAY_MS;
