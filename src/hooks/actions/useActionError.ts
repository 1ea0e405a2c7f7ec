import type { DomainError } from '@tallystar/domain';
import { useEffect, useRef, useState } from 'react';
import { describeError } from '../../errors/errorMessages';
import { showToast } from '../../toast/showToast';

/** With `inline`, the caller shows `errorMessage` itself. */
export type ErrorDisplay = 'toast' | 'inline';

export interface ActionErrorState {
  error: DomainError | null;
  errorMessage: string | undefined;
  clearError(): void;
}

export function useActionError(
  errorDisplay: ErrorDisplay = 'toast',
): ActionErrorState & { showError(error: DomainError): void } {
  const [error, setError] = useState<DomainError | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return {
    error,
    errorMessage: error ? describeError(error) : undefined,
    clearError: () => setError(null),
    showError(nextError) {
      setError(nextError);
      // A screen that closed during the request can no longer show its failure.
      if (errorDisplay === 'toast' || !isMountedRef.current) {
        const tone = nextError.code === 'OUTCOME_UNKNOWN' ? 'warning' : 'danger';
        showToast({ tone, title: describeError(nextError) });
      }
    },
  };
}
