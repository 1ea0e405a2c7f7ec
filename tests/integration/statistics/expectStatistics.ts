import { hasCounts, rebuildStatistics, sumCounts } from '@tallystar/domain';
import { listDocuments } from '../support/testBackend';

/** Omits days and totals that are zero, which a stored document may or may not have. */
function flattenCounts(statistics) {
  const dayCounts = statistics
    .flatMap(({ id, days }) =>
      Object.keys(days).map(day => [`${id} ${day}`, sumCounts([days[day]])]),
    )
    .filter(([, counts]) => hasCounts(counts));
  const monthTotals = statistics
    .filter(({ earnedStars }) => earnedStars)
    .map(({ id, earnedStars }) => [id, earnedStars]);
  return Object.fromEntries([...dayCounts, ...monthTotals]);
}

/** Asserts that a group's stored statistics equal those that its ledger and enrollments imply. */
export async function expectStatistics(groupId, ledger, enrollments) {
  expect(flattenCounts(await listDocuments('memberStatistics', { groupId }))).toEqual(
    flattenCounts(rebuildStatistics(groupId, ledger, enrollments)),
  );
}
