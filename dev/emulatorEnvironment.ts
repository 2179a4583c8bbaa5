import { LOOPBACK_HOST, PORTS } from './addresses';

/** Keeps firebase-admin and the Firebase CLI on loopback, in this process and the ones that it starts. */
export function applyEmulatorEnvironment(): void {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
    // Google's libraries otherwise query the cloud metadata server for credentials.
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
  });
}
