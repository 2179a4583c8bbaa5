import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import type { AppServices } from '../appServices';

/**
 * Publishes connectivity through `onlineManager` and the foreground state through `focusManager`,
 * which the whole app reads. Returns the function that stops tracking.
 */
export function trackDeviceState({ firestore, networkMonitor }: AppServices): () => void {
  let isNetworkEnabled = true;
  const unsubscribeFromNetwork = networkMonitor.subscribe((isOnline) => {
    if (isOnline !== isNetworkEnabled) {
      isNetworkEnabled = isOnline;
      // Left alone, Firestore reconnects only after a backoff of up to a minute.
      void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
    }
    onlineManager.setOnline(isOnline);
  });
  // iOS reports `inactive` during a Face ID prompt, while the screen is still visible.
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState !== 'background'),
  );

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
