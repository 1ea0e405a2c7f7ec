import { createGroupServices } from '../../../tests/support/createGroupServices';
import { openTestSession } from '../../../tests/support/testSession';
import { buildLastUpdatedTaskQuery } from '../../queries/reminderQueries';
import { CACHE_SAVE_DELAY_MS } from './queryCacheListeners';
import { selectQueryDocuments } from './queryCacheSelectors';
import { getQueryKey } from './queryCacheSlice';
import { subscribeToQuery } from './querySubscriptions';
import { MAX_RESULT_BYTES } from './truncateResult';

const LAST_UPDATED_QUERY = buildLastUpdatedTaskQuery('group-1');
const DEPENDENT_QUERY = { collection: 'enrollments', groupId: 'group-1', isTaskDependent: true };

let services, session;

function updateTask(updatedAt) {
  services.database.setQueryResult(LAST_UPDATED_QUERY, [{ id: 'task-1', updatedAt }]);
}

async function startApp(queries = [LAST_UPDATED_QUERY, DEPENDENT_QUERY]) {
  services.database.listenToQuery.mockClear();
  session = await openTestSession(services);
  queries.forEach(query => session.store.dispatch(subscribeToQuery(query)));
}

async function closeApp() {
  await jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);
  session.close();
}

function countDependentListeners() {
  const { calls } = services.database.listenToQuery.mock;
  return calls.filter(([query]) => query.isTaskDependent).length;
}

beforeEach(async () => {
  services = createGroupServices();
  updateTask(100);
  services.database.setQueryResult(DEPENDENT_QUERY, [{ id: 'enrollment-1' }]);
  await startApp();
});

it('starts no listener when no task has changed since the last launch', async () => {
  await closeApp();

  await startApp();

  expect(countDependentListeners()).toBe(0);
});

it('starts no listener for a task change that the last launch received', async () => {
  updateTask(200);
  await closeApp();

  await startApp();

  expect(countDependentListeners()).toBe(0);
});

it('replaces the result when a task changed while the app was closed', async () => {
  await closeApp();
  updateTask(200);
  services.database.setQueryResult(DEPENDENT_QUERY, []);

  await startApp();

  expect(selectQueryDocuments(session.store.getState(), getQueryKey(DEPENDENT_QUERY))).toEqual([]);
});

it('starts a deferred listener once when tasks change', async () => {
  await closeApp();
  await startApp();

  updateTask(200);
  updateTask(300);

  expect(countDependentListeners()).toBe(1);
});

it('starts the listener when a task changed while the query had no subscriber', async () => {
  await closeApp();
  await startApp([LAST_UPDATED_QUERY]);
  updateTask(200);

  session.store.dispatch(subscribeToQuery(DEPENDENT_QUERY));

  expect(countDependentListeners()).toBe(1);
});

it('starts the listener when nothing listens for task changes', async () => {
  await closeApp();

  await startApp([DEPENDENT_QUERY]);

  expect(countDependentListeners()).toBe(1);
});

it('starts the listener when no task has an updatedAt', async () => {
  services.database.setQueryResult(LAST_UPDATED_QUERY, []);
  await closeApp();

  await startApp();

  expect(countDependentListeners()).toBe(1);
});

it('starts the listener when the stored result is partial', async () => {
  services.database.setQueryResult(DEPENDENT_QUERY, [{ id: 'x'.repeat(MAX_RESULT_BYTES) }]);
  await closeApp();

  await startApp();

  expect(countDependentListeners()).toBe(1);
});
