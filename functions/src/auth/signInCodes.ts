import { hash } from 'node:crypto';

import type { DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore';

/** `signInCodes/{SHA-256 of the code}`. The code itself exists only in the mail. */
export interface SignInCode {
  userId: string;
  /** The recipient. The code proves access to this address and to no later one of the user. */
  email: string;
  expiresAt: Timestamp;
}

export function getSignInCodeReference(
  firestore: Firestore,
  code: string,
): DocumentReference<SignInCode> {
  return firestore.doc(`signInCodes/${hash('sha256', code)}`) as DocumentReference<SignInCode>;
}
