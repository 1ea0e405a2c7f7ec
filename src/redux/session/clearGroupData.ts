import { selectQueryResults } from '../queryCache/queryCacheSelectors';
import { closeSubscriptions } from '../queryCache/querySubscriptions';
import { queryResultsRemoved } from '../slices/queryCacheSlice';
import { membershipLost } from '../slices/sessionSlice';
import type { AppThunk } from '../store';
import { discardWrite } from '../writeQueue/discardWrite';
import { getWriteGroupId } from '../writeQueue/queuedWrite';
import { selectQueuedWrites } from '../writeQueue/writeQueueSelectors';

/** Removes what the device holds of a group that the user no longer belongs to. */
export function clearGroupData(groupId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const results = selectQueryResults(getState()).filter(({ query }) => query.groupId === groupId);
    const writes = selectQueuedWrites(getState()).filter(
      ({ content }) => getWriteGroupId(content) === groupId,
    );

    dispatch(closeSubscriptions(query => query.groupId === groupId));
    dispatch(queryResultsRemoved(results.map(({ id }) => id)));
    dispatch(membershipLost(groupId));
    await Promise.all(writes.map(write => dispatch(discardWrite(write))));
    // expo-image cannot remove single entries.
    await services.mediaStore.clearCache();
  };
}
