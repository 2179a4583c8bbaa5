import type { ProfileFormValues, SignUpFormValues } from '@phasecrest/domain';
import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  type Auth,
  type User,
} from 'firebase/auth';

import { refreshIdToken } from './refreshIdToken';
import { enqueueSessionTask, synchronizeSession, toSessionUser } from './synchronizeSession';
import { useSessionStore } from '../../stores/sessionStore';
import type { FirebaseHandles } from '../firebase/firebaseHandles';
import { createProfileIfMissing } from '../profile/profile';
import { RequestError } from '../requests/RequestError';
import { sendRequest } from '../requests/sendRequest';

function requireCurrentUser(auth: Auth): User {
  if (auth.currentUser === null) throw new RequestError('unauthenticated', 'currentUser is null');
  return auth.currentUser;
}

export function sendVerificationMail(auth: Auth): Promise<void> {
  return sendRequest(() => sendEmailVerification(requireCurrentUser(auth)));
}

async function registerProfile(
  { auth, firestore }: FirebaseHandles,
  values: ProfileFormValues,
): Promise<void> {
  const user = requireCurrentUser(auth);
  // Sets the clock offset first, because the rules compare `createdAt` with the server's time.
  await sendRequest(() => refreshIdToken(user));
  await createProfileIfMissing(firestore, toSessionUser(user), values);
  if (!user.emailVerified) await sendVerificationMail(auth);
}

export async function signUp(
  firebase: FirebaseHandles,
  { email, password, ...profileValues }: SignUpFormValues,
): Promise<void> {
  await enqueueSessionTask(async () => {
    await sendRequest(() => createUserWithEmailAndPassword(firebase.auth, email, password));
    useSessionStore.setState({ profileDraft: profileValues });
    await registerProfile(firebase, profileValues);
  });
  await synchronizeSession(firebase);
}

/** Finishes a sign-up that created the Auth user but not the profile. */
export async function resumeSignUp(
  firebase: FirebaseHandles,
  values: ProfileFormValues,
): Promise<void> {
  await enqueueSessionTask(() => registerProfile(firebase, values));
  await synchronizeSession(firebase);
}

/** Advances the session if the address is verified, and rejects with `email_not_verified` if not. */
export async function confirmEmailVerification(firebase: FirebaseHandles): Promise<void> {
  const user = requireCurrentUser(firebase.auth);
  await sendRequest(() => user.reload());
  if (!user.emailVerified) throw new RequestError('email_not_verified', 'emailVerified is false');
  await synchronizeSession(firebase);
}
