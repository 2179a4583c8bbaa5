import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and after each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability probe sends requests to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
