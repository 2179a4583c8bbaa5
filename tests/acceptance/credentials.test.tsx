import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { launchApp } from './support/launchApp';
import { openScreen } from './support/navigation';
import { pressButton } from './support/userActions';
import { clearCopiedPassword } from '../../src/services/device/clipboard';
import { createStackContext } from '../support/stackContext';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const stack = createStackContext();
let account: Awaited<ReturnType<typeof stack.createAccount>>;
let password: string;
let investorPassword: string;

beforeAll(async () => {
  account = await stack.createAccount();
  ({ password, investorPassword } = await stack.mt5.getAccount(account.login));
});
beforeEach(() => jest.mocked(setStringAsync).mockClear());
afterEach(clearCopiedPassword);
afterAll(() => stack.close());

async function openCredentials() {
  const app = await launchApp({ signedInAs: account.trader });
  await pressButton('Credentials');
  await screen.findByText(account.login);
  return app;
}

async function revealPassword() {
  await pressButton('Show password');
  await screen.findByText(password);
}

function waitUntilIdle() {
  return screen.findByRole('button', { name: 'Copy password', disabled: false });
}

function queryPassword() {
  return screen.queryByText(password, { includeHiddenElements: true });
}

test('revealing the investor password leaves the trading password masked', async () => {
  await openCredentials();

  await pressButton('Show investor password');

  expect(await screen.findByText(investorPassword)).toBeOnTheScreen();
  expect(queryPassword()).toBeNull();
});

test('copying the password does not show it', async () => {
  await openCredentials();

  await pressButton('Copy password');

  await screen.findByText('Password copied');
  expect(setStringAsync).toHaveBeenCalledWith(password);
  expect(queryPassword()).toBeNull();
});

test.each([
  ['Copy password', 'Password copied'],
  ['Copy investor password', 'Investor password copied'],
])('sign-out empties the clipboard after "%s"', async (buttonName, confirmation) => {
  await openCredentials();
  await pressButton(buttonName);
  await screen.findByText(confirmation);

  openScreen('Tabs', { screen: 'Profile' });
  await pressButton('Sign out');

  await waitFor(() => expect(setStringAsync).toHaveBeenLastCalledWith(''));
});

test('copying the login needs no device check', async () => {
  const { services } = await openCredentials();

  await pressButton('Copy login');

  await screen.findByText('Login copied');
  expect(setStringAsync).toHaveBeenCalledWith(account.login);
  expect(services.deviceAuthenticator.authenticateUser).not.toHaveBeenCalled();
});

test.each(['Show password', 'Copy password'])(
  'a cancelled device check after "%s" makes no password request',
  async (buttonName) => {
    const { authenticateUser } = (await openCredentials()).services.deviceAuthenticator;
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    authenticateUser.mockResolvedValueOnce('cancelled');

    await pressButton(buttonName);
    await waitUntilIdle();
    await revealPassword();

    expect(authenticateUser).toHaveBeenCalledTimes(2);
    expect(
      fetchSpy.mock.calls.filter(([url]) => String(url).endsWith('/getCredentials')),
    ).toHaveLength(1);
  },
);

test('a device without a screen lock gets an explanation instead of the password', async () => {
  const { services } = await openCredentials();
  services.deviceAuthenticator.authenticateUser.mockResolvedValue('not_enrolled');

  await pressButton('Show password');

  expect(await screen.findByText('Set a screen lock first')).toBeOnTheScreen();
  await waitUntilIdle();
  expect(queryPassword()).toBeNull();
});

test('the password is cleared in the background', async () => {
  const app = await openCredentials();
  await revealPassword();

  app.setAppState('background');
  app.setAppState('active');

  expect(queryPassword()).toBeNull();
});

test('the password is cleared when another screen takes the focus', async () => {
  await openCredentials();
  await revealPassword();

  openScreen('Journey', { accountId: account.id });

  await waitFor(() => expect(queryPassword()).toBeNull());
});

test("iOS's Face ID prompt, which makes the app inactive, does not cancel the request", async () => {
  const app = await openCredentials();

  await pressButton('Show password');
  app.setAppState('inactive');

  expect(await screen.findByText(password)).toBeOnTheScreen();
});

test('screen capture is blocked until the screen closes', async () => {
  const { screenCaptureGuard } = (await openCredentials()).services;
  await revealPassword();
  expect(screenCaptureGuard.isBlocking).toBe(true);

  screen.unmount();

  expect(screenCaptureGuard.isBlocking).toBe(false);
});

test('a revealed password is in neither device storage nor the query cache', async () => {
  await openCredentials();

  await revealPassword();

  const queryClient: QueryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const storedText = JSON.stringify([storedEntries, queryClient.getQueriesData({})]);
  expect(storedText).toContain(account.login);
  expect(storedText).not.toContain(password);
});
