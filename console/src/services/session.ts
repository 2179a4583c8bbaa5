import { getRequestErrorCode, type SignInFormValues } from '@phasecrest/domain';
import { onAuthStateChanged, signInWithEmailAndPassword, type User } from 'firebase/auth';
import { doc, onSnapshot, type Unsubscribe } from 'firebase/firestore';

import type { ConsoleServices } from './consoleServices';
import { getCollection } from './firebase/collections';
import { findDocument } from './firebase/queries';

export type AccessFailure = 'permission_denied' | 'unauthenticated';

interface SessionObserver {
  onSignedIn: (email: string) => void;
  onSignedOut: () => void;
  onAccessFailure: (failure: AccessFailure) => void;
}

/** Returns null unless `error` means that the user has lost the role or the session. */
export function getAccessFailure(error: unknown): AccessFailure | null {
  const code = getRequestErrorCode(error);
  return code === 'permission_denied' || code === 'unauthenticated' ? code : null;
}

/** Rejects with `permission_denied` for a non-operator, whom the rules deny the `operators` collection. */
export async function signIn(
  services: ConsoleServices,
  { email, password }: SignInFormValues,
): Promise<void> {
  const { user } = await signInWithEmailAndPassword(services.auth, email, password);
  await findDocument(getCollection(services, 'operators'), user.uid);
}

export function signOut({ auth }: ConsoleServices): Promise<void> {
  return auth.signOut();
}

function subscribeToRole(
  services: ConsoleServices,
  user: User,
  observer: SessionObserver,
): Unsubscribe {
  return onSnapshot(
    doc(getCollection(services, 'operators'), user.uid),
    (snapshot) => {
      if (snapshot.exists()) observer.onSignedIn(user.email ?? snapshot.data().email);
      // Offline, the SDK reports an uncached document as missing.
      else if (!snapshot.metadata.fromCache) observer.onAccessFailure('permission_denied');
    },
    (error) => observer.onAccessFailure(getAccessFailure(error) ?? 'unauthenticated'),
  );
}

/** Follows the signed-in user and their role, so that a revocation reaches an open console at once. */
export function subscribeToSession(
  services: ConsoleServices,
  observer: SessionObserver,
): Unsubscribe {
  let unsubscribeFromRole: Unsubscribe | undefined;
  const unsubscribeFromAuth = onAuthStateChanged(services.auth, (user) => {
    unsubscribeFromRole?.();
    if (user === null) observer.onSignedOut();
    else unsubscribeFromRole = subscribeToRole(services, user, observer);
  });
  return () => {
    unsubscribeFromAuth();
    unsubscribeFromRole?.();
  };
}
