import { DAY_MS } from '@tallystar/domain';
import { createTestServices } from '../../../tests/support/testServices';
import { openTestSession } from '../../../tests/support/testSession';
import { CACHE_SAVE_DELAY_MS } from './queryCacheListeners';
import { selectQueryResults } from './queryCacheSelectors';
import { LISTENER_IDLE_TIMEOUT_MS, subscribeToQuery } from './querySubscriptions';
import { MAX_RESULT_BYTES } from './truncateResult';

let services;
let store;

/** Returns the function that unsubscribes. */
async function receiveDocuments(query, documents) {
  services.database.setQueryResult(query, documents);
  const unsubscribe = store.dispatch(subscribeToQuery(query));
  await jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);
  return unsubscribe;
}

function receiveTasks(groupId, tasks) {
  return receiveDocuments({ collection: 'tasks', groupId }, tasks);
}

/** Together they take 1.2 MB in UTF-8, and 0.4 million UTF-16 units. */
function buildOversizedTasks() {
  return Array.from({ length: 200 }, (_, index) => ({
    id: `task-${index}`,
    description: '星'.repeat(2000),
    deadline: Date.now() - 30 * DAY_MS,
  }));
}

async function loadResultsAfterRestart() {
  const session = await openTestSession(createTestServices({ storage: services.storage }));
  return selectQueryResults(session.store.getState());
}

beforeEach(async () => {
  services = createTestServices();
  ({ store } = await openTestSession(services));
});

it('restores a result after a restart, before any listener answers', async () => {
  await receiveTasks('group-1', [{ id: 'task-1', title: 'Dishes' }]);

  expect(await loadResultsAfterRestart()).toMatchObject([{ documents: [{ title: 'Dishes' }] }]);
});

it('evicts an idle result that is older than its cacheLifetimeMs', async () => {
  const query = { collection: 'tasks', groupId: 'expired', cacheLifetimeMs: DAY_MS };
  const unsubscribe = await receiveDocuments(query, []);
  unsubscribe();
  await jest.advanceTimersByTimeAsync(DAY_MS);

  await receiveTasks('current', []);

  expect(await loadResultsAfterRestart()).toMatchObject([{ query: { groupId: 'current' } }]);
});

it('evicts the oldest idle result beyond the size limit, and keeps an older listened one', async () => {
  const largeTasks = [{ id: 'task-1', description: 'x'.repeat(450_000) }];
  await receiveTasks('listened', largeTasks);

  for (const groupId of ['idle-1', 'idle-2', 'idle-3', 'idle-4', 'idle-5']) {
    const unsubscribe = await receiveTasks(groupId, largeTasks);
    unsubscribe();
    await jest.advanceTimersByTimeAsync(LISTENER_IDLE_TIMEOUT_MS);
  }

  const groupIds = (await loadResultsAfterRestart()).map(({ query }) => query.groupId);
  expect(groupIds).toEqual(['idle-5', 'idle-4', 'idle-3', 'idle-2', 'listened']);
});

it('stores the first documents of a result that exceeds the limit in UTF-8 bytes', async () => {
  const tasks = buildOversizedTasks();

  await receiveTasks('group-1', tasks);

  const [result] = await loadResultsAfterRestart();
  expect(Buffer.byteLength(JSON.stringify(result))).toBeLessThanOrEqual(MAX_RESULT_BYTES);
  expect(result.documents).toEqual(tasks.slice(0, 82));
});

it('marks only a truncated result as partial', async () => {
  await receiveTasks('small', [{ id: 'task-1' }]);
  await receiveTasks('large', buildOversizedTasks());

  const partialResults = (await loadResultsAfterRestart()).filter(({ isPartial }) => isPartial);
  expect(partialResults).toMatchObject([{ query: { groupId: 'large' } }]);
});

it("keeps today's task when it is the last document of a truncated result", async () => {
  await receiveTasks('group-1', [...buildOversizedTasks(), { id: 'today', deadline: Date.now() }]);

  const [result] = await loadResultsAfterRestart();
  expect(result.documents.at(-1).id).toBe('today');
});

it('keeps listened tasks when newer listened messages fill the cache', async () => {
  const largeDocuments = [{ id: 'document-1', text: 'x'.repeat(450_000) }];
  await receiveTasks('group-1', largeDocuments);

  for (const groupId of ['group-1', 'group-2', 'group-3', 'group-4', 'group-5']) {
    await receiveDocuments({ collection: 'messages', groupId }, largeDocuments);
  }

  expect((await loadResultsAfterRestart()).map(({ query }) => query.collection)).toContain('tasks');
});

it('stores no page that starts at a cursor', async () => {
  const query = { collection: 'tasks', groupId: 'group-1', startAfter: [5, 'task-2'] };

  await receiveDocuments(query, [{ id: 'task-1' }]);

  expect(await loadResultsAfterRestart()).toEqual([]);
});

it.each(['{"id":', 'null', '{"id":"a","query":{"collection":"tasks"},"documents":[null]}'])(
  'drops only the result whose stored value is %s',
  async corruptValue => {
    await receiveTasks('group-1', [{ id: 'task-1' }]);
    await receiveTasks('group-2', [{ id: 'task-2' }]);
    const { items } = services.storage;

    items.set(
      [...items.keys()].find(key => key.includes('group-1')),
      corruptValue,
    );

    expect(await loadResultsAfterRestart()).toMatchObject([{ query: { groupId: 'group-2' } }]);
  },
);
