import { isDeepStrictEqual } from 'node:util';
import {
  addDays,
  getDay,
  getDayStatistics,
  getMonth,
  rebuildStatistics,
  sumCounts,
  type StatisticsCounts,
} from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { readQuery } from '../database/documents';
import { sumField } from '../database/sumField';

// Rebuilding all history every night would cost more each day. A day is rebuilt while it is
// recent, and once more after the last of its work can have become missed.
const AUDITED_DAY_OFFSETS = [0, -1, -9];

interface TotalMismatch {
  invariant: 'statisticsTotal';
  earnedStars: number;
  statisticsSum: number;
}

interface DayMismatch {
  invariant: 'statisticsDay';
  userId: string;
  day: string;
  storedCounts: StatisticsCounts;
  expectedCounts: StatisticsCounts;
}

export type StatisticsMismatch = TotalMismatch | DayMismatch;

async function listDayMismatches(context: GroupTransactionContext): Promise<DayMismatch[]> {
  const { database, transaction, group, now } = context;
  const days = AUDITED_DAY_OFFSETS.map(offset => addDays(getDay(now, group.timeZone), offset));
  const months = [...new Set(days.map(getMonth))];
  const [storedStatistics, entries, enrollments] = await Promise.all([
    readQuery(
      transaction,
      database.memberStatistics.where('groupId', '==', group.id).where('month', 'in', months),
    ),
    readQuery(
      transaction,
      database.ledger.where('groupId', '==', group.id).where('day', 'in', days),
    ),
    readQuery(
      transaction,
      database.enrollments.where('groupId', '==', group.id).where('dueDay', 'in', days),
    ),
  ]);

  const expectedStatistics = rebuildStatistics(group.id, entries, enrollments);
  const userIds = new Set([...storedStatistics, ...expectedStatistics].map(({ userId }) => userId));
  return [...userIds]
    .flatMap(userId =>
      days.map(day => ({
        invariant: 'statisticsDay' as const,
        userId,
        day,
        storedCounts: sumCounts([getDayStatistics(storedStatistics, userId, day)]),
        expectedCounts: sumCounts([getDayStatistics(expectedStatistics, userId, day)]),
      })),
    )
    .filter(({ storedCounts, expectedCounts }) => !isDeepStrictEqual(storedCounts, expectedCounts));
}

/** `earnedStars` is the sum of all of the group's approvals, reversals and adjustments. */
export async function listStatisticsMismatches(
  context: GroupTransactionContext,
  earnedStars: number,
): Promise<StatisticsMismatch[]> {
  const { database, transaction, group } = context;
  const [statisticsSum, dayMismatches] = await Promise.all([
    sumField(
      transaction,
      database.memberStatistics.where('groupId', '==', group.id),
      'earnedStars',
    ),
    listDayMismatches(context),
  ]);
  return statisticsSum === earnedStars
    ? dayMismatches
    : [{ invariant: 'statisticsTotal', earnedStars, statisticsSum }, ...dayMismatches];
}
