import { PORTS } from '../../dev/addresses';
import { isPortInUse } from '../../dev/stack/prerequisites';

/**
 * The global setup of Vitest and Playwright. Without the emulator, the Firestore client retries
 * until each test times out.
 */
export default async function requireEmulators(): Promise<void> {
  if (await isPortInUse(PORTS.firestore)) return;
  throw new Error(
    `No Firestore emulator listens on port ${PORTS.firestore}. Start "npm run dev" first, or run "npm run test:rules" or "npm run test:integration".`,
  );
}
