const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff after `failureCount` consecutive failures. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Returns a function that cancels the timer. */
export type TimerStarter = (delayMs: number, callback: () => void) => () => void;

/** Returns a `setTimeout` whose timers all end when `signal` aborts. */
export function createTimerStarter(signal: AbortSignal): TimerStarter {
  const timers = new Set<ReturnType<typeof setTimeout>>();
  signal.addEventListener('abort', () => timers.forEach(timer => clearTimeout(timer)));

  return (delayMs, callback) => {
    const timer = setTimeout(() => {
      cancelTimer();
      callback();
    }, delayMs);

    function cancelTimer(): void {
      clearTimeout(timer);
      timers.delete(timer);
    }

    timers.add(timer);
    if (signal.aborted) {
      cancelTimer();
    }
    return cancelTimer;
  };
}
