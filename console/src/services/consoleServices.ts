import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence, initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

/** Everything that the console needs from outside. An entry point supplies it. */
export interface ConsoleServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createConsoleServices(options: FirebaseOptions): ConsoleServices {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
