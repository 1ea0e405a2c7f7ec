import { buildMembership } from '../../../tests/support/buildMembership';
import { buildStatistics } from '../../../tests/support/buildStatistics';
import { getPeriodTotals, listStarShares } from './periodTotals';

const WEEK = { firstDay: '2026-12-28', lastDay: '2027-01-03' };

it('sums only the days of the range, across two months', () => {
  const statistics = [
    buildStatistics({ '2026-12-27': { doneCount: 1 }, '2026-12-28': { doneCount: 2 } }),
    buildStatistics({ '2027-01-03': { doneCount: 4 }, '2027-01-04': { doneCount: 8 } }),
  ];

  expect(getPeriodTotals(statistics, WEEK).doneCount).toBe(6);
});

describe('listStarShares', () => {
  const MEMBERSHIPS = ['a', 'b', 'c'].map((userId, colorIndex) =>
    buildMembership({ userId, colorIndex }),
  );

  function listRows(starsByUserId, memberships = MEMBERSHIPS) {
    const statistics = Object.entries(starsByUserId).map(([userId, earnedStars]) =>
      buildStatistics({ [WEEK.firstDay]: { earnedStars } }, { userId }),
    );
    return listStarShares(memberships, statistics, WEEK).map(row => ({
      ...row,
      userId: row.membership.userId,
    }));
  }

  it('orders the members by their share of the stars', () => {
    expect(listRows({ a: 10, c: 30 })).toMatchObject([
      { userId: 'c', earnedStars: 30, fraction: 0.75 },
      { userId: 'a', earnedStars: 10, fraction: 0.25 },
      { userId: 'b', earnedStars: 0, fraction: 0 },
    ]);
  });

  it('gives tied members one rank, in join order, and skips the next', () => {
    expect(listRows({ a: 5, b: 20, c: 20 }, [...MEMBERSHIPS].reverse())).toMatchObject([
      { rank: 1, userId: 'b' },
      { rank: 1, userId: 'c' },
      { rank: 3, userId: 'a' },
    ]);
  });

  it('gives no share to a member with a negative total', () => {
    expect(listRows({ a: 10, b: -5 }).map(({ fraction }) => fraction)).toEqual([1, 0, 0]);
  });

  it('omits a former member', () => {
    expect(listRows({ a: 20 }, [buildMembership({ userId: 'a', status: 'former' })])).toEqual([]);
  });
});
