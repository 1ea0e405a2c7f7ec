export interface StatisticsCounts {
  /** Enrollments that are due and not withdrawn. */
  dueCount: number;
  /** Those of `dueCount` that are submitted or approved. */
  doneCount: number;
  /** Those of `dueCount` that are missed. */
  missedCount: number;
  /** Approvals less their reversals, whenever the work was due. */
  approvalCount: number;
  /** The stars of approvals, their reversals and adjustments. */
  earnedStars: number;
}

export interface DayStatistics extends StatisticsCounts {
  isMemberAbsent: boolean;
  isGroupAbsent: boolean;
}

/** One member's month. Commands add to it without reading it, so a zero may be omitted. */
export interface MemberStatistics {
  id: string;
  groupId: string;
  userId: string;
  /** `YYYY-MM`. */
  month: string;
  /** By `YYYY-MM-DD` in the group's time zone. */
  days: Record<string, Partial<DayStatistics>>;
  /** The sum over `days`, stored so that the audit can aggregate it. */
  earnedStars?: number;
  /** The member's streak before this month. `carryOverStreaks` sets it once the month has ended. */
  openingStreak?: number;
  /** When `carryOverStreaks` next looks at the member. Null until the month changes again. */
  streakCheckAt?: number | null;
}

export const ZERO_COUNTS: StatisticsCounts = {
  dueCount: 0,
  doneCount: 0,
  missedCount: 0,
  approvalCount: 0,
  earnedStars: 0,
};

export const COUNT_NAMES = Object.keys(ZERO_COUNTS) as (keyof StatisticsCounts)[];

export function getMonth(day: string): string {
  return day.slice(0, 'YYYY-MM'.length);
}

export function getStatisticsId(groupId: string, userId: string, month: string): string {
  return `${groupId}_${userId}_${month}`;
}

export function sumCounts(countsList: Partial<StatisticsCounts>[]): StatisticsCounts {
  const sums = { ...ZERO_COUNTS };
  for (const counts of countsList) {
    for (const name of COUNT_NAMES) {
      sums[name] += counts[name] ?? 0;
    }
  }
  return sums;
}

/** `statistics` may hold any members and months. A day that is not in it has only zeros. */
export function getDayStatistics(
  statistics: MemberStatistics[],
  userId: string,
  day: string,
): DayStatistics {
  const month = getMonth(day);
  const document = statistics.find(other => other.userId === userId && other.month === month);
  return { ...ZERO_COUNTS, isMemberAbsent: false, isGroupAbsent: false, ...document?.days[day] };
}

/** `pending` and `incomplete` are unfinished days, before and after their end. */
export type DayResult = 'absent' | 'nothingDue' | 'done' | 'pending' | 'incomplete';

export function getDayResult(
  { isMemberAbsent, isGroupAbsent, dueCount = 0, doneCount = 0 }: Partial<DayStatistics>,
  day: string,
  today: string,
): DayResult {
  if (isMemberAbsent || isGroupAbsent) {
    return 'absent';
  }
  if (dueCount === 0) {
    return 'nothingDue';
  }
  if (doneCount === dueCount) {
    return 'done';
  }
  return day < today ? 'incomplete' : 'pending';
}
