import { buildStatistics } from '../../../tests/support/buildStatistics';
import { addDays } from '../days';
import { getStreak } from './streaks';

const DONE = { dueCount: 2, doneCount: 2 };
const UNFINISHED = { dueCount: 2, doneCount: 1 };
const ABSENT = { isMemberAbsent: true };
const NOTHING_DUE = { earnedStars: 5 };

/** `dayCounts` are consecutive days, of which the last is today. */
function getStreakAfter(dayCounts) {
  const entries = dayCounts.map((counts, index) => [addDays('2027-01-01', index), counts]);
  const [today] = entries.at(-1);
  return getStreak([buildStatistics(Object.fromEntries(entries))], today);
}

it.each([
  [
    '5 finished days, 2 absent days and a finished day',
    [...Array(5).fill(DONE), ABSENT, ABSENT, DONE],
    6,
  ],
  ['a weekly task that was done twice', [DONE, ...Array(6).fill(NOTHING_DUE), DONE], 2],
  ['2 finished days and an unfinished today', [DONE, DONE, UNFINISHED], 2],
  ['an unfinished yesterday', [DONE, UNFINISHED, NOTHING_DUE], 0],
  ['a finished day that follows an unfinished one', [DONE, UNFINISHED, DONE], 1],
  [
    'a finished day and work done during a group absence',
    [DONE, { ...DONE, isGroupAbsent: true }],
    1,
  ],
])('counts the streak after %s', (_, dayCounts, expectedStreak) => {
  expect(getStreakAfter(dayCounts)).toBe(expectedStreak);
});

it('does not count work that was finished early until its due day', () => {
  expect(getStreak([buildStatistics({ '2027-01-09': DONE })], '2027-01-08')).toBe(0);
});

it("continues from the oldest document's opening streak, so a recent repair counts at once", () => {
  const statistics = [
    buildStatistics({ '2027-02-01': DONE }, { openingStreak: 0 }),
    buildStatistics({ '2027-01-31': DONE }, { openingStreak: 300 }),
  ];

  expect(getStreak(statistics, '2027-02-01')).toBe(302);
});
