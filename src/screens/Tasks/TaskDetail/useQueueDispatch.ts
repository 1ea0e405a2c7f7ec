import { convertToDomainError } from '../../../errors/convertToDomainError';
import { useActionError } from '../../../hooks/actions/useActionError';
import { useAppDispatch } from '../../../hooks/common/storeHooks';
import type { AppThunk } from '../../../redux/store';

/**
 * Dispatches a change to the write queue and reports a storage failure. Unlike `useAsyncAction` it
 * allows overlapping calls, since no tick in a quick series may be ignored.
 */
export function useQueueDispatch(): (thunk: AppThunk<Promise<void>>) => void {
  const dispatch = useAppDispatch();
  const { reportError } = useActionError();
  return thunk => {
    dispatch(thunk).catch(error => reportError(convertToDomainError(error)));
  };
}
