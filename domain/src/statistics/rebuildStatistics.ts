import type { Enrollment } from '../enrollments';
import type { LedgerEntry } from '../ledger';
import { getMonth, getStatisticsId, sumCounts, type MemberStatistics } from './memberStatistics';
import {
  getEnrollmentCounts,
  getLedgerEntryCounts,
  hasCounts,
  type StatisticsChange,
} from './statisticsChanges';
import { getStreakCheckTime } from './streaks';

/** The document that holds `day`, without any counts. */
export function buildEmptyStatistics(
  groupId: string,
  userId: string,
  day: string,
): MemberStatistics {
  const month = getMonth(day);
  return {
    id: getStatisticsId(groupId, userId, month),
    groupId,
    userId,
    month,
    days: {},
    streakCheckAt: getStreakCheckTime(day),
  };
}

/** The statistics that a group's ledger rows and enrollments imply. They hold no absences. */
export function rebuildStatistics(
  groupId: string,
  entries: LedgerEntry[],
  enrollments: Enrollment[],
): MemberStatistics[] {
  const changes: StatisticsChange[] = [
    ...entries.map(entry => ({
      userId: entry.userId,
      day: entry.day,
      counts: getLedgerEntryCounts(entry),
    })),
    ...enrollments.flatMap(({ userId, dueDay, state }) =>
      dueDay === null ? [] : { userId, day: dueDay, counts: getEnrollmentCounts(state) },
    ),
  ];

  const documentsById = new Map<string, MemberStatistics>();
  for (const { userId, day, counts } of changes.filter(change => hasCounts(change.counts))) {
    const emptyDocument = buildEmptyStatistics(groupId, userId, day);
    const document = documentsById.get(emptyDocument.id) ?? emptyDocument;
    document.days[day] = sumCounts([document.days[day] ?? {}, counts]);
    document.earnedStars = (document.earnedStars ?? 0) + counts.earnedStars;
    documentsById.set(document.id, document);
  }
  return [...documentsById.values()];
}
