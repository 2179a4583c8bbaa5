import type { CallableErrorCode, RefusalDetails } from '@phasecrest/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { RefusalError } from './RefusalError';

const HTTPS_CODES: Partial<Record<CallableErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  email_not_verified: 'permission-denied',
  permission_denied: 'permission-denied',
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
};

export function toHttpsError({ code, message }: RefusalError): HttpsError {
  const details: RefusalDetails = { code };
  return new HttpsError(HTTPS_CODES[code] ?? 'failed-precondition', message, details);
}
