import type { SignInFormValues } from '@phasecrest/domain';
import {
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { synchronizeSession } from './synchronizeSession';
import { setSignInCode } from '../../stores/sessionStore';
import { callFunction } from '../firebase/callFunction';
import type { FirebaseHandles } from '../firebase/firebaseHandles';
import { toRequestError } from '../requests/RequestError';
import { sendRequest } from '../requests/sendRequest';

export async function signInWithPassword(
  firebase: FirebaseHandles,
  { email, password }: SignInFormValues,
): Promise<void> {
  await sendRequest(() => signInWithEmailAndPassword(firebase.auth, email, password));
  await synchronizeSession(firebase);
}

export async function requestSignInLink(firebase: FirebaseHandles, email: string): Promise<void> {
  await callFunction(firebase, 'requestSignInLink', { email });
}

export async function signInWithCode(firebase: FirebaseHandles, code: string): Promise<void> {
  const { customToken } = await callFunction(firebase, 'redeemSignInCode', { code });
  await sendRequest(() => signInWithCustomToken(firebase.auth, customToken));
  await synchronizeSession(firebase);
  setSignInCode(null);
}

/** Succeeds for an unknown `email` too, so that the screen does not reveal who is registered. */
export async function requestPasswordReset(
  { auth }: FirebaseHandles,
  email: string,
): Promise<void> {
  try {
    await sendRequest(() => sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (toRequestError(error).code !== 'invalid_credentials') throw error;
  }
}
