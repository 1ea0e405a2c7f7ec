import { persistStore, type Persistor } from 'redux-persist';
import type { SessionUser } from '../services/auth/AuthService';
import type { Services } from '../services/Services';
import { createTimerStarter } from './common/timers';
import { closeSubscriptions } from './queryCache/querySubscriptions';
import { connectivityChanged } from './session/sessionSlice';
import { loadStoredState, openSessionStorage } from './sessionStorage';
import { createAppStore, type AppStore, type ThunkContext } from './store';

/** One user's store and background work. Nothing in it is shared with another user's session. */
export interface Session {
  user: SessionUser | null;
  services: Services;
  store: AppStore;
  /** Saves the persisted slices now. They are otherwise saved shortly after each change. */
  flushSlices(): Promise<unknown>;
  close(): void;
}

function rehydrateSlices(store: AppStore): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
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
    startTimer: createTimerStarter(abortController.signal),
  };
  const store = createAppStore(context, await loadStoredState(storage, user));
  const persistor = await rehydrateSlices(store);

  const unsubscribeFromConnectivity = services.connectivity.onChange(isOnline =>
    store.dispatch(connectivityChanged(isOnline)),
  );

  return {
    user,
    services,
    store,
    flushSlices: persistor.flush,
    close() {
      // A request that is still in flight must not save this store's slices over the next session's.
      void persistor.flush();
      persistor.pause();
      abortController.abort();
      unsubscribeFromConnectivity();
      store.dispatch(closeSubscriptions(() => true));
      storage.user.close();
    },
  };
}
