import { importSnapshot } from '../../fixtures/firestoreSnapshot';
import { buildGroup } from '../../support/buildGroup';
import { insertDocuments } from '../support/insertDocuments';
import { database, getDocument, listDocuments, runCommand } from '../support/testBackend';
import {
  CLUB_ID,
  findId,
  fixture,
  HOME_ID,
  loadDocuments,
  loadMigratedFixture,
  migrateDocuments,
  NOW,
  readAllDocuments,
} from './migrationFixtures';

const { firestore } = database;

/** The result of one undisturbed run. */
let expectedDocuments;

beforeAll(async () => {
  await loadMigratedFixture();
  expectedDocuments = await readAllDocuments();
});

beforeEach(() => loadDocuments());

afterEach(() => jest.restoreAllMocks());

/** Only the first `commitCount` transactions of the run commit. */
async function runInterruptedMigration(commitCount) {
  const runTransaction = firestore.runTransaction;
  let remainingCount = commitCount;
  const spy = jest.spyOn(firestore, 'runTransaction').mockImplementation(execute => {
    remainingCount -= 1;
    return remainingCount >= 0 ? runTransaction(execute) : Promise.reject(new Error('Interrupted'));
  });
  const [outcome] = await Promise.allSettled([migrateDocuments()]);
  spy.mockRestore();
  return { isComplete: outcome.status === 'fulfilled' && outcome.value.failures.length === 0 };
}

describe('a dry run', () => {
  it('changes nothing', async () => {
    await migrateDocuments({ isDryRun: true });

    expect(await readAllDocuments()).toEqual(fixture.documents);
  });

  it('counts the documents that a real run upgrades', async () => {
    const summary = await migrateDocuments({ isDryRun: true });

    expect(summary.upgradedCounts).toMatchObject({ groups: 4, tasks: 37, ledger: 22 });
    expect(await migrateDocuments()).toEqual(summary);
  });
});

describe('a repeated run', () => {
  it('changes nothing that commands have written since', async () => {
    await migrateDocuments();
    const groupId = HOME_ID;
    const taskId = findId('tasks', { title: 'Approved' });
    const decision = { groupId, taskId, userId: 'member', submissionNumber: 2 };
    await runCommand('admin', 'revokeApproval', decision, { now: NOW });
    await runCommand('admin', 'editGroup', { groupId, timeZone: 'Asia/Tokyo' }, { now: NOW });
    await runCommand('admin', 'createGroup', { name: 'New' }, { now: NOW });
    const documents = await readAllDocuments();

    expect(await migrateDocuments()).toEqual({ upgradedCounts: {}, failures: [] });
    expect(await readAllDocuments()).toEqual(documents);
  });

  it('upgrades and counts the format 1 documents that were written after the first', async () => {
    const taskId = findId('tasks', { title: 'Approved' });
    const lateIds = {
      tasks: taskId,
      enrollments: `${taskId}_member`,
      ledger: findId('ledger', { subjectId: taskId }),
    };
    for (const [name, id] of Object.entries(lateIds)) {
      await database[name].doc(id).delete();
    }
    await migrateDocuments();
    for (const [name, id] of Object.entries(lateIds)) {
      await importSnapshot(firestore, { [name]: { [id]: fixture.documents[name][id] } });
    }

    await migrateDocuments();

    expect(await readAllDocuments()).toEqual(expectedDocuments);
  });
});

describe('an interrupted run', () => {
  it('gives the same result when it is interrupted after every transaction', async () => {
    let runCount = 1;
    while (!(await runInterruptedMigration(1)).isComplete) {
      runCount += 1;
    }

    expect(runCount).toBeGreaterThan(10);
    expect(await readAllDocuments()).toEqual(expectedDocuments);
  });

  it('resumes after its last whole page of 200 groups', async () => {
    await loadDocuments({});
    await insertDocuments('groups', 201, buildGroup());
    function interruptOnLastGroup(finishedGroupCount) {
      if (finishedGroupCount === 201) {
        throw new Error('Interrupted');
      }
    }
    await expect(migrateDocuments({ onProgress: interruptOnLastGroup })).rejects.toThrow(
      'Interrupted',
    );
    const onProgress = jest.fn();

    await migrateDocuments({ onProgress });

    expect(onProgress.mock.calls).toEqual([[1, 1]]);
  });
});

it('reports a group with a corrupt document, and upgrades the others', async () => {
  await firestore.doc('enrollments/corrupt').set({ groupId: CLUB_ID, taskId: 'missing' });

  const { failures } = await migrateDocuments();

  expect(failures).toMatchObject([{ groupId: CLUB_ID }]);
  expect((await readAllDocuments()).ledger).toEqual(expectedDocuments.ledger);
});

it('splits a long history into transactions of at most 50 documents', async () => {
  await migrateDocuments();
  const entry = { groupId: CLUB_ID, userId: 'member', reason: 'approval', refId: 'none', delta: 1 };
  await insertDocuments('ledger', 230, { ...entry, at: NOW });
  const runTransaction = jest.spyOn(firestore, 'runTransaction');

  await migrateDocuments();

  expect(runTransaction).toHaveBeenCalledTimes(5);
  expect(await listDocuments('memberStatistics', { groupId: CLUB_ID })).toMatchObject([
    { earnedStars: 230 },
  ]);
});

it("marks all but a group's newest 100 messages as read", async () => {
  const message = { groupId: CLUB_ID, channelId: CLUB_ID, senderId: 'admin' };
  await insertDocuments('messages', 1, { ...message, sentAt: NOW - 1 });
  await insertDocuments('messages', 100, { ...message, sentAt: NOW });

  await migrateDocuments();

  expect((await getDocument('readMarks', `member_${CLUB_ID}`)).groupReadTime).toBe(NOW - 1);
});
