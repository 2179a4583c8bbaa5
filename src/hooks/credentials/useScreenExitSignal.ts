import { useEffect, useRef } from 'react';

import { useIsScreenActive } from '../useIsScreenActive';

/** Returns a function whose signal aborts at the next blur, move to the background or unmount. */
export function useScreenExitSignal(): () => AbortSignal {
  const isScreenActive = useIsScreenActive();
  const controller = useRef<AbortController>(null);

  useEffect(() => {
    if (!isScreenActive) controller.current?.abort();
  }, [isScreenActive]);
  useEffect(() => () => controller.current?.abort(), []);

  return () => {
    controller.current = new AbortController();
    return controller.current.signal;
  };
}
