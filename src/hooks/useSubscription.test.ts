import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';

import { TestProviders } from './testing/TestProviders';
import { useSubscription } from './useSubscription';
import type { Observer } from '../services/firebase/subscriptions';
import { RequestError } from '../services/requests/RequestError';
import { storeSession } from '../stores/sessionStore';

const observers = new Set<Observer<string>>();

function subscribeToItem(observer: Observer<string>) {
  observers.add(observer);
  return () => void observers.delete(observer);
}

function emitData(data: string) {
  act(() => observers.forEach((observer) => observer.onData(data)));
}

function renderSubscription() {
  return renderHookAsync(
    (id: string) =>
      useSubscription({ key: ['item', id], subscribe: subscribeToItem, isPersisted: true }),
    { initialProps: 'first', wrapper: TestProviders },
  );
}

async function cacheData(data: string) {
  const { unmountAsync } = await renderSubscription();
  emitData(data);
  await unmountAsync();
}

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  storeSession({ id: 'user-1', email: 'one@example.com' }, 'signed_in');
  await AsyncStorage.clear();
});

test('stops listening in the background and keeps the data', async () => {
  const { result } = await renderSubscription();
  emitData('live');

  act(() => focusManager.setFocused(false));

  expect(observers.size).toBe(0);
  expect(result.current.data).toBe('live');
});

test("does not show the previous key's data", async () => {
  const { result, rerenderAsync } = await renderSubscription();
  emitData('live');

  await rerenderAsync('second');

  expect(result.current.status).toBe('loading');
});

test('times out after 15 s without data', async () => {
  const { result } = await renderSubscription();

  act(() => jest.advanceTimersByTime(15_000));

  expect(result.current.error?.code).toBe('timeout');
});

test('starts a new listener on retry', async () => {
  const { result } = await renderSubscription();
  const [firstObserver] = observers;
  act(() => firstObserver?.onError(new RequestError('network', 'Connection reset')));

  act(() => result.current.retry());

  expect(result.current.status).toBe('loading');
  expect([...observers].map((observer) => observer === firstObserver)).toEqual([false]);
});

test('shows persisted data offline', async () => {
  await cacheData('cached');
  onlineManager.setOnline(false);

  const { result } = await renderSubscription();

  expect(result.current.data).toBe('cached');
});

test("reports offline instead of showing another user's persisted data", async () => {
  await cacheData('cached');
  storeSession({ id: 'user-2', email: 'two@example.com' }, 'signed_in');
  onlineManager.setOnline(false);

  const { result } = await renderSubscription();

  expect(result.current.error?.code).toBe('offline');
});
