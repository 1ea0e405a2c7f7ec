import { IDLE_LOCK_TIMEOUT_MS } from '@tallystar/domain';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { rootNavigationRef } from '../../routes/navigationRef';

const CHECK_INTERVAL_MS = 1000;

/**
 * Calls `onIdle` once the app has been unused for `IDLE_LOCK_TIMEOUT_MS`, which includes the time in
 * the background. Returns the function that records a use.
 */
export function useIdleTimer(isEnabled: boolean, onIdle: () => void): () => void {
  const lastUsedAtRef = useRef(0);

  const recordUse = useCallback(() => {
    lastUsedAtRef.current = Date.now();
  }, []);

  const checkIdleTime = useEffectEvent(() => {
    // Setting the clock back must not extend the time.
    if (Math.abs(Date.now() - lastUsedAtRef.current) >= IDLE_LOCK_TIMEOUT_MS) {
      recordUse();
      onIdle();
    }
  });

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    recordUse();
    const timer = setInterval(() => checkIdleTime(), CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => checkIdleTime());
    // A screen reader can navigate without touches.
    const removeNavigationListener = rootNavigationRef.addListener('state', recordUse);
    return () => {
      clearInterval(timer);
      subscription.remove();
      removeNavigationListener();
    };
  }, [isEnabled, recordUse]);

  return recordUse;
}
