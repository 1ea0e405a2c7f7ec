import { DAY_MS, type CollectionName } from '@tallystar/domain';
import { getQueryKey } from '../../redux/queryCache/queryCacheSlice';
import type { DocumentQuery } from '../../services/database/DocumentQuery';
import { useAppSelector } from '../common/storeHooks';
import { useNow } from '../common/useNow';
import { useQuery } from './useQuery';

const MAX_RESULT_AGE_MS = DAY_MS;

/** Caches `query` for a screen that may be opened offline. A recent cached result costs no read. */
export function usePrefetch<Name extends CollectionName>(query: DocumentQuery<Name>): void {
  const now = useNow();
  const isRecent = useAppSelector(state => {
    const result = state.queryCache.entities[getQueryKey(query)];
    return result !== undefined && now - result.receivedAt < MAX_RESULT_AGE_MS;
  });
  useQuery(isRecent ? null : query);
}
