import { useEffect, useState } from 'react';

/** True for `durationMs`, starting with the render in which `value` changes. */
export function useHasRecentlyChanged(
  value: string | number | boolean | null,
  durationMs: number,
  { includesMount = false } = {},
): boolean {
  const [change, setChange] = useState({ value, isRecent: includesMount });
  if (change.value !== value) {
    setChange({ value, isRecent: true });
  }

  useEffect(() => {
    if (!change.isRecent) {
      return;
    }
    const timer = setTimeout(() => setChange({ ...change, isRecent: false }), durationMs);
    return () => clearTimeout(timer);
  }, [change, durationMs]);

  return change.isRecent;
}
