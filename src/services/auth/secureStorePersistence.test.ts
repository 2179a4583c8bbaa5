import * as SecureStore from 'expo-secure-store';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import { createSecureStorePersistence } from './secureStorePersistence';

jest.mock('expo-secure-store');

test('Firebase Auth reads its session under a key that SecureStore accepts', async () => {
  const app = initializeApp({ apiKey: 'key' });

  await initializeAuth(app, { persistence: createSecureStorePersistence() }).authStateReady();
  await deleteApp(app);

  expect(SecureStore.getItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+authUser[\w.-]+$/),
    expect.anything(),
  );
});
