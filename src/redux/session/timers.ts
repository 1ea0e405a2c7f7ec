const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff after `failureCount` consecutive failures. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** A `setTimeout` that `signal` cancels. Returns a function that also cancels it. */
export function startTimer(signal: AbortSignal, delayMs: number, callback: () => void): () => void {
  const timer = setTimeout(() => {
    cancelTimer();
    callback();
  }, delayMs);

  function cancelTimer(): void {
    clearTimeout(timer);
    signal.removeEventListener('abort', cancelTimer);
  }

  signal.addEventListener('abort', cancelTimer);
  if (signal.aborted) {
    cancelTimer();
  }
  return cancelTimer;
}
