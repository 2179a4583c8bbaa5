import { useEffect } from 'react';

import { useServices } from '../useServices';

/**
 * Returns a function that blocks screen capture until the caller unmounts. The block must outlast
 * a revealed password, because the app switcher shows the last drawn frame.
 */
export function useScreenCaptureBlock(): () => Promise<void> {
  const { screenCaptureGuard, crashReporter } = useServices();

  useEffect(
    () => () => {
      screenCaptureGuard.allowCapture().catch((error: unknown) => crashReporter.reportError(error));
    },
    [crashReporter, screenCaptureGuard],
  );

  return () => screenCaptureGuard.blockCapture();
}
