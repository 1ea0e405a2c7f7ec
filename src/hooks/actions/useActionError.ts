import type { DomainError } from '@tallystar/domain';
import { useEffect, useRef, useState } from 'react';
import { describeError } from '../../errors/errorMessages';
import { removeToast, showToast } from '../../toast/showToast';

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
    clearError() {
      setError(null);
      if (error?.code === 'OUTCOME_UNKNOWN') {
        removeToast(describeError(error));
      }
    },
    showError(nextError) {
      setError(nextError);
      const isOutcomeUnknown = nextError.code === 'OUTCOME_UNKNOWN';
      // A closed screen cannot show its failure. The outbox banner covers an unknown outcome.
      if (errorDisplay === 'toast' || (!isMountedRef.current && !isOutcomeUnknown)) {
        showToast({
          tone: isOutcomeUnknown ? 'warning' : 'danger',
          title: describeError(nextError),
        });
      }
    },
  };
}
