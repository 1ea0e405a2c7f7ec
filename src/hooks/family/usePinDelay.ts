import { getRemainingPinDelayMs, type PinFailures } from '@tallystar/domain';
import { useSyncExternalStore } from 'react';

const SECOND_MS = 1000;

function subscribeToSeconds(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

/** The seconds until the next try is accepted, counting down. */
export function usePinDelay(failures: PinFailures | null | undefined): number {
  return useSyncExternalStore(subscribeToSeconds, () =>
    failures ? Math.ceil(getRemainingPinDelayMs(failures, performance.now()) / SECOND_MS) : 0,
  );
}
