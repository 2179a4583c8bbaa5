import { PORTS } from '../../dev/addresses';
import { isPortInUse } from '../../dev/stack/prerequisites';

/** Vitest's global setup. Without the emulator, the Firestore client retries until each test times out. */
export async function setup(): Promise<void> {
  if (await isPortInUse(PORTS.firestore)) return;
  throw new Error(
    `No Firestore emulator listens on port ${PORTS.firestore}. Start "npm run dev" first, or run "npm run test:rules" or "npm run test:integration".`,
  );
}
