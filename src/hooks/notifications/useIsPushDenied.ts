import { useEffect, useState } from 'react';

import { useIsScreenActive } from '../useIsScreenActive';
import { useServices } from '../useServices';

/** Checks again when the user returns from the system settings. */
export function useIsPushDenied(): boolean {
  const { pushService } = useServices();
  const isScreenActive = useIsScreenActive();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (isScreenActive)
      void pushService.hasPermission().then((isGranted) => setIsDenied(!isGranted));
  }, [isScreenActive, pushService]);

  return isDenied;
}
