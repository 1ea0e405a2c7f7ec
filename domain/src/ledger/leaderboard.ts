import dayjs from 'dayjs';
import type { Membership } from '../groups';
import type { LedgerEntry } from './ledgerEntry';

export type LeaderboardPeriod = 'week' | 'month';

export interface LeaderboardRow {
  membership: Membership;
  stars: number;
  /** From 1. Tied members share a rank and the next is skipped: 1, 1, 3. */
  rank: number;
}

/** Local midnight on this week's Monday or on the first of this month. */
export function getLeaderboardPeriodStart(period: LeaderboardPeriod, now: number): number {
  const today = dayjs(now);
  if (period === 'month') {
    return today.startOf('month').valueOf();
  }
  const daysSinceMonday = (today.day() + 6) % 7;
  return today.subtract(daysSinceMonday, 'day').startOf('day').valueOf();
}

/** The lower bound of a ledger query for both periods. A week can begin in the previous month. */
export function getLeaderboardQueryStart(now: number): number {
  return Math.min(getLeaderboardPeriodStart('week', now), getLeaderboardPeriodStart('month', now));
}

/** Ranks the active members by stars approved from `periodStart` on. Ties are in join order. */
export function buildLeaderboard(
  memberships: Membership[],
  entries: LedgerEntry[],
  periodStart: number,
): LeaderboardRow[] {
  const starsByUserId = new Map<string, number>();
  for (const { userId, reason, delta, at } of entries) {
    if (reason === 'approval' && at >= periodStart) {
      starsByUserId.set(userId, (starsByUserId.get(userId) ?? 0) + delta);
    }
  }

  const rows = memberships
    .filter(membership => membership.status === 'active')
    .map(membership => ({ membership, stars: starsByUserId.get(membership.userId) ?? 0 }))
    .sort((a, b) => b.stars - a.stars || a.membership.colorIndex - b.membership.colorIndex);
  return rows.map(row => ({
    ...row,
    rank: rows.findIndex(({ stars }) => stars === row.stars) + 1,
  }));
}
