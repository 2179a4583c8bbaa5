import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSessionStore, type SessionStatus, type SessionUser } from '../../stores/sessionStore';

const KEY_PREFIX = 'userCache/';
/** Increment this when the shape of a cached value changes. */
const CACHE_VERSION = 1;
const SESSION_STORAGE_KEY = `${KEY_PREFIX}${CACHE_VERSION}/session`;

interface CachedSession {
  user: SessionUser;
  status: SessionStatus;
}

/** `userId` is null for what a signed-out visitor reads, such as the terms. */
function getStorageKey(userId: string | null, key: string): string {
  return `${KEY_PREFIX}${CACHE_VERSION}/${userId ?? 'signedOut'}/${key}`;
}

/** Returns undefined if the entry is missing or unreadable. */
async function readJson<Value>(storageKey: string): Promise<Value | undefined> {
  try {
    const json = await AsyncStorage.getItem(storageKey);
    return json === null ? undefined : (JSON.parse(json) as Value);
  } catch {
    return undefined;
  }
}

export function readUserCache<Value>(
  userId: string | null,
  key: string,
): Promise<Value | undefined> {
  return readJson(getStorageKey(userId, key));
}

/** Ignores a late write for a user who has signed out. */
export async function writeUserCache(
  userId: string | null,
  key: string,
  value: unknown,
): Promise<void> {
  if (userId !== (useSessionStore.getState().user?.id ?? null)) return;
  await AsyncStorage.setItem(getStorageKey(userId, key), JSON.stringify(value));
}

export function readCachedSession(): Promise<CachedSession | undefined> {
  return readJson(SESSION_STORAGE_KEY);
}

export function writeCachedSession(session: CachedSession): Promise<void> {
  return AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
}

export async function clearUserCaches(): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(storageKeys.filter((key) => key.startsWith(KEY_PREFIX)));
}
