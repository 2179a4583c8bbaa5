import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

/** SecureStore keys must match `[\w.-]+`, and Firebase's keys contain colons and brackets. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}`);
}

/** Keeps the refresh token in the iOS Keychain or the Android Keystore, and out of backups. */
export function createSecureStorePersistence(): Persistence {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return getReactNativePersistence({
    getItem: (key) => SecureStore.getItemAsync(encodeKey(key), options),
    setItem: (key, value) => SecureStore.setItemAsync(encodeKey(key), value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key), options),
  });
}
