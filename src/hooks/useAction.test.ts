import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { crashReporter, TestProviders } from './testing/TestProviders';
import { useAction } from './useAction';

function renderAction(performAction: () => Promise<void>) {
  return renderHook(() => useAction(performAction), { wrapper: TestProviders }).result;
}

beforeEach(() => {
  onlineManager.setOnline(true);
  crashReporter.reportError.mockClear();
});

test('runs once for a double tap', async () => {
  const performAction = jest.fn(async () => undefined);
  const action = renderAction(performAction);

  await act(() => Promise.all([action.current.execute(), action.current.execute()]));

  expect(performAction).toHaveBeenCalledTimes(1);
});

test('starts nothing offline and says why', async () => {
  onlineManager.setOnline(false);
  const performAction = jest.fn();
  const action = renderAction(performAction);

  await act(() => action.current.execute());

  expect(performAction).not.toHaveBeenCalled();
  expect(action.current.errorMessage).toMatch(/^No connection/);
});

test.each([
  [{ code: 'functions/resource-exhausted', details: { code: 'rate_limited' } }, /^Too many/],
  [{ code: 'functions/resource-exhausted' }, /^Too many/],
  [{ code: 'functions/failed-precondition', details: { code: 'future_code' } }, /^Something went/],
  [{ code: 'functions/internal' }, /^No connection/],
  [{ code: 'functions/deadline-exceeded' }, /taking too long/],
  [{ code: 'auth/invalid-credential' }, /^Wrong e-mail or password/],
])('gives the Firebase error %j a message for the trader', async (error, expectedMessage) => {
  const action = renderAction(() => Promise.reject(error));

  await act(() => action.current.execute());

  expect(action.current.errorMessage).toMatch(expectedMessage);
});

test('reports an unexpected error to the crash reporter', async () => {
  const cause = new TypeError('Unexpected');
  const action = renderAction(() => Promise.reject(cause));

  await act(() => action.current.execute());

  expect(crashReporter.reportError).toHaveBeenCalledWith(expect.objectContaining({ cause }));
});
