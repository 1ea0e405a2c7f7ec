import {
  buildLeaderboard,
  getLeaderboardPeriodStart,
  getLeaderboardQueryStart,
} from './leaderboard';

// Date.parse reads a date and time without an offset as local time.

describe('getLeaderboardPeriodStart', () => {
  it.each([
    ['week', '2027-01-11T00:00', '2027-01-11T00:00'],
    ['week', '2027-01-17T23:59', '2027-01-11T00:00'],
    ['week', '2027-03-28T12:00', '2027-03-22T00:00'],
    ['month', '2027-01-31T23:59', '2027-01-01T00:00'],
  ])('starts the %s of %s at %s', (period, now, expected) => {
    expect(getLeaderboardPeriodStart(period, Date.parse(now))).toBe(Date.parse(expected));
  });
});

describe('getLeaderboardQueryStart', () => {
  it.each([
    ['2027-01-02T12:00', '2026-12-28T00:00'],
    ['2027-01-20T12:00', '2027-01-01T00:00'],
  ])('at %s reaches back to %s', (now, expected) => {
    expect(getLeaderboardQueryStart(Date.parse(now))).toBe(Date.parse(expected));
  });
});

describe('buildLeaderboard', () => {
  const PERIOD_START = 1000;
  const MEMBERSHIPS = ['a', 'b', 'c'].map((userId, colorIndex) => ({
    userId,
    colorIndex,
    status: 'active',
  }));

  function buildEntry(userId, delta, fields = {}) {
    return { userId, delta, reason: 'approval', at: PERIOD_START, ...fields };
  }

  function listRows(entries, memberships = MEMBERSHIPS) {
    return buildLeaderboard(memberships, entries, PERIOD_START).map(
      ({ rank, membership, stars }) => ({ rank, userId: membership.userId, stars }),
    );
  }

  it('ranks members by the sum of their approvals', () => {
    expect(listRows([buildEntry('a', 25), buildEntry('c', 20), buildEntry('c', 10)])).toEqual([
      { rank: 1, userId: 'c', stars: 30 },
      { rank: 2, userId: 'a', stars: 25 },
      { rank: 3, userId: 'b', stars: 0 },
    ]);
  });

  it('gives tied members one rank, in join order, and skips the next', () => {
    const entries = [buildEntry('c', 20), buildEntry('b', 20), buildEntry('a', 5)];

    expect(listRows(entries, [...MEMBERSHIPS].reverse())).toMatchObject([
      { rank: 1, userId: 'b' },
      { rank: 1, userId: 'c' },
      { rank: 3, userId: 'a' },
    ]);
  });

  it.each([
    ['redeem', -10],
    ['contribution', -10],
    ['refund', 10],
  ])('ignores a %s row of %d', (reason, delta) => {
    expect(listRows([buildEntry('a', 20), buildEntry('a', delta, { reason })])[0].stars).toBe(20);
  });

  it('ignores an approval before the period', () => {
    expect(listRows([buildEntry('a', 20, { at: PERIOD_START - 1 })])[0].stars).toBe(0);
  });

  it('omits a former member', () => {
    expect(listRows([buildEntry('a', 20)], [{ userId: 'a', status: 'former' }])).toEqual([]);
  });
});
