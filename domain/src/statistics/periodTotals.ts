import { includesDay, type DayRange } from '../days';
import type { Membership } from '../groups';
import { sumCounts, type MemberStatistics, type StatisticsCounts } from './memberStatistics';

export interface StarShare {
  membership: Membership;
  /** Negative when adjustments took more than was earned in the period. */
  earnedStars: number;
  /** From 0 to 1, of the stars of the members who gained any. */
  fraction: number;
  /** From 1. Tied members share a rank and the next is skipped: 1, 1, 3. */
  rank: number;
}

/** The totals of all members in `statistics`. */
export function getPeriodTotals(statistics: MemberStatistics[], range: DayRange): StatisticsCounts {
  return sumCounts(
    statistics
      .flatMap(({ days }) => Object.entries(days))
      .filter(([day]) => includesDay(range, day))
      .map(([, counts]) => counts),
  );
}

export function getMemberTotals(
  statistics: MemberStatistics[],
  userId: string,
  range: DayRange,
): StatisticsCounts {
  const memberStatistics = statistics.filter(document => document.userId === userId);
  return getPeriodTotals(memberStatistics, range);
}

/** Ranks the active members by the stars that they earned within `range`. Ties are in join order. */
export function listStarShares(
  memberships: Membership[],
  statistics: MemberStatistics[],
  range: DayRange,
): StarShare[] {
  const rows = memberships
    .filter(({ status }) => status === 'active')
    .map(membership => ({
      membership,
      earnedStars: getMemberTotals(statistics, membership.userId, range).earnedStars,
    }))
    .sort(
      (first, second) =>
        second.earnedStars - first.earnedStars ||
        first.membership.colorIndex - second.membership.colorIndex,
    );
  const totalStars = rows.reduce((sum, { earnedStars }) => sum + Math.max(earnedStars, 0), 0);
  return rows.map(row => ({
    ...row,
    fraction: row.earnedStars > 0 ? row.earnedStars / totalStars : 0,
    rank: rows.findIndex(({ earnedStars }) => earnedStars === row.earnedStars) + 1,
  }));
}
