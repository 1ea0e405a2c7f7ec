import { selectQueryDocuments } from '../../redux/queryCache/queryCacheSelectors';
import { selectIsOnline } from '../../redux/session/sessionSlice';
import type { RootState } from '../../redux/store';
import type { LoadState } from './useQuery';

/** `ready` when every query has a result, and otherwise the reason why one has none. */
export function selectLoadStatus(state: RootState, queryKeys: string[]): LoadState['status'] {
  const missingKeys = queryKeys.filter(queryKey => !selectQueryDocuments(state, queryKey));
  if (missingKeys.length === 0) {
    return 'ready';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  const states = missingKeys.map(queryKey => state.queryCache.listenerStates[queryKey]);
  return states.includes('denied') || states.includes('unreachable') ? 'failed' : 'loading';
}
