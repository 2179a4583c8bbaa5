import type { Persistence } from 'firebase/auth';

import {
  createFirebaseHandles,
  type FirebaseHandles,
} from '../../src/services/firebase/firebaseHandles';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../connectEmulators';

export function createEmulatorHandles(host: string, persistence: Persistence): FirebaseHandles {
  const firebase = createFirebaseHandles(EMULATOR_FIREBASE_OPTIONS, persistence);
  connectEmulators(firebase, host);
  return firebase;
}
