import { DomainError } from '@tallystar/domain';
import { useRef, useState } from 'react';
import { selectIsOnline } from '../../redux/session/sessionSlice';
import { captureError } from '../../services/errorReporter/captureError';
import { useAppStore } from '../common/storeHooks';
import { useServices } from '../common/useServices';
import { useActionError, type ActionErrorState, type ErrorDisplay } from './useActionError';

export interface ActionOptions {
  errorDisplay?: ErrorDisplay;
  /** Fails at once with OFFLINE when there is no connection. */
  requiresConnection?: boolean;
}

/** `error` is null for a call that was ignored because the action was already running. */
type ActionOutcome<Result> =
  { isSuccess: true; result: Result } | { isSuccess: false; error: DomainError | null };

export interface AsyncAction<Arguments extends unknown[], Result> extends ActionErrorState {
  /** Never rejects. */
  run(...args: Arguments): Promise<ActionOutcome<Result>>;
  isRunning: boolean;
}

/** Tracks the progress and the error of what a control does, and ignores a second tap. */
export function useAsyncAction<Arguments extends unknown[], Result>(
  action: (...args: Arguments) => Promise<Result>,
  { errorDisplay, requiresConnection }: ActionOptions = {},
): AsyncAction<Arguments, Result> {
  const store = useAppStore();
  const { errorReporter } = useServices();
  const { showError, ...errorState } = useActionError(errorDisplay);
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...args: Arguments): Promise<ActionOutcome<Result>> {
    if (isRunningRef.current) {
      return { isSuccess: false, error: null };
    }
    isRunningRef.current = true;
    setIsRunning(true);
    errorState.clearError();
    try {
      if (requiresConnection && !selectIsOnline(store.getState())) {
        throw new DomainError('OFFLINE', 'The action requires a connection');
      }
      return { isSuccess: true, result: await action(...args) };
    } catch (cause) {
      const error = captureError(errorReporter, 'runAction', cause);
      showError(error);
      return { isSuccess: false, error };
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { ...errorState, run: runAction, isRunning };
}
