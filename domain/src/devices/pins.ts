import { MINUTE_MS } from '../common';

export const PIN_LENGTH = 4;
export const IDLE_LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

const FIRST_DELAYED_FAILURE_COUNT = 5;
const FIRST_PIN_DELAY_MS = MINUTE_MS / 2;
const MAX_PIN_DELAY_MS = 60 * MINUTE_MS;

export interface PinFailures {
  /** The wrong tries since the last correct one. */
  failureCount: number;
  /** On a monotonic clock, which the user cannot set. */
  delayStartTime: number;
}

export function isPinRequired(
  account: { isManaged: boolean },
  deviceAccountCount: number,
): boolean {
  return deviceAccountCount > 1 && !account.isManaged;
}

/** The time until the next try is accepted. The delay doubles with each wrong try. */
export function getRemainingPinDelayMs(
  { failureCount, delayStartTime }: PinFailures,
  monotonicTime: number,
): number {
  if (failureCount < FIRST_DELAYED_FAILURE_COUNT) {
    return 0;
  }
  const delayMs = FIRST_PIN_DELAY_MS * 2 ** (failureCount - FIRST_DELAYED_FAILURE_COUNT);
  const elapsedMs = monotonicTime - delayStartTime;
  return Math.max(0, Math.min(delayMs, MAX_PIN_DELAY_MS) - elapsedMs);
}
