import { matchChange } from '../common/listenerHelpers';
import { selectQueryResults } from '../queryCache/queryCacheSelectors';
import { connectivityChanged, membershipLost } from '../session/sessionSlice';
import { retryUnconfirmedTransfers } from '../starTransfers/starTransferThunks';
import type { AppStartListening } from '../store';
import { discardWrite } from './discardWrite';
import { flushWriteQueue, removeCachedWrites } from './flushWriteQueue';
import { getWriteGroupId } from './queuedWrite';
import { selectQueuedWrites } from './writeQueueSelectors';

export function registerWriteQueueListeners(startListening: AppStartListening): void {
  startListening({
    predicate: matchChange(selectQueryResults),
    effect: (_action, { dispatch }) => dispatch(removeCachedWrites()),
  });

  startListening({
    actionCreator: connectivityChanged,
    effect({ payload: isOnline }, { dispatch }) {
      if (isOnline) {
        dispatch(flushWriteQueue());
        dispatch(retryUnconfirmedTransfers());
      }
    },
  });

  startListening({
    actionCreator: membershipLost,
    async effect({ payload: groupId }, { dispatch, getState }) {
      const writes = selectQueuedWrites(getState()).filter(
        ({ content }) => getWriteGroupId(content) === groupId,
      );
      await Promise.all(writes.map(write => dispatch(discardWrite(write))));
    },
  });
}
