import { withTimeout } from '../../services/common/withTimeout';
import { CACHE_SAVE_DELAY_MS } from '../queryCache/queryCacheListeners';
import type { AppStore } from '../store';
import { pauseListeners } from './loadQueries';
import { refreshAccount } from './refreshAccount';

/** Leaves time within a run's 20 s to open the session and to save its state. */
const REFRESH_TIMEOUT_MS = 16_000;

interface RefreshedSession {
  store: AppStore;
  flushSlices(): Promise<unknown>;
}

/** Refreshes a signed-in session and saves its state. Rejects with TIMEOUT if it is cut short. */
export async function refreshSession({ store, flushSlices }: RefreshedSession): Promise<void> {
  store.dispatch(pauseListeners());
  try {
    await withTimeout(store.dispatch(refreshAccount()), REFRESH_TIMEOUT_MS);
  } finally {
    store.dispatch(pauseListeners());
    // The system may end the process as soon as the run resolves.
    await new Promise<void>(resolve => setTimeout(resolve, CACHE_SAVE_DELAY_MS));
    await flushSlices();
  }
}
