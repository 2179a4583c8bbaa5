import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { usePasswordAccess } from './usePasswordAccess';
import { callFunction } from '../../services/firebase/callFunction';
import { useServices } from '../useServices';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('../../services/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('../useServices', () => ({ useServices: jest.fn() }));

const PASSWORD = 'Trading#1';

beforeEach(() => {
  jest.clearAllMocks();
  focusManager.setFocused(true);
});

/** The password request stays pending until `deliverResponse` is called. */
function renderPasswordAccess() {
  const services = {
    deviceAuthenticator: { authenticateUser: jest.fn(async () => 'authenticated') },
    screenCaptureGuard: { blockCapture: jest.fn(), allowCapture: async () => undefined },
    crashReporter: { reportError: jest.fn() },
  };
  let resolveResponse: (credentials: object) => void;
  (useServices as jest.Mock).mockReturnValue(services);
  (callFunction as jest.Mock).mockReturnValue(
    new Promise((resolve) => (resolveResponse = resolve)),
  );
  const deliverResponse = () => act(async () => resolveResponse({ password: PASSWORD }));
  return { ...renderHook(() => usePasswordAccess('account-1')), services, deliverResponse };
}

function setForeground(isForeground: boolean) {
  act(() => focusManager.setFocused(isForeground));
}

test('does not reveal a password that was requested before the app went to the background', async () => {
  const { result, deliverResponse } = renderPasswordAccess();
  await act(async () => result.current.revealPassword('password'));

  setForeground(false);
  setForeground(true);
  await deliverResponse();

  expect(result.current.revealedPasswords).toBeNull();
});

test('does not copy a password that arrives after the screen has closed', async () => {
  const { result, unmount, deliverResponse } = renderPasswordAccess();
  await act(async () => result.current.copyPassword('password'));

  unmount();
  await deliverResponse();

  expect(setStringAsync).not.toHaveBeenCalled();
});

test("reveals the password when Android's passcode result precedes the app's return", async () => {
  const { result, services, deliverResponse } = renderPasswordAccess();
  let resolveDeviceCheck: (result: string) => void;
  services.deviceAuthenticator.authenticateUser.mockReturnValue(
    new Promise((resolve) => (resolveDeviceCheck = resolve)),
  );
  await act(async () => result.current.revealPassword('password'));

  setForeground(false);
  await act(async () => resolveDeviceCheck('authenticated'));
  setForeground(true);
  await deliverResponse();

  expect(result.current.revealedPasswords).toEqual({ password: PASSWORD });
});

test('shows an error instead of the password when screen capture cannot be blocked', async () => {
  const { result, services, deliverResponse } = renderPasswordAccess();
  services.screenCaptureGuard.blockCapture.mockRejectedValue(new Error('No key window'));

  await act(async () => result.current.revealPassword('password'));
  await deliverResponse();

  expect(result.current).toMatchObject({
    revealedPasswords: null,
    errorMessage: expect.any(String),
  });
});
