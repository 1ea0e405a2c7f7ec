import { getStreak, listDays, rebuildStatistics, STREAK_DOCUMENT_COUNT } from '@tallystar/domain';
import { carryOverStreaks } from '../../../functions/src/statistics/carryOverStreaks';
import { createMissedFixture } from '../enrollments/enrollmentFixtures';
import { database } from '../support/testBackend';
import { getEnrollment, runAsCreator } from '../tasks/taskFixtures';

const TODAY = '2100-12-31';
const NOW = Date.parse(`${TODAY}T20:00Z`);

/** Reads what the app reads. */
async function readStreak({ groupId, userId }) {
  const snapshot = await database.memberStatistics
    .where('groupId', '==', groupId)
    .where('userId', '==', userId)
    .orderBy('month', 'desc')
    .limit(STREAK_DOCUMENT_COUNT)
    .get();
  return getStreak(
    snapshot.docs.map(document => document.data()),
    TODAY,
  );
}

describe('365 days of daily work, of which only day 69 was missed', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createMissedFixture();
    const missedEnrollment = await getEnrollment(fixture);
    const enrollments = listDays('2100-01-01', TODAY).map(dueDay =>
      dueDay === missedEnrollment.dueDay
        ? missedEnrollment
        : { ...missedEnrollment, dueDay, state: 'approved' },
    );
    await Promise.all(
      rebuildStatistics(fixture.groupId, [], enrollments).map(document =>
        database.memberStatistics.doc(document.id).set(document),
      ),
    );
    await carryOverStreaks(database, NOW);
  });

  it('gives a streak of 296 from the latest documents alone', async () => {
    expect(await readStreak(fixture)).toBe(296);
  });

  it('gives a streak of 365 once that day is marked done', async () => {
    await runAsCreator(fixture, 'recordCompletion', { now: NOW });

    await carryOverStreaks(database, NOW);

    expect(await readStreak(fixture)).toBe(365);
  });

  it('leaves nothing to process for the next run', async () => {
    expect(await carryOverStreaks(database, NOW)).toEqual({ processedCount: 0, failedCount: 0 });
  });
});
