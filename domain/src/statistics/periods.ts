import { DAYS_PER_WEEK } from '../common';
import { addDays, listDays, type DayRange } from '../days';
import { getMonth } from './memberStatistics';

const MAX_DAYS_PER_MONTH = 31;

export type PeriodType = 'week' | 'month';

export interface Period extends DayRange {
  type: PeriodType;
}

/** The week, from Monday, or the month that contains `day`. */
export function getPeriod(type: PeriodType, day: string): Period {
  if (type === 'week') {
    const daysSinceMonday = (new Date(day).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
    const firstDay = addDays(day, -daysSinceMonday);
    return { type, firstDay, lastDay: addDays(firstDay, DAYS_PER_WEEK - 1) };
  }
  const firstDay = `${getMonth(day)}-01`;
  const nextMonth = getMonth(addDays(firstDay, MAX_DAYS_PER_MONTH));
  return { type, firstDay, lastDay: addDays(`${nextMonth}-01`, -1) };
}

export function getPreviousPeriod({ type, firstDay }: Period): Period {
  return getPeriod(type, addDays(firstDay, -1));
}

export function getNextPeriod({ type, lastDay }: Period): Period {
  return getPeriod(type, addDays(lastDay, 1));
}

/** The one or two months whose documents cover `period`. */
export function listPeriodMonths({ firstDay, lastDay }: Period): string[] {
  return [...new Set([getMonth(firstDay), getMonth(lastDay)])];
}

/** The weeks of `period`, the first and last cut to its bounds. */
export function listPeriodWeeks(period: Period): DayRange[] {
  return listDays(period.firstDay, period.lastDay)
    .filter(day => day === period.firstDay || day === getPeriod('week', day).firstDay)
    .map(firstDay => {
      const { lastDay } = getPeriod('week', firstDay);
      return { firstDay, lastDay: lastDay < period.lastDay ? lastDay : period.lastDay };
    });
}
