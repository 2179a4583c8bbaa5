import { clearCopiedPassword } from './clipboard';
import { useSessionStore } from '../../stores/sessionStore';
import type { AppServices } from '../appServices';

/**
 * Removes exported files and a copied password on sign-out, on session expiry and on a launch
 * without a session, which repeats a failed file deletion. Returns the function that stops tracking.
 */
export function trackSignOut({ fileSharingService, crashReporter }: AppServices): () => void {
  return useSessionStore.subscribe(({ status }, previous) => {
    if (status !== 'signed_out' || previous.status === 'signed_out') return;
    Promise.all([fileSharingService.deleteSharedFiles(), clearCopiedPassword()]).catch(
      (error: unknown) => crashReporter.reportError(error),
    );
  });
}
