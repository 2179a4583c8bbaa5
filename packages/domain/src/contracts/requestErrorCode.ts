import type { CallableErrorCode, RefusalDetails } from './callables';

/** The failures that a client or Firebase Auth detects, as opposed to a callable's refusals. */
type ClientErrorCode =
  | 'offline'
  | 'network'
  | 'timeout'
  | 'invalid_credentials'
  | 'email_in_use'
  | 'weak_password'
  | 'user_disabled'
  | 'unknown';

export type RequestErrorCode = CallableErrorCode | ClientErrorCode;

const CODES_BY_FIREBASE_CODE: Record<string, RequestErrorCode> = {
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-credential': 'invalid_credentials',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/network-request-failed': 'network',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/too-many-requests': 'rate_limited',
  'auth/user-disabled': 'user_disabled',
  'auth/user-not-found': 'invalid_credentials',
  'auth/user-token-expired': 'unauthenticated',
  'auth/weak-password': 'weak_password',
  'auth/wrong-password': 'invalid_credentials',
  'functions/deadline-exceeded': 'timeout',
  // The Functions SDK reports a failed `fetch` as `internal`.
  'functions/internal': 'network',
  // Cloud Run answers 429, without `details`, when every instance of a function is busy.
  'functions/resource-exhausted': 'rate_limited',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'network',
  // Firestore's codes have no prefix.
  'deadline-exceeded': 'timeout',
  'not-found': 'not_found',
  'permission-denied': 'permission_denied',
  unavailable: 'network',
};

interface FirebaseErrorFields {
  code?: string;
  details?: RefusalDetails;
}

/** Classifies an error of the Firebase client SDK. */
export function getRequestErrorCode(error: unknown): RequestErrorCode {
  const { code: firebaseCode = '', details } = (error ?? {}) as FirebaseErrorFields;
  return details?.code ?? CODES_BY_FIREBASE_CODE[firebaseCode] ?? 'unknown';
}
