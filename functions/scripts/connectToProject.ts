import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Services } from '../src/services';
import { systemClock } from '../src/systemClock';

/** Authenticates with Application Default Credentials. */
export function connectToProject(
  projectId: string,
): Pick<Services, 'auth' | 'firestore' | 'clock'> {
  const app = initializeApp({ projectId });
  return { auth: getAuth(app), firestore: getFirestore(app), clock: systemClock };
}
