import type { User } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';

import { clearAccounts } from '../../stores/accountsStore';
import {
  clearSession,
  storeSession,
  useSessionStore,
  type SessionStatus,
  type SessionUser,
} from '../../stores/sessionStore';
import { restoreAccounts } from '../accounts/accountsCache';
import { clearUserCaches, readCachedSession, writeCachedSession } from '../cache/userCache';
import type { FirebaseHandles } from '../firebase/firebaseHandles';
import { hasProfile } from '../profile/profile';
import { sendRequest } from '../requests/sendRequest';
import { createTaskQueue } from '../taskQueue';

/** Runs a task after the earlier ones, so that the session never shows a half-finished step. */
export const enqueueSessionTask = createTaskQueue();

export function toSessionUser({ uid, email }: User): SessionUser {
  return { id: uid, email: email ?? '' };
}

/** Removes the user's data from the device. Unmounting the screens ends their listeners and queries. */
export async function endSession(options: { isExpired: boolean }): Promise<void> {
  clearSession(options);
  clearAccounts();
  await clearUserCaches();
}

/** Sign-up only moves forward, so the steps before `cachedStatus` need no request. */
async function fetchSessionStatus(
  firestore: Firestore,
  user: User,
  cachedStatus: SessionStatus | null,
): Promise<SessionStatus> {
  if (cachedStatus === 'signed_in') return 'signed_in';
  const isProfileStored =
    cachedStatus === 'email_unverified' || (await hasProfile(firestore, user.uid));
  if (!isProfileStored) return 'profile_missing';
  if (!user.emailVerified) return 'email_unverified';

  // Rules and callables read `email_verified` from the ID token, which may predate the verification.
  const { claims } = await sendRequest(() => user.getIdTokenResult());
  if (claims.email_verified !== true) await sendRequest(() => user.getIdToken(true));
  return 'signed_in';
}

async function resumeSession({ auth, firestore }: FirebaseHandles, authUser: User): Promise<void> {
  const user = toSessionUser(authUser);
  const cachedSession = await readCachedSession();
  const cachedStatus = cachedSession?.user.id === user.id ? cachedSession.status : null;
  // After a failed lookup, the next token refresh repeats it.
  const status = await fetchSessionStatus(firestore, authUser, cachedStatus).catch(
    () => cachedStatus,
  );
  if (useSessionStore.getState().user?.id !== user.id) await restoreAccounts(user.id);
  if (auth.currentUser?.uid !== user.id) return;

  storeSession(user, status ?? (authUser.emailVerified ? 'signed_in' : 'email_unverified'));
  if (status !== null) await writeCachedSession({ user, status });
}

/** Shows the last session's cached screens while Firebase Auth is still validating that session. */
export function restoreCachedSession(): Promise<void> {
  return enqueueSessionTask(async () => {
    const cachedSession = await readCachedSession();
    if (cachedSession === undefined || useSessionStore.getState().status !== 'restoring') return;
    await restoreAccounts(cachedSession.user.id);
    storeSession(cachedSession.user, cachedSession.status);
  });
}

/** Updates the session store from the current state of Firebase Auth. */
export function synchronizeSession(firebase: FirebaseHandles): Promise<void> {
  return enqueueSessionTask(async () => {
    const authUser = firebase.auth.currentUser;
    const { user, status } = useSessionStore.getState();
    if (user !== null && user.id !== authUser?.uid) await endSession({ isExpired: true });
    if (authUser !== null) await resumeSession(firebase, authUser);
    else if (status === 'restoring') await endSession({ isExpired: false });
  });
}
