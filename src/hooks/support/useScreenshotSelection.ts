import { useState } from 'react';

import type { ScreenshotResult } from '../../services/support/screenshotPicker';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

export interface ScreenshotSelection {
  jpegBase64: string | null;
  failure: 'denied' | 'too_large' | 'unreadable' | null;
  isPending: boolean;
  pickScreenshot: () => void;
  removeScreenshot: () => void;
}

export function useScreenshotSelection(): ScreenshotSelection {
  const { screenshotPicker } = useServices();
  const [result, setResult] = useState<ScreenshotResult | { status: 'unreadable' }>({
    status: 'cancelled',
  });
  const pickAction = useAction(() => screenshotPicker.pickScreenshot(), {
    isAllowedOffline: true,
    onSuccess: (pickerResult) => setResult(pickerResult),
    onError: () => setResult({ status: 'unreadable' }),
  });

  return {
    jpegBase64: result.status === 'picked' ? result.jpegBase64 : null,
    failure: result.status === 'picked' || result.status === 'cancelled' ? null : result.status,
    isPending: pickAction.isPending,
    pickScreenshot: pickAction.execute,
    removeScreenshot: () => setResult({ status: 'cancelled' }),
  };
}
