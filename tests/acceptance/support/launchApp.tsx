import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, cleanup, configure, render, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { AppState, type AppStateStatus } from 'react-native';

import { createTestServices, type TestServices } from './createTestServices';
import { FakeNetwork } from './FakeNetwork';
import { App } from '../../../App';
import { TestCardSheetHost } from '../../../dev/app/payment/TestCardSheetHost';
import { clearAccounts } from '../../../src/stores/accountsStore';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { dismissToast } from '../../../src/stores/toastStore';

interface LaunchOptions {
  /** Stores this user's session on the device before the launch. */
  signedInAs?: { email: string; password: string };
  /** Sets up stand-ins before the first render, for example the link that launches the app. */
  beforeRender?: (services: TestServices) => void;
}

let runningApp: TestApp | null = null;

/** The real `App` on the native component tree, connected to the emulators. */
export class TestApp {
  private readonly network = new FakeNetwork();
  private readonly appStateListeners = new Set<(appState: AppStateStatus) => void>();
  services = createTestServices(this.network);

  async start({ signedInAs, beforeRender }: LaunchOptions) {
    jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
      if (type === 'change') this.appStateListeners.add(listener);
      return { remove: () => void this.appStateListeners.delete(listener) };
    });
    AppState.currentState = 'active';
    if (signedInAs) {
      await signInWithEmailAndPassword(this.services.auth, signedInAs.email, signedInAs.password);
    }
    beforeRender?.(this.services);

    render(<App services={this.services} />, { wrapper: TestCardSheetHost });
    await waitFor(() => expect(useSessionStore.getState().status).not.toBe('restoring'));
  }

  /** A cold start: memory is lost, while device storage and airplane mode remain. */
  async restart(options: LaunchOptions = {}) {
    await this.stop();
    this.services = createTestServices(this.network);
    await this.start(options);
  }

  setAirplaneMode(isEnabled: boolean) {
    act(() => this.network.setIsOnline(!isEnabled));
  }

  setAppState(appState: AppStateStatus) {
    AppState.currentState = appState;
    act(() => this.appStateListeners.forEach((listener) => listener(appState)));
  }

  openLink(url: string) {
    act(() => this.services.deepLinkService.openLink(url));
  }

  async uninstall() {
    await this.stop();
    await AsyncStorage.clear();
    this.network.restoreFetch();
  }

  private async stop() {
    cleanup();
    await deleteApp(this.services.auth.app);
    useSessionStore.setState(useSessionStore.getInitialState());
    clearAccounts();
    dismissToast();
    focusManager.setFocused(undefined);
  }
}

/** Launches a fresh installation, which is removed after the test. */
export async function launchApp(options: LaunchOptions = {}) {
  runningApp = new TestApp();
  await runningApp.start(options);
  return runningApp;
}

export async function uninstallApp() {
  await runningApp?.uninstall();
  runningApp = null;
}

// The first call of a function starts an emulator process.
configure({ asyncUtilTimeout: 20_000 });

// Listeners update state whenever the emulators answer, which no `act` scope can enclose.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(uninstallApp);

// Under load the emulator sometimes corrupts a listen stream, and the SDK then backs off for a
// minute: https://github.com/firebase/firebase-tools/issues/8654
// It can also fail to deliver a write that commits while a listener is being added.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
