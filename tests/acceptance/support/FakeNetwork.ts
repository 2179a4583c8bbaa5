import type { CallableName } from '@phasecrest/domain';

import { PORTS } from '../../../dev/addresses';
import type { NetworkMonitor } from '../../../src/services/device/networkMonitor';

/** Matches the app's Auth and callable requests. The app itself disconnects Firestore when offline. */
const APP_REQUEST_PATTERN = new RegExp(`:${PORTS.auth}/.*[?&]key=|:${PORTS.functions}/`);

export class FakeNetwork implements NetworkMonitor {
  private isOnline = true;
  private stallEnd = Promise.resolve();
  private droppedCallableName: CallableName | null = null;
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private readonly originalFetch = globalThis.fetch;

  constructor() {
    globalThis.fetch = async (input, options) => {
      if (APP_REQUEST_PATTERN.test(String(input))) {
        await this.stallEnd;
        if (!this.isOnline) throw new TypeError('Network request failed');
      }
      const response = await this.originalFetch(input, options);
      if (this.droppedCallableName !== null && String(input).endsWith(this.droppedCallableName)) {
        this.droppedCallableName = null;
        throw new TypeError('Network request failed');
      }
      return response;
    };
  }

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setIsOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  /** Holds requests while the device still reports a connection. Returns the function that releases them. */
  stallRequests() {
    let releaseRequests = () => {};
    this.stallEnd = new Promise((resolve) => (releaseRequests = resolve));
    return releaseRequests;
  }

  /** The next call reaches the server, and its response does not reach the app. */
  dropNextResponse(callableName: CallableName) {
    this.droppedCallableName = callableName;
  }

  restoreFetch() {
    globalThis.fetch = this.originalFetch;
  }
}
