import { addDays } from '../days';
import { getDayResult, getMonth, type MemberStatistics } from './memberStatistics';
import { getPeriod } from './periods';

/**
 * `getStreak` needs a member's latest documents up to the current month, at most this many. Of
 * three, the oldest ended a month ago or more, so it has its `openingStreak`.
 */
export const STREAK_DOCUMENT_COUNT = 3;

/** A time at which the month of `day` has ended in every time zone. */
export function getStreakCheckTime(day: string): number {
  return Date.parse(addDays(getPeriod('month', day).lastDay, 2));
}

/** The streak after the days of `statistics` up to `today`, starting from `openingStreak`. */
export function continueStreak(
  openingStreak: number,
  { days }: MemberStatistics,
  today: string,
): number {
  let streak = openingStreak;
  for (const day of Object.keys(days).sort()) {
    const result = getDayResult(days[day] ?? {}, day, today);
    if (result === 'incomplete') {
      streak = 0;
    } else if (result === 'done' && day <= today) {
      streak += 1;
    }
  }
  return streak;
}

/** `statistics` are one member's latest documents, in any order. */
export function getStreak(statistics: MemberStatistics[], today: string): number {
  const documents = statistics
    .filter(({ month }) => month <= getMonth(today))
    .sort((first, second) => (first.month < second.month ? -1 : 1));
  return documents.reduce(
    (streak, document) => continueStreak(streak, document, today),
    documents[0]?.openingStreak ?? 0,
  );
}
