import { convertToDomainError } from '../../errors/convertToDomainError';
import { describeError } from '../../errors/errorMessages';
import type { AppThunk } from '../../redux/store';
import { showToast } from '../../toast/showToast';
import { useAppDispatch } from '../common/storeHooks';

/** Dispatches a change of the outbox, and resolves to whether it was stored. It shows any error. */
export function useOutboxDispatch(): (thunk: AppThunk<Promise<void>>) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return async thunk => {
    try {
      await dispatch(thunk);
      return true;
    } catch (error) {
      showToast({ tone: 'danger', title: describeError(convertToDomainError(error)) });
      return false;
    }
  };
}
