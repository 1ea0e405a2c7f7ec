import { randomUUID } from 'node:crypto';
import { createKeyedQueue, MINUTE_MS } from '@tallystar/domain';
import { countAttempt, readWithRateLimit } from '../../../functions/src/rateLimits/rateLimits';
import { collectOutcomes, createUser, database } from '../support/testBackend';

const NOW = Date.UTC(2030, 0, 1);
const RATE_LIMIT = { name: 'test', maxAttempts: 2, windowMs: 10 * MINUTE_MS };

function countAttemptAt(now, key) {
  return countAttempt({ database, now }, RATE_LIMIT, key);
}

function readUser(key, userId, enqueue = database.enqueue) {
  const context = { database: { ...database, enqueue }, now: NOW };
  return readWithRateLimit(context, RATE_LIMIT, key, database.users.doc(userId));
}

async function createExhaustedKey() {
  const key = randomUUID();
  await countAttemptAt(NOW, key);
  await countAttemptAt(NOW, key);
  return key;
}

describe('countAttempt', () => {
  it('rejects a third attempt with the minutes until the window ends', async () => {
    const key = await createExhaustedKey();

    await expect(countAttemptAt(NOW + 3.5 * MINUTE_MS, key)).rejects.toMatchObject({
      code: 'RATE_LIMITED',
      details: { retryAfterMinutes: 7 },
    });
  });

  it('starts a new window after 10 minutes', async () => {
    const key = await createExhaustedKey();

    expect(await countAttemptAt(NOW + 10 * MINUTE_MS, key)).toMatchObject({ attemptCount: 1 });
  });

  it('counts each key separately', async () => {
    await createExhaustedKey();

    expect(await countAttemptAt(NOW, randomUUID())).toMatchObject({ attemptCount: 1 });
  });

  it('allows 2 of 50 simultaneous attempts', async () => {
    const key = randomUUID();

    const outcomes = await collectOutcomes(
      Array.from({ length: 50 }, () => countAttemptAt(NOW, key)),
    );

    expect(outcomes.sort()).toEqual(['OK', 'OK', ...Array(48).fill('RATE_LIMITED')]);
  });

  it('stores only a digest, a count and a Timestamp for the TTL policy', async () => {
    const { id } = await countAttemptAt(NOW, 'sam@example.com');

    const { expiresAt, ...fields } = (
      await database.firestore.doc(`rateLimits/${id}`).get()
    ).data();
    expect(id).toMatch(/^[0-9a-f]{32}$/);
    expect(fields).toEqual({ attemptCount: 1 });
    expect(expiresAt.toMillis()).toBe(NOW + 10 * MINUTE_MS);
  });
});

describe('readWithRateLimit', () => {
  it('does not count reads that find the document', async () => {
    const key = randomUUID();
    const userId = await createUser('Sam');
    await readUser(key, userId);
    await readUser(key, userId);

    expect(await readUser(key, userId)).toMatchObject({ displayName: 'Sam' });
  });

  it('rejects an existing id after two misses, even with a hit between them', async () => {
    const key = randomUUID();
    const userId = await createUser();
    await readUser(key, 'missing');
    await readUser(key, userId);
    await readUser(key, 'missing');

    await expect(readUser(key, userId)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  it('allows 50 simultaneous reads that find the document', async () => {
    const key = randomUUID();
    const userId = await createUser();

    const outcomes = await collectOutcomes(Array.from({ length: 50 }, () => readUser(key, userId)));

    expect(outcomes).toEqual(Array(50).fill('OK'));
  });

  it('allows two of three simultaneous misses that reach separate instances', async () => {
    const key = randomUUID();

    const outcomes = await collectOutcomes(
      ['a', 'b', 'c'].map(userId => readUser(key, userId, createKeyedQueue())),
    );

    expect(outcomes.sort()).toEqual(['OK', 'OK', 'RATE_LIMITED']);
  });
});
