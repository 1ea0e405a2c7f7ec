import { expectStatistics } from '../statistics/expectStatistics';
import { listDocuments } from '../support/testBackend';

function sumField(documents, fieldName) {
  return documents.reduce((sum, document) => sum + document[fieldName], 0);
}

function expectMemberInvariant(membership, ledger) {
  const entries = ledger
    .filter(entry => entry.userId === membership.userId)
    .sort((a, b) => a.sequence - b.sequence);
  let runningBalance = 0;
  for (const entry of entries) {
    runningBalance += entry.delta;
    expect(entry.balanceAfter).toBe(runningBalance);
    expect(runningBalance).toBeGreaterThanOrEqual(0);
  }
  const { starBalance, earnedStars, spentStars, contributedStars } = membership;
  expect(starBalance).toBe(runningBalance);
  expect(starBalance).toBe(earnedStars - spentStars - contributedStars);
}

function expectPaidOnce({ id, state, approval }, ledger) {
  const entries = ledger.filter(entry => entry.refId === id);
  expect(sumField(entries, 'delta')).toBe(state === 'approved' ? approval.stars : 0);
}

/**
 * Asserts the ledger invariants on a group's documents, and returns those documents. It shares no
 * code with `auditBalances`, and sums the contributions themselves, not the rewards' totals.
 */
export async function expectInvariants({ groupId }) {
  const [memberships, ledger, rewards, contributions, redemptions, enrollments] = await Promise.all(
    ['memberships', 'ledger', 'rewards', 'contributions', 'redemptions', 'enrollments'].map(
      collectionName => listDocuments(collectionName, { groupId }),
    ),
  );

  memberships.forEach(membership => expectMemberInvariant(membership, ledger));
  enrollments.forEach(enrollment => expectPaidOnce(enrollment, ledger));
  await expectStatistics(groupId, ledger, enrollments);

  const earnings = ledger.filter(({ reason }) =>
    ['approval', 'reversal', 'adjustment'].includes(reason),
  );
  const activeRewardIds = rewards.filter(({ state }) => state === 'active').map(({ id }) => id);
  const activeContributions = contributions.filter(({ rewardId }) =>
    activeRewardIds.includes(rewardId),
  );
  const uncancelledRedemptions = redemptions.filter(({ state }) => state !== 'cancelled');
  expect(sumField(earnings, 'delta')).toBe(
    sumField(memberships, 'starBalance') +
      sumField(activeContributions, 'stars') +
      sumField(uncancelledRedemptions, 'stars'),
  );

  return { memberships, ledger, rewards, contributions, redemptions, enrollments };
}
