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
  isFuture: boolean;
}

export function listGridDays(
  statistics: MemberStatistics[],
  userId: string,
  { firstDay, lastDay }: DayRange,
  today: string,
): GridDay[] {
  return listDays(firstDay, lastDay).map(day => {
    const dayStatistics = getDayStatistics(statistics, userId, day);
    return {
      ...dayStatistics,
      day,
      result: getDayResult(dayStatistics, day, today),
      isFuture: day > today,
    };
  });
}

/** The unfinished work of past days that is not missed yet. */
function countOverdueWork(days: GridDay[]): number {
  const incompleteDays = days.filter(({ result }) => result === 'incomplete');
  const { dueCount, doneCount, missedCount } = sumCounts(incompleteDays);
  return dueCount - doneCount - missedCount;
}

/** "12 of 15 done · 2 missed · 1 overdue · 3 days away". */
export function summarizeDays(days: GridDay[]): string {
  const { dueCount, doneCount, missedCount } = sumCounts(days);
  const overdueCount = countOverdueWork(days);
  const absentCount = days.filter(({ result }) => result === 'absent').length;
  const summary = joinDetails(
    dueCount > 0 && `${formatNumber(doneCount)} of ${formatNumber(dueCount)} done`,
    missedCount > 0 && `${formatNumber(missedCount)} missed`,
    overdueCount > 0 && `${formatNumber(overdueCount)} overdue`,
    absentCount > 0 && (days.length === 1 ? 'away' : `${formatCount(absentCount, 'day')} away`),
  );
  return summary || 'nothing due';
}
