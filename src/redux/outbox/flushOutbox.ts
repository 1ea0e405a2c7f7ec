import { waitForState } from '../common/listenerHelpers';
import type { AppThunk, RootState } from '../store';
import { selectNextSendableEntry, selectOutboxEntries } from './outboxSelectors';
import { backoffsEnded } from './outboxSlice';

function selectIsOutboxIdle(state: RootState): boolean {
  return (
    !selectNextSendableEntry(state) &&
    selectOutboxEntries(state).every(({ status }) => status !== 'storing' && status !== 'sending')
  );
}

/**
 * Ends every backoff, and resolves when each entry has an outcome, has failed another attempt or is
 * blocked by one that has. An upload can take minutes, so a background run adds its own timeout.
 */
export function flushOutbox(): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(backoffsEnded());
    return dispatch(waitForState(selectIsOutboxIdle));
  };
}
