import type { AppServices } from '../appServices';
import { endSession, enqueueSessionTask } from './synchronizeSession';

/** Signs out at the user's request. Works offline. `trackPushRegistration` removes the push token. */
export async function signOut(services: AppServices): Promise<void> {
  await enqueueSessionTask(async () => {
    await services.auth.signOut();
    await endSession({ isExpired: false });
  });
}
