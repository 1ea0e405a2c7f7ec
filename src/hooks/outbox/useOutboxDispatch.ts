import { describeError } from '../../errors/errorMessages';
import type { AppThunk } from '../../redux/store';
import { captureError } from '../../services/errorReporter/captureError';
import { showToast } from '../../toast/showToast';
import { useAppDispatch } from '../common/storeHooks';
import { useServices } from '../common/useServices';

/** Dispatches a change of the outbox, and resolves to whether it was stored. It shows any error. */
export function useOutboxDispatch(): (thunk: AppThunk<Promise<void>>) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { errorReporter } = useServices();
  return async thunk => {
    try {
      await dispatch(thunk);
      return true;
    } catch (cause) {
      const error = captureError(errorReporter, 'updateOutbox', cause);
      showToast({ tone: 'danger', title: describeError(error) });
      return false;
    }
  };
}
