import type { EnrollmentState } from '../enrollments';
import type { LedgerEntry } from '../ledger';
import { getEnrolleeState, listEnrolleeIds, type Task } from '../tasks';
import { COUNT_NAMES, ZERO_COUNTS, type StatisticsCounts } from './memberStatistics';

/** Amounts to add to one member's day. */
export interface StatisticsChange {
  userId: string;
  day: string;
  counts: StatisticsCounts;
}

/** What an enrollment in `state` adds to its due day. */
export function getEnrollmentCounts(state: EnrollmentState): StatisticsCounts {
  switch (state) {
    case 'enrolled':
      return { ...ZERO_COUNTS, dueCount: 1 };
    case 'submitted':
    case 'approved':
      return { ...ZERO_COUNTS, dueCount: 1, doneCount: 1 };
    case 'missed':
      return { ...ZERO_COUNTS, dueCount: 1, missedCount: 1 };
    case 'withdrawn':
      return ZERO_COUNTS;
  }
}

/** What a ledger row adds to its `day`. */
export function getLedgerEntryCounts({ reason, delta }: LedgerEntry): StatisticsCounts {
  switch (reason) {
    case 'approval':
      return { ...ZERO_COUNTS, earnedStars: delta, approvalCount: 1 };
    case 'reversal':
      return { ...ZERO_COUNTS, earnedStars: delta, approvalCount: -1 };
    case 'adjustment':
      return { ...ZERO_COUNTS, earnedStars: delta };
    default:
      return ZERO_COUNTS;
  }
}

export function hasCounts(counts: StatisticsCounts): boolean {
  return COUNT_NAMES.some(name => counts[name] !== 0);
}

function subtractCounts(minuend: StatisticsCounts, subtrahend: StatisticsCounts): StatisticsCounts {
  const difference = { ...minuend };
  for (const name of COUNT_NAMES) {
    difference[name] -= subtrahend[name];
  }
  return difference;
}

function getTaskCounts(task: Task, userId: string, day: string): StatisticsCounts {
  const state = task.dueDay === day ? getEnrolleeState(task, userId) : null;
  return state ? getEnrollmentCounts(state) : ZERO_COUNTS;
}

/** What changes in the statistics when `storedTask` becomes `task`, by enrollees or by due day. */
export function listTaskStatisticsChanges(storedTask: Task, task: Task): StatisticsChange[] {
  const userIds = [...new Set([storedTask, task].flatMap(listEnrolleeIds))];
  const days = [...new Set([storedTask.dueDay, task.dueDay])].filter(day => day !== null);
  return userIds
    .flatMap(userId =>
      days.map(day => ({
        userId,
        day,
        counts: subtractCounts(
          getTaskCounts(task, userId, day),
          getTaskCounts(storedTask, userId, day),
        ),
      })),
    )
    .filter(({ counts }) => hasCounts(counts));
}
