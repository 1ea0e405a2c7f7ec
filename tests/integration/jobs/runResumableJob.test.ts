import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { JOB_CONCURRENCY } from '../../../functions/src/jobs/processDocuments';
import { runResumableJob } from '../../../functions/src/jobs/runResumableJob';
import { insertDocuments } from '../support/insertDocuments';
import { database } from '../support/testBackend';

jest.mock('firebase-functions/logger');

/** One full page of 200, and a partial one. */
const DOCUMENT_COUNT = 250;

let job;

beforeAll(() => insertDocuments('tasks', DOCUMENT_COUNT, { deadline: 1 }));

beforeEach(() => {
  const query = database.tasks.where('deadline', '<=', Timestamp.fromMillis(1));
  job = { name: randomUUID(), query, orderField: 'deadline' };
});

async function listProcessedIds(options = {}) {
  const ids = [];
  await runResumableJob(database, { ...job, ...options }, async ({ id }) => ids.push(id));
  return ids;
}

it('continues where the previous run reached its time limit', async () => {
  const firstIds = await listProcessedIds({ timeLimitMs: 0 });
  const secondIds = await listProcessedIds();

  expect([firstIds.length, secondIds.length]).toEqual([200, 50]);
  expect(new Set([...firstIds, ...secondIds]).size).toBe(DOCUMENT_COUNT);
});

it('starts over after a run that reached the end', async () => {
  await listProcessedIds();

  expect(await listProcessedIds()).toHaveLength(DOCUMENT_COUNT);
});

it('has at most JOB_CONCURRENCY documents in progress', async () => {
  const activeCounts = [];
  let activeCount = 0;

  await runResumableJob(database, job, async () => {
    activeCount += 1;
    activeCounts.push(activeCount);
    await setImmediate();
    activeCount -= 1;
  });

  expect(Math.max(...activeCounts)).toBe(JOB_CONCURRENCY);
});

it('logs a failing document and processes the others', async () => {
  const processDocument = jest.fn().mockRejectedValueOnce(new Error('Injected failure'));

  const summary = await runResumableJob(database, job, processDocument);

  expect(summary).toEqual({ processedCount: DOCUMENT_COUNT - 1, failedCount: 1 });
  expect(logger.error).toHaveBeenCalledTimes(1);
});
