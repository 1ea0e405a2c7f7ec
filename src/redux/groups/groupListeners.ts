import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { matchChange } from '../common/listenerHelpers';
import { selectQueryResults } from '../queryCache/queryCacheSelectors';
import { queryResultsRemoved } from '../queryCache/queryCacheSlice';
import { closeSubscriptions } from '../queryCache/querySubscriptions';
import { membershipLost } from '../session/sessionSlice';
import type { AppStartListening, AppThunk } from '../store';
import {
  listDemotedMemberships,
  listLostMemberships,
  selectMyMemberships,
} from './membershipSelectors';

function clearQueries(shouldClear: (query: QueryDefinition) => boolean): AppThunk {
  return (dispatch, getState) => {
    const results = selectQueryResults(getState()).filter(({ query }) => shouldClear(query));
    dispatch(closeSubscriptions(shouldClear));
    dispatch(queryResultsRemoved(results.map(({ id }) => id)));
  };
}

/** Removes what the device holds of a group when the user loses the membership or the admin role. */
export function registerGroupListeners(startListening: AppStartListening): void {
  startListening({
    predicate: matchChange(selectMyMemberships),
    effect(_action, { dispatch, getState, getOriginalState }) {
      const previousMemberships = selectMyMemberships(getOriginalState());
      const memberships = selectMyMemberships(getState());
      for (const { groupId } of listLostMemberships(previousMemberships, memberships)) {
        dispatch(clearQueries(query => query.groupId === groupId));
        dispatch(membershipLost(groupId));
      }
      for (const { groupId } of listDemotedMemberships(previousMemberships, memberships)) {
        dispatch(
          clearQueries(query => query.groupId === groupId && query.collection === 'inviteCodes'),
        );
      }
    },
  });

  startListening({
    actionCreator: membershipLost,
    // expo-image cannot remove single entries.
    effect: (_action, { extra }) => extra.services.mediaStore.clearCache(),
  });
}
