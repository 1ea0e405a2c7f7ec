import {
  getMonth,
  getPeriodTotals,
  sumCounts,
  ZERO_COUNTS,
  type StatisticsCounts,
} from '@tallystar/domain';
import { iteratePages } from '../database/iteratePages';
import { getMemberName, queryExportable, type Dataset, type ExportContext } from './dataset';

async function readTotals(context: ExportContext): Promise<Map<string, StatisticsCounts>> {
  const { database, firstDay, lastDay } = context;
  const query = queryExportable(context, database.memberStatistics)
    .where('month', '>=', getMonth(firstDay))
    .where('month', '<=', getMonth(lastDay))
    .orderBy('month', 'desc');

  const totalsByUserId = new Map<string, StatisticsCounts>();
  for await (const page of iteratePages(query)) {
    for (const statistics of page.map(snapshot => snapshot.data())) {
      const { userId } = statistics;
      const monthTotals = getPeriodTotals([statistics], { firstDay, lastDay });
      totalsByUserId.set(userId, sumCounts([totalsByUserId.get(userId) ?? {}, monthTotals]));
    }
  }
  return totalsByUserId;
}

export const MEMBERS_DATASET: Dataset = {
  fileLabel: 'member-totals',
  header: [
    'Member',
    'Tasks due',
    'Done',
    'Missed',
    'Tasks approved',
    'Stars earned',
    'Current balance',
  ],

  async readRows(context) {
    const totalsByUserId = await readTotals(context);

    const rows = context.memberships
      .filter(({ userId }) => context.userId === null || userId === context.userId)
      .filter(({ userId, status }) => status === 'active' || totalsByUserId.has(userId))
      .sort((first, second) => first.colorIndex - second.colorIndex)
      .map(({ userId, starBalance }) => {
        const totals = totalsByUserId.get(userId) ?? ZERO_COUNTS;
        return [
          getMemberName(context, userId),
          totals.dueCount,
          totals.doneCount,
          totals.missedCount,
          totals.approvalCount,
          totals.earnedStars,
          starBalance,
        ];
      });
    return { rows, nextCursor: null };
  },
};
