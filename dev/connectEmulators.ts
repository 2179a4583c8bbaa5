import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEV_PROJECT_ID, getServerUrl, PORTS } from './addresses';
import type { FirebaseHandles } from '../src/services/firebase/firebaseHandles';

export const EMULATOR_FIREBASE_OPTIONS = { projectId: DEV_PROJECT_ID, apiKey: 'emulator' };

export function connectEmulators(
  { auth, firestore, functions }: FirebaseHandles,
  host: string,
): void {
  connectAuthEmulator(auth, getServerUrl('auth', host), { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, PORTS.functions);
}
