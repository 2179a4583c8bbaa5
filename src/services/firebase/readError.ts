import { RequestError, toRequestError } from '../requests/RequestError';

/** The rules deny a read of a missing document exactly like one of another user's. */
export function toReadError(error: unknown): RequestError {
  const requestError = toRequestError(error);
  return requestError.code === 'permission_denied'
    ? new RequestError('not_found', requestError.message, { cause: error })
    : requestError;
}
