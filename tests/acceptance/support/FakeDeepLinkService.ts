import type { DeepLinkService } from '../../../src/services/device/deepLinkService';

export class FakeDeepLinkService implements DeepLinkService {
  private readonly listeners = new Set<(url: string) => void>();
  private latestUrl: string | null = null;

  subscribe(listener: (url: string) => void) {
    this.listeners.add(listener);
    if (this.latestUrl !== null) listener(this.latestUrl);
    return () => void this.listeners.delete(listener);
  }

  /** Before the app renders, this sets the launch URL. */
  openLink(url: string) {
    this.latestUrl = url;
    this.listeners.forEach((listener) => listener(url));
  }
}
