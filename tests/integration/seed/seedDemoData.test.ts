import { getRewardStatus, getStreak, parseStorageKey } from '@tallystar/domain';
import * as logger from 'firebase-functions/logger';
import sharp from 'sharp';
import { seedIfEmpty } from '../../../dev/seed/seedDemoData';
import { auditBalances } from '../../../functions/src/ledger/auditBalances';
import { downloadPhoto } from '../../../functions/src/media/downloadPhoto';
import {
  backend,
  createTestGroup,
  database,
  getDocument,
  listDocuments,
} from '../support/testBackend';

jest.mock('firebase-functions/logger');

// The hardest case: today has one minute, and the history crosses a month's end and a clock change.
const TODAY = '2027-04-01';
const NOW = new Date(`${TODAY}T00:01`).getTime();

describe('seedIfEmpty, after an interrupted seed', () => {
  beforeAll(async () => {
    await createTestGroup({ name: 'Interrupted seed' });
    await backend.auth.createUser({ uid: 'managedUser' });
    await seedIfEmpty(backend, NOW);
  }, 180_000);

  async function listGroupNames() {
    return (await listDocuments('groups', {})).map(({ name }) => name).sort();
  }

  it('replaces the existing documents', async () => {
    expect(await listGroupNames()).toEqual(['Flat 4B', 'Garden club', 'Home']);
  });

  it('changes nothing on the next run', async () => {
    const expectedGroups = await listDocuments('groups', {});

    await seedIfEmpty(backend, NOW);

    expect(await listDocuments('groups', {})).toEqual(expectedGroups);
  });

  it('passes auditBalances', async () => {
    expect(await auditBalances(database, NOW)).toEqual({
      processedCount: 3,
      failedCount: 0,
    });
    expect(logger.error).not.toHaveBeenCalled();
  });

  it('writes ledger rows whose running balances agree with their times', async () => {
    for (const { groupId, userId } of await listDocuments('memberships', {})) {
      const entries = await listDocuments('ledger', { groupId, userId });
      let expectedBalance = 0;
      for (const entry of entries.sort(
        (first, second) => first.at - second.at || first.sequence - second.sequence,
      )) {
        expectedBalance += entry.delta;
        expect(entry).toMatchObject({ balanceAfter: expectedBalance });
      }
    }
  });

  it.each([
    ['ledger', 'at'],
    ['messages', 'sentAt'],
    ['notifications', 'createdAt'],
  ])('dates nothing in %s in the future', async (collectionName, fieldName) => {
    const documents = await listDocuments(collectionName, {});

    expect(documents).not.toEqual([]);
    expect(documents.filter(document => document[fieldName] > NOW)).toEqual([]);
  });

  it('leaves a reward in each status except refundPending', async () => {
    const rewards = await listDocuments('rewards', {});

    expect(new Set(rewards.map(reward => getRewardStatus(reward, NOW)))).toEqual(
      new Set(['available', 'soldOut', 'funded', 'fulfilled', 'expired', 'refunded', 'archived']),
    );
  });

  it.each([
    ['Leo', 6],
    ['Mia', 12],
  ])('gives %s a streak of %d days', async (displayName, expectedStreak) => {
    const [{ userId }] = await listDocuments('memberships', { displayName });
    const statistics = await listDocuments('memberStatistics', { userId });
    statistics.sort((first, second) => second.month.localeCompare(first.month));

    expect(getStreak(statistics, TODAY)).toBe(expectedStreak);
  });

  it("leaves Leo's day with work that is to do, waiting and paid", async () => {
    const enrollments = await listDocuments('enrollments', { userId: 'leo', dueDay: TODAY });

    expect(new Set(enrollments.map(({ state }) => state))).toEqual(
      new Set(['enrolled', 'submitted', 'approved']),
    );
  });

  it.each(['Leo', 'Mia', 'Theo'])('pins a goal that %s cannot afford yet', async displayName => {
    const [{ pinnedRewardId, starBalance }] = await listDocuments('memberships', { displayName });

    expect((await getDocument('rewards', pinnedRewardId)).cost).toBeGreaterThan(starBalance);
  });

  it('stores the proof of a pending submission as a JPEG that an admin can download', async () => {
    const enrollments = await listDocuments('enrollments', { state: 'submitted', userId: 'leo' });
    const [{ storageKey }] = enrollments.flatMap(({ submission }) => submission.photos);

    const bytes = await downloadPhoto(
      {
        database,
        userId: 'maya',
        authenticatedAt: NOW,
        storageKey,
        keyFields: parseStorageKey(storageKey),
        now: NOW,
      },
      'full',
    );

    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 1200 });
  });
});
