import * as Linking from 'expo-linking';

export interface DeepLinkService {
  /** Calls `listener` with the launch URL, if any, and each later one. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

export function createDeepLinkService(): DeepLinkService {
  return {
    subscribe(listener) {
      const launchUrl = Linking.getLinkingURL();
      if (launchUrl !== null) listener(launchUrl);
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
