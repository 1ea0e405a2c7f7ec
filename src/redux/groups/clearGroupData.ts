import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { selectQueryResults } from '../queryCache/queryCacheSelectors';
import { closeSubscriptions } from '../queryCache/querySubscriptions';
import { queryResultsRemoved } from '../queryCache/queryCacheSlice';
import { membershipLost } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { discardWrite } from '../writeQueue/discardWrite';
import { getWriteGroupId } from '../writeQueue/queuedWrite';
import { selectQueuedWrites } from '../writeQueue/writeQueueSelectors';

function clearQueries(shouldClear: (query: QueryDefinition) => boolean): AppThunk {
  return (dispatch, getState) => {
    const results = selectQueryResults(getState()).filter(({ query }) => shouldClear(query));
    dispatch(closeSubscriptions(shouldClear));
    dispatch(queryResultsRemoved(results.map(({ id }) => id)));
  };
}

/** Removes what only the admins of a group may read. */
export function clearAdminData(groupId: string): AppThunk {
  return clearQueries(query => query.groupId === groupId && query.collection === 'inviteCodes');
}

/** Removes what the device holds of a group that the user no longer belongs to. */
export function clearGroupData(groupId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const writes = selectQueuedWrites(getState()).filter(
      ({ content }) => getWriteGroupId(content) === groupId,
    );

    dispatch(clearQueries(query => query.groupId === groupId));
    dispatch(membershipLost(groupId));
    await Promise.all(writes.map(write => dispatch(discardWrite(write))));
    // expo-image cannot remove single entries.
    await services.mediaStore.clearCache();
  };
}
