import { isDataDelayed, SECOND_MS, type TradingAccount } from '@phasecrest/domain';
import { useEffect, useState } from 'react';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDataUpdatedAt } from '../../../hooks/useDataUpdatedAt';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';

/** A restarted listener gets this long to replace cached figures before they count as delayed. */
const RESUBSCRIBE_GRACE_PERIOD_MS = 3 * SECOND_MS;

function useHasGracePeriodEnded(): boolean {
  const isOnline = useIsOnline();
  const isScreenActive = useIsScreenActive();
  const [hasEnded, setHasEnded] = useState(false);

  useEffect(() => {
    if (!isOnline || !isScreenActive) return undefined;
    const timeoutId = setTimeout(() => setHasEnded(true), RESUBSCRIBE_GRACE_PERIOD_MS);
    return () => {
      clearTimeout(timeoutId);
      setHasEnded(false);
    };
  }, [isOnline, isScreenActive]);

  return hasEnded;
}

export function useIsDataDelayed(account: TradingAccount): boolean {
  const hasGracePeriodEnded = useHasGracePeriodEnded();
  const currentTime = useCurrentTime(SECOND_MS);
  // Before its first record, an account's last revision is its activation.
  const updatedAt = useDataUpdatedAt(account) ?? account.revisedAt;
  return hasGracePeriodEnded && isDataDelayed(updatedAt, currentTime);
}
