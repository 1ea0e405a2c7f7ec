import { formatNumber } from './formatNumbers';

/** "30+" while the list may have another page. */
export function formatPagedCount(loadedCount: number, hasMore: boolean): string {
  return `${formatNumber(loadedCount)}${hasMore ? '+' : ''}`;
}
