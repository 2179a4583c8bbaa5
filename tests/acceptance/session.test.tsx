import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, type TestApp } from './support/launchApp';
import { getCurrentRoute, openScreen } from './support/navigation';
import { openTab, pressButton, submitSignInForm } from './support/userActions';
import type { TestUser } from '../../dev/fixtures/users';
import { callFunction } from '../../src/services/firebase/callFunction';
import { accountsStore } from '../../src/stores/accountsStore';
import { createStackContext } from '../support/stackContext';

const OFFLINE_BANNER = /^Offline – last updated/;
const SESSION_EXPIRED = /^Your session has expired/;

const stack = createStackContext();
afterAll(() => stack.close());

async function setEquity(login: string, equityCents: number) {
  await stack.mt5.setEquity(login, equityCents);
  await stack.runSync();
}

async function launchWithAccount() {
  const { trader, login } = await stack.createAccount();
  await setEquity(login, 1_012_345);
  const app = await launchApp({ signedInAs: trader });
  await screen.findAllByText(/10,123\.45/);
  return { app, trader, login };
}

/** The Auth emulator refuses a token refresh only while the user is disabled. */
async function expireSession(app: TestApp, trader: TestUser) {
  app.setAppState('background');
  await stack.auth.updateUser(trader.id, { disabled: true });
  app.setAppState('active');
  await screen.findByText(SESSION_EXPIRED);
  await stack.auth.updateUser(trader.id, { disabled: false });
}

async function signOutFromProfile() {
  await openTab('Profile');
  await pressButton('Sign out');
}

describe('session expiry', () => {
  test('returns the same trader to the open screen with its parameters', async () => {
    const trader = await stack.createTrader();
    const app = await launchApp({ signedInAs: trader });
    openScreen('Checkout', { productId: 'chosen-product' });

    await expireSession(app, trader);
    await submitSignInForm(trader);

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: 'Checkout',
        params: { productId: 'chosen-product' },
      }),
    );
  });

  test('starts another trader at Home', async () => {
    const trader = await stack.createTrader();
    const app = await launchApp({ signedInAs: trader });
    openScreen('Checkout', { productId: 'chosen-product' });

    await expireSession(app, trader);
    await submitSignInForm(await stack.createTrader());

    await screen.findByText('No accounts yet');
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  test('leads to Sign-in when a callable refuses the ID token', async () => {
    const trader = await stack.createTrader();
    const app = await launchApp({ signedInAs: trader });
    await stack.auth.updateUser(trader.id, { disabled: true });

    const call = callFunction(app.services, 'getOrderStatus', { orderId: 'any' });

    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await screen.findByText(SESSION_EXPIRED)).toBeOnTheScreen();
  });

  test('keeps the session when a token refresh fails for lack of a connection', async () => {
    const trader = await stack.createTrader();
    const app = await launchApp({ signedInAs: trader });
    app.setAirplaneMode(true);

    await expect(app.services.auth.currentUser?.getIdToken(true)).rejects.toThrow(/network/);
    await app.restart();

    expect(getCurrentRoute()?.name).toBe('Tabs');
  });
});

describe('sign-out', () => {
  test('leaves nothing in device storage, also offline', async () => {
    const { app } = await launchWithAccount();
    app.setAirplaneMode(true);

    await signOutFromProfile();

    await screen.findByRole('button', { name: 'Sign in' });
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  test('deletes the exported files', async () => {
    const { services } = await launchApp({ signedInAs: await stack.createTrader() });
    const { deleteSharedFiles } = services.fileSharingService;
    deleteSharedFiles.mockClear();

    await signOutFromProfile();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  test('completes and reports the error if the exported files cannot be deleted', async () => {
    const { services } = await launchApp({ signedInAs: await stack.createTrader() });
    const error = new Error('Injected failure');
    services.fileSharingService.deleteSharedFiles.mockRejectedValueOnce(error);

    await signOutFromProfile();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });

  test('is not treated as an expiry', async () => {
    const trader = await stack.createTrader();
    await launchApp({ signedInAs: trader });

    await signOutFromProfile();
    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.queryByText(SESSION_EXPIRED)).toBeNull();
    await submitSignInForm(trader);

    expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
  });

  test("never shows a second user the first user's cached accounts", async () => {
    const { app, login } = await launchWithAccount();
    await signOutFromProfile();
    const storedAccountIds: string[] = [];
    const unsubscribe = accountsStore.subscribe(({ entriesById }) =>
      storedAccountIds.push(...Object.keys(entriesById)),
    );

    await submitSignInForm(await stack.createTrader());
    await screen.findByText('No accounts yet');
    app.setAirplaneMode(true);
    await app.restart();
    unsubscribe();

    expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
    expect(screen.queryByText(new RegExp(login))).toBeNull();
    expect(storedAccountIds).toEqual([]);
  });
});

describe('offline', () => {
  test('check 10: airplane mode shows the cached dashboard with the banner and blocks buying', async () => {
    const { app } = await launchWithAccount();

    app.setAirplaneMode(true);
    await app.restart();

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText(/10,123\.45/)).toBeOnTheScreen();
    await pressButton('Buy challenge');
    expect(await screen.findByText('Reconnect to buy a challenge.')).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  test('starts with the cached dashboard while Firebase Auth does not answer', async () => {
    const { app } = await launchWithAccount();
    const releaseRequests = app.services.networkMonitor.stallRequests();

    await app.restart();

    expect(await screen.findByText(/10,123\.45/)).toBeOnTheScreen();
    releaseRequests();
  });

  test('shows current figures after reconnection, without a restart', async () => {
    const { app, login } = await launchWithAccount();
    app.setAirplaneMode(true);
    await screen.findByText(OFFLINE_BANNER);
    await setEquity(login, 1_005_050);

    app.setAirplaneMode(false);

    expect(await screen.findByText(/10,050\.50/)).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test('says "No connection" instead of "No accounts yet" when nothing is cached', async () => {
    await launchApp({
      signedInAs: await stack.createTrader(),
      beforeRender: ({ networkMonitor }) => networkMonitor.setIsOnline(false),
    });

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('No accounts yet')).toBeNull();
  });
});

describe('account list', () => {
  test('loads 20 recent accounts and still shows an older active one', async () => {
    const { trader, ...account } = await stack.createAccount();
    const batch = stack.firestore.batch();
    for (let index = 1; index <= 30; index += 1) {
      const id = `${account.id}-${index}`;
      batch.create(stack.firestore.doc(`accounts/${id}`), {
        ...account,
        id,
        login: null,
        status: 'failed',
        createdAt: account.createdAt + index,
      });
    }
    await batch.commit();

    await launchApp({ signedInAs: trader });

    expect(await screen.findByText(new RegExp(account.login))).toBeOnTheScreen();
    expect(accountsStore.getState().accountIds).toHaveLength(21);
  });
});
