import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const APP_SWITCHER_BLUR_INTENSITY = 1;

/** Keeps the screen out of screenshots, recordings and the app switcher. */
export interface ScreenCaptureGuard {
  blockCapture(): Promise<void>;
  allowCapture(): Promise<void>;
}

export function createScreenCaptureGuard(): ScreenCaptureGuard {
  // On Android, preventing capture also blanks the app switcher's preview.
  const needsAppSwitcherBlur = Platform.OS === 'ios';
  return {
    async blockCapture() {
      await Promise.all([
        preventScreenCaptureAsync(),
        needsAppSwitcherBlur && enableAppSwitcherProtectionAsync(APP_SWITCHER_BLUR_INTENSITY),
      ]);
    },
    async allowCapture() {
      await Promise.all([
        allowScreenCaptureAsync(),
        needsAppSwitcherBlur && disableAppSwitcherProtectionAsync(),
      ]);
    },
  };
}
