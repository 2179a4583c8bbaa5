import { SECOND_MS } from '@phasecrest/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { onAuthStateChanged, onIdTokenChanged } from 'firebase/auth';

import { refreshIdToken } from './refreshIdToken';
import { sendAuthenticatedRequest } from './sendAuthenticatedRequest';
import { restoreCachedSession, synchronizeSession } from './synchronizeSession';
import { persistAccountChanges } from '../accounts/accountsCache';
import type { FirebaseHandles } from '../firebase/firebaseHandles';

/** On a stalled connection, Firebase Auth takes up to a minute to report the stored user. */
const AUTH_STARTUP_TIMEOUT_MS = 2 * SECOND_MS;

/** Keeps the session store and the user's cache current. Returns the function that stops tracking. */
export function trackSession(firebase: FirebaseHandles): () => void {
  const { auth } = firebase;

  /** Sets the clock offset, and detects a revoked session now instead of up to an hour later. */
  function refreshSession(): void {
    const user = auth.currentUser;
    if (user === null || !focusManager.isFocused()) return;
    // A refusal has already ended the session, and any other failure must leave it intact.
    sendAuthenticatedRequest(auth, () => refreshIdToken(user)).catch(() => undefined);
  }

  const startupTimer = setTimeout(() => void restoreCachedSession(), AUTH_STARTUP_TIMEOUT_MS);
  const subscriptions = [
    onIdTokenChanged(auth, () => void synchronizeSession(firebase)),
    onAuthStateChanged(auth, refreshSession),
    focusManager.subscribe(refreshSession),
    onlineManager.subscribe(refreshSession),
    persistAccountChanges(),
  ];
  return () => {
    clearTimeout(startupTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
