import firebaseConfig from '../firebase.dev.json';

/** The `demo-` prefix keeps the Firebase CLI and SDKs from reaching a real project. */
export const DEV_PROJECT_ID = 'demo-phasecrest';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  hub: firebaseConfig.emulators.hub.port,
  mt5: 7101,
  payments: 7102,
  inbox: 7103,
  smtp: 7125,
  expo: 8081,
  console: 5173,
};

export type ServerName = keyof typeof PORTS;

export function getServerUrl(name: ServerName, host = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS[name]}`;
}

/** A function's URL is this base URL followed by `/` and its name. */
export function getFunctionsUrl(host = LOOPBACK_HOST): string {
  return `${getServerUrl('functions', host)}/${DEV_PROJECT_ID}/us-central1`;
}
