import { persistStore } from 'redux-persist';
import type { SessionUser } from '../../services/auth/AuthService';
import type { Services } from '../../services/Services';
import { observeStore } from '../observeStore';
import { persistQueryCache } from '../queryCache/persistQueryCache';
import { selectQueryResults } from '../queryCache/queryCacheSelectors';
import { closeSubscriptions, restartFailedListeners } from '../queryCache/querySubscriptions';
import { connectivityChanged } from '../slices/sessionSlice';
import { retryUnconfirmedTransfers } from '../starTransfers/starTransferThunks';
import { createAppStore, type AppStore, type ThunkContext } from '../store';
import { flushWriteQueue, removeCachedWrites } from '../writeQueue/flushWriteQueue';
import { clearGroupData } from './clearGroupData';
import { listLostMemberships, selectMyMemberships } from './membershipSelectors';
import { loadStoredState, openSessionStorage } from './sessionStorage';

/** One user's store and background work. Nothing in it is shared with another user's session. */
export interface Session {
  user: SessionUser | null;
  store: AppStore;
  close(): void;
}

/** Builds the store from the device's storage alone, without a network request. */
export async function openSession(services: Services, user: SessionUser | null): Promise<Session> {
  const abortController = new AbortController();
  const storage = openSessionStorage(services.storage, user?.id ?? 'signedOut');
  if (!user) {
    storage.user.close();
  }
  const context: ThunkContext = {
    services,
    storage,
    subscriptions: new Map(),
    signal: abortController.signal,
  };
  const store = createAppStore(context, await loadStoredState(storage, user));
  await new Promise<void>(resolve => persistStore(store, null, resolve));

  persistQueryCache(store, context);
  observeStore(store, selectQueryResults, () => store.dispatch(removeCachedWrites()));
  observeStore(store, selectMyMemberships, (memberships, previousMemberships) => {
    for (const { groupId } of listLostMemberships(previousMemberships, memberships)) {
      void store.dispatch(clearGroupData(groupId));
    }
  });
  const unsubscribeFromConnectivity = services.connectivity.onChange(isOnline => {
    store.dispatch(connectivityChanged(isOnline));
    if (isOnline) {
      store.dispatch(restartFailedListeners());
      store.dispatch(flushWriteQueue());
      store.dispatch(retryUnconfirmedTransfers());
    }
  });

  return {
    user,
    store,
    close() {
      abortController.abort();
      unsubscribeFromConnectivity();
      store.dispatch(closeSubscriptions(() => true));
      storage.user.close();
    },
  };
}
