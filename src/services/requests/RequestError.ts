import { getRequestErrorCode, type RequestErrorCode } from '@phasecrest/domain';

/** Any failed read, write or call. `code` selects the user's text; `message` is for developers. */
export class RequestError extends Error {
  readonly code: RequestErrorCode;

  constructor(code: RequestErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'RequestError';
    this.code = code;
  }
}

export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  return new RequestError(getRequestErrorCode(error), String(error), { cause: error });
}

export function createOfflineError(): RequestError {
  return new RequestError('offline', 'The device has no network connection');
}
