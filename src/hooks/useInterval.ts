import { useEffect } from 'react';

import { useIsScreenActive } from './useIsScreenActive';

/** Calls the memoized `onTick` when the screen becomes active, then every `intervalMs` while it is. */
export function useInterval(onTick: () => void, intervalMs: number): void {
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isScreenActive) return;
    onTick();
    const timer = setInterval(onTick, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isScreenActive, onTick]);
}
