import { createTestServices } from '../../../tests/support/testServices';
import { openTestSession } from '../../../tests/support/testSession';
import { CACHE_SAVE_DELAY_MS, MAX_RESULT_BYTES } from './queryCacheListeners';
import { selectQueryResults } from './queryCacheSelectors';
import { LISTENER_IDLE_TIMEOUT_MS, subscribeToQuery } from './querySubscriptions';

let services;
let store;

/** Returns the function that unsubscribes. */
async function receiveTasks(groupId, tasks) {
  const query = { collection: 'tasks', groupId };
  services.database.setQueryResult(query, tasks);
  const unsubscribe = store.dispatch(subscribeToQuery(query));
  await jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);
  return unsubscribe;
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
  const tasks = Array.from({ length: 200 }, (_, index) => ({
    id: `task-${index}`,
    description: '星'.repeat(2000),
  }));

  await receiveTasks('group-1', tasks);

  const [result] = await loadResultsAfterRestart();
  expect(Buffer.byteLength(JSON.stringify(result))).toBeLessThanOrEqual(MAX_RESULT_BYTES);
  expect(result.documents).toEqual(tasks.slice(0, 82));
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
