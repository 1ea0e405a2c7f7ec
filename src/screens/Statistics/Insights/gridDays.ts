import {
  getDayResult,
  getDayStatistics,
  listDays,
  sumCounts,
  type DayRange,
  type DayResult,
  type DayStatistics,
  type MemberStatistics,
} from '@tallystar/domain';
import { formatCount, formatNumber, joinDetails } from '../../../format';

export interface GridDay extends DayStatistics {
  day: string;
  result: DayResult;
}

export function listGridDays(
  statistics: MemberStatistics[],
  userId: string,
  { firstDay, lastDay }: DayRange,
  today: string,
): GridDay[] {
  return listDays(firstDay, lastDay).map(day => {
    const dayStatistics = getDayStatistics(statistics, userId, day);
    return { ...dayStatistics, day, result: getDayResult(dayStatistics, day, today) };
  });
}

/** "12 of 15 done · 2 missed · 3 days away". */
export function summarizeDays(days: GridDay[]): string {
  const { dueCount, doneCount, missedCount } = sumCounts(days);
  const absentCount = days.filter(({ result }) => result === 'absent').length;
  const summary = joinDetails(
    dueCount > 0 && `${formatNumber(doneCount)} of ${formatNumber(dueCount)} done`,
    missedCount > 0 && `${formatNumber(missedCount)} missed`,
    absentCount > 0 && (days.length === 1 ? 'away' : `${formatCount(absentCount, 'day')} away`),
  );
  return summary || 'nothing due';
}
