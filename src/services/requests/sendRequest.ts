import { SECOND_MS } from '@phasecrest/domain';
import { onlineManager } from '@tanstack/react-query';

import { createOfflineError, RequestError, toRequestError } from './RequestError';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export function createTimeoutError(): RequestError {
  return new RequestError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms`);
}

/**
 * Runs one Firebase SDK operation and rejects with a `RequestError` if it fails or times out.
 * Offline it starts nothing, because Firestore would queue a write and send it later.
 * A timeout does not abort the operation, so a retry must reuse its document id or `requestId`.
 */
export async function sendRequest<Result>(startRequest: () => Promise<Result>): Promise<Result> {
  if (!onlineManager.isOnline()) throw createOfflineError();

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(createTimeoutError()), REQUEST_TIMEOUT_MS);
  });
  try {
    return await Promise.race([startRequest(), timeout]);
  } catch (error) {
    throw toRequestError(error);
  } finally {
    clearTimeout(timer);
  }
}
