import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Unsubscribe } from '../../../src/services/firebase/subscriptions';
import type {
  IncomingPush,
  PushDevice,
  PushListener,
  PushService,
} from '../../../src/services/push/pushService';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Emits the pushes that the dev inbox or a test gives it. Each instance starts with a new token. */
export class FakePushService implements PushService {
  token = randomUUID();
  isPermissionGranted: boolean;
  private launchPush: IncomingPush | null = null;
  private readonly tokenListeners = new Set<() => void>();
  private readonly receiveListeners = new Set<PushListener>();
  private readonly openListeners = new Set<PushListener>();

  constructor({ isPermissionGranted }: { isPermissionGranted: boolean }) {
    this.isPermissionGranted = isPermissionGranted;
  }

  async register(): Promise<PushDevice | null> {
    if (!this.isPermissionGranted) return null;
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: this.token };
  }

  async unregister(): Promise<void> {
    this.token = randomUUID();
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  onTokenChange(listener: () => void): Unsubscribe {
    return addListener(this.tokenListeners, listener);
  }

  onReceive(listener: PushListener): Unsubscribe {
    return addListener(this.receiveListeners, listener);
  }

  onOpen(listener: PushListener): Unsubscribe {
    if (this.launchPush !== null) listener(this.launchPush);
    this.launchPush = null;
    return addListener(this.openListeners, listener);
  }

  rotateToken(): void {
    this.token = randomUUID();
    this.tokenListeners.forEach((listener) => listener());
  }

  receivePush(push: IncomingPush): void {
    this.receiveListeners.forEach((listener) => listener(push));
  }

  /** Simulates a tap. Before the app listens, it is the tap that launches the app. */
  openPush(push: IncomingPush): void {
    if (this.openListeners.size === 0) this.launchPush = push;
    this.openListeners.forEach((listener) => listener(push));
  }
}
