import { getEnrollmentId, getRewardStatus, getTaskBadge, parseStorageKey } from '@tallystar/domain';
import * as logger from 'firebase-functions/logger';
import sharp from 'sharp';
import { seedIfEmpty } from '../../../dev/seed/seedDemoData';
import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { auditBalances } from '../../../functions/src/ledger/auditBalances';
import { downloadPhoto } from '../../../functions/src/media/downloadPhoto';
import { backend, createTestGroup, database, listDocuments } from '../support/testBackend';

jest.mock('firebase-functions/logger');

// Just after midnight, the events of the last minutes are closest to those of the day before.
const NOW = new Date(2027, 2, 29, 0, 1).getTime();

describe('seedIfEmpty, on a project with a group but no login', () => {
  beforeAll(async () => {
    await createTestGroup({ name: 'Interrupted seed' });
    await seedIfEmpty(backend, NOW);
  }, 180_000);

  async function listGroupNames() {
    return (await listDocuments('groups', {})).map(({ name }) => name).sort();
  }

  it('replaces the existing documents', async () => {
    expect(await listGroupNames()).toEqual(['Garden club', 'Home']);
  });

  it('changes nothing on the next run', async () => {
    const expectedGroups = await listDocuments('groups', {});

    await seedIfEmpty(backend, NOW);

    expect(await listDocuments('groups', {})).toEqual(expectedGroups);
  });

  it('passes auditBalances', async () => {
    expect(await auditBalances(database, Date.now())).toEqual({
      processedCount: 2,
      failedCount: 0,
    });
    expect(logger.error).not.toHaveBeenCalled();
  });

  it('writes ledger rows whose running balances agree with their times', async () => {
    for (const { groupId, userId } of await listDocuments('memberships', {})) {
      const entries = await listDocuments('ledger', { groupId, userId });
      let expectedBalance = 0;
      for (const entry of entries.sort((first, second) => first.at - second.at)) {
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

  it('leaves a reward in each status', async () => {
    const rewards = await listDocuments('rewards', {});

    expect(new Set(rewards.map(reward => getRewardStatus(reward, NOW)))).toEqual(
      new Set([
        'available',
        'soldOut',
        'funded',
        'fulfilled',
        'expired',
        'refundPending',
        'refunded',
        'archived',
      ]),
    );
  });

  it('shows each task badge to at least one test login', async () => {
    const tasks = await listDocuments('tasks', {});
    const enrollments = await listDocuments('enrollments', {});

    const badges = TEST_LOGINS.flatMap(({ id: userId }) =>
      tasks.map(task => {
        const enrollment = enrollments.find(({ id }) => id === getEnrollmentId(task.id, userId));
        return getTaskBadge(task, userId, enrollment, NOW);
      }),
    );

    expect(new Set(badges)).toEqual(
      new Set([
        null,
        'enrolled',
        'sentBack',
        'submitted',
        'approved',
        'overdue',
        'full',
        'dueSoon',
        'inReview',
        'done',
        'missed',
        'archived',
      ]),
    );
  });

  it('stores the proof of a pending submission as a JPEG that an admin can download', async () => {
    const [{ submission }] = await listDocuments('enrollments', {
      state: 'submitted',
      userId: 'leo',
    });
    const { storageKey } = submission.photos[0];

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
