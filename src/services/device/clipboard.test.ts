import { MINUTE_MS } from '@phasecrest/domain';
import { focusManager } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';

import {
  clearCopiedPassword,
  COPIED_PASSWORD_TIMEOUT_MINUTES,
  copyPassword,
  copyText,
} from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.useFakeTimers();

const PASSWORD = 'Trading#1';
const TIMEOUT_MS = COPIED_PASSWORD_TIMEOUT_MINUTES * MINUTE_MS;

beforeEach(async () => {
  focusManager.setFocused(true);
  await copyPassword(PASSWORD);
});

function getClipboardText() {
  return jest.mocked(setStringAsync).mock.lastCall?.[0];
}

test('clears a password at the timeout', async () => {
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(getClipboardText()).toBe('');
});

test('keeps a password while the trader switches apps before the timeout', async () => {
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
  focusManager.setFocused(true);

  expect(getClipboardText()).toBe(PASSWORD);
});

test('clears a password that expired in the background on return to the foreground', async () => {
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  expect(getClipboardText()).toBe(PASSWORD);

  focusManager.setFocused(true);

  expect(getClipboardText()).toBe('');
});

test('counts the time that the phone was asleep, when no timer advances', () => {
  focusManager.setFocused(false);
  jest.setSystemTime(Date.now() + TIMEOUT_MS);

  focusManager.setFocused(true);

  expect(getClipboardText()).toBe('');
});

test('restarts the timeout for a second password', async () => {
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);

  await copyPassword('Investor#2');
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);

  expect(getClipboardText()).toBe('Investor#2');
});

test('keeps text that the app copied after the password', async () => {
  await copyText('5100006');

  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(getClipboardText()).toBe('5100006');
});

test('clears the clipboard only once per password', async () => {
  await clearCopiedPassword();
  await setStringAsync('Text from another app');

  await clearCopiedPassword();

  expect(getClipboardText()).toBe('Text from another app');
});
