import {useEffect, useState, useSyncExternalStore} from 'react';
import {getServerTime} from '../lib/serverClock';

/** Re-renders every `intervalMs`, so call it in the smallest component that shows time. */
export function useServerTime(intervalMs = 1000): number {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setTickCount(count => count + 1),
      intervalMs,
    );
    return () => clearInterval(timer);
  }, [intervalMs]);
  return getServerTime();
}

// A single timeout would miss corrections of the clock and time spent suspended.
function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** Re-renders only when `instant` passes. False for null. */
export function useHasPassed(instant: string | null | undefined): boolean {
  const deadline = instant ? Date.parse(instant) : Infinity;
  return useSyncExternalStore(
    subscribeToSeconds,
    () => getServerTime() >= deadline,
  );
}
