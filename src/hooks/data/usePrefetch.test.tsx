import { DAY_MS, HOUR_MS } from '@tallystar/domain';
import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestServices } from '../../../tests/support/testServices';
import { openTestSession } from '../../../tests/support/testSession';
import { getQueryKey, queryResultReceived } from '../../redux/queryCache/queryCacheSlice';
import { usePrefetch } from './usePrefetch';

const QUERY = { collection: 'rewards', groupId: 'group-1' };

function buildResult(ageMs) {
  return { id: getQueryKey(QUERY), query: QUERY, documents: [], receivedAt: Date.now() - ageMs };
}

/** Returns the queries that have a listener afterwards. */
async function renderPrefetch(cachedResults) {
  const services = createTestServices();
  const { store } = await openTestSession(services);
  cachedResults.forEach(result => store.dispatch(queryResultReceived(result)));
  renderHook(() => usePrefetch(QUERY), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return services.database.listenToQuery.mock.calls.map(([query]) => query);
}

it('reads a query that has no cached result', async () => {
  expect(await renderPrefetch([])).toContainEqual(QUERY);
});

it('does not read a query whose result is an hour old', async () => {
  expect(await renderPrefetch([buildResult(HOUR_MS)])).not.toContainEqual(QUERY);
});

it('reads a query whose result is a day old', async () => {
  expect(await renderPrefetch([buildResult(DAY_MS)])).toContainEqual(QUERY);
});
