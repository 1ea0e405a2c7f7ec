import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 30_000;

/** The time for rendering, up to 30 s old. Call it once in a screen and pass it to the rows. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const refreshTime = (): void => setNow(Date.now());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return now;
}
