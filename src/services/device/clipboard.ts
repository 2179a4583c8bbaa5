import { MINUTE_MS } from '@phasecrest/domain';
import { focusManager } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';

/** Long enough to switch to MT5, find the server and paste. */
export const COPIED_PASSWORD_TIMEOUT_MINUTES = 2;

/** Null unless the last text that the app copied is a password. */
let cancelPasswordTimeout: (() => void) | null = null;

/** Returns the function that cancels the timeout. */
function startPasswordTimeout(): () => void {
  const timeoutMs = COPIED_PASSWORD_TIMEOUT_MINUTES * MINUTE_MS;
  const expiresAt = Date.now() + timeoutMs;

  // An iOS app in the background cannot write to the clipboard.
  function clearPasswordIfFocused(): void {
    if (focusManager.isFocused()) void clearCopiedPassword();
  }

  const timer = setTimeout(clearPasswordIfFocused, timeoutMs);
  // Compares clock times, because an Android timer does not advance while the phone sleeps.
  const unsubscribeFromFocus = focusManager.subscribe(() => {
    if (Date.now() >= expiresAt) clearPasswordIfFocused();
  });
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  cancelPasswordTimeout?.();
  cancelPasswordTimeout = null;
}

/** Copies `password`, and clears it once the timeout has passed and the app is in the foreground. */
export async function copyPassword(password: string): Promise<void> {
  await setStringAsync(password);
  cancelPasswordTimeout?.();
  cancelPasswordTimeout = startPasswordTimeout();
}

/**
 * Empties the clipboard if the last text that the app copied is a password. It does not check that
 * the password is still there, because reading another app's text shows a prompt on iOS.
 */
export async function clearCopiedPassword(): Promise<void> {
  if (cancelPasswordTimeout !== null) await copyText('');
}
