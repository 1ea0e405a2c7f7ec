import { DomainError } from '@tallystar/domain';
import { createTestServices } from '../../../tests/support/testServices';
import { openTestSession } from '../../../tests/support/testSession';
import { selectCachedDocument, selectQueryDocuments } from './queryCacheSelectors';
import { getQueryKey } from './queryCacheSlice';
import { LISTENER_IDLE_TIMEOUT_MS, subscribeToQuery } from './querySubscriptions';

const LIST_QUERY = { collection: 'tasks', groupId: 'group-1' };
const DETAIL_QUERY = { ...LIST_QUERY, documentId: 'task-1' };

let auth;
let database;
let store;

const listDocuments = () => selectQueryDocuments(store.getState(), getQueryKey(LIST_QUERY));

beforeEach(async () => {
  const services = createTestServices();
  ({ auth, database } = services);
  ({ store } = await openTestSession(services));
});

it('shares one listener between the subscribers of a query', () => {
  store.dispatch(subscribeToQuery(LIST_QUERY));
  store.dispatch(subscribeToQuery({ ...LIST_QUERY }));

  expect(database.listenToQuery).toHaveBeenCalledTimes(1);
});

it('stops a listener that has had no subscriber for the idle timeout', () => {
  const unsubscribe = store.dispatch(subscribeToQuery(LIST_QUERY));

  unsubscribe();
  jest.advanceTimersByTime(LISTENER_IDLE_TIMEOUT_MS);
  database.setQueryResult(LIST_QUERY, [{ id: 'task-1' }]);

  expect(listDocuments()).toBeUndefined();
});

it('keeps a listener that gains a subscriber within the idle timeout', () => {
  const unsubscribe = store.dispatch(subscribeToQuery(LIST_QUERY));

  unsubscribe();
  store.dispatch(subscribeToQuery(LIST_QUERY));
  jest.advanceTimersByTime(LISTENER_IDLE_TIMEOUT_MS);
  database.setQueryResult(LIST_QUERY, [{ id: 'task-1' }]);

  expect(listDocuments()).toEqual([{ id: 'task-1' }]);
});

it('restarts a listener 1 s after an error', () => {
  store.dispatch(subscribeToQuery(LIST_QUERY));
  const [, , onError] = database.listenToQuery.mock.calls[0];

  onError(new DomainError('UNREACHABLE', 'stream closed'));
  jest.advanceTimersByTime(1000);

  expect(database.listenToQuery).toHaveBeenCalledTimes(2);
});

it('keeps the identity of a document that did not change', () => {
  store.dispatch(subscribeToQuery(LIST_QUERY));
  database.setQueryResult(LIST_QUERY, [{ id: 'task-1' }, { id: 'task-2', stars: 5 }]);
  const [unchangedTask] = listDocuments();

  database.setQueryResult(LIST_QUERY, [{ id: 'task-1' }, { id: 'task-2', stars: 10 }]);

  expect(listDocuments()[0]).toBe(unchangedTask);
  expect(listDocuments()[1].stars).toBe(10);
});

it('finds the newest copy of a document after the clock was set back', () => {
  store.dispatch(subscribeToQuery(DETAIL_QUERY));
  store.dispatch(subscribeToQuery(LIST_QUERY));
  database.setQueryResult(DETAIL_QUERY, [{ id: 'task-1', stars: 5 }]);

  jest.setSystemTime(Date.now() - 3_600_000);
  database.setQueryResult(LIST_QUERY, [{ id: 'task-1', stars: 10 }]);

  expect(selectCachedDocument(store.getState(), 'tasks', 'task-1').stars).toBe(10);
});

it('reports a deleted document as null although an older list holds it', () => {
  store.dispatch(subscribeToQuery(DETAIL_QUERY));
  store.dispatch(subscribeToQuery(LIST_QUERY));
  database.setQueryResult(LIST_QUERY, [{ id: 'task-1' }]);

  database.setQueryResult(DETAIL_QUERY, []);

  expect(selectCachedDocument(store.getState(), 'tasks', 'task-1')).toBeNull();
});

describe('when the rules deny every listener', () => {
  const PROFILE_QUERY = { collection: 'users', groupId: null, documentId: 'user-1' };

  beforeEach(() => {
    database.listenToQuery.mockImplementation((_query, _onResult, onError) => {
      Promise.resolve(new DomainError('FORBIDDEN', 'denied')).then(onError);
      return jest.fn();
    });
  });

  it("verifies the login once the user's own data has been denied for 15 s", async () => {
    store.dispatch(subscribeToQuery(PROFILE_QUERY));

    await jest.advanceTimersByTimeAsync(15_000);

    expect(auth.verifyLogin).toHaveBeenCalledTimes(1);
  });

  it("does not verify the login for a group's data", async () => {
    store.dispatch(subscribeToQuery(LIST_QUERY));

    await jest.advanceTimersByTimeAsync(60_000);

    expect(auth.verifyLogin).not.toHaveBeenCalled();
  });
});
