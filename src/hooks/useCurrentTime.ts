import type { EpochMs } from '@phasecrest/domain';
import { useCallback, useState } from 'react';

import { useInterval } from './useInterval';
import { useClockStore } from '../stores/clockStore';

/**
 * Returns the time on the server's clock. It renders the caller every `intervalMs` while its screen
 * is active, so call it in a leaf component.
 */
export function useCurrentTime(intervalMs: number): EpochMs {
  const offsetMs = useClockStore((clock) => clock.offsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);
  const updateTime = useCallback(() => setDeviceTime(Date.now()), []);
  useInterval(updateTime, intervalMs);
  return deviceTime + offsetMs;
}
