import {
  SECOND_MS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@phasecrest/domain';
import { httpsCallable } from 'firebase/functions';

import type { ConsoleServices } from '../consoleServices';

/** `retryCommand` waits for a gateway, so this exceeds the server's gateway timeout. */
const CALL_TIMEOUT_MS = 30 * SECOND_MS;

export async function callFunction<Name extends CallableName>(
  { auth, functions }: ConsoleServices,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  // Reports a failed token refresh as itself. The SDK would send the call without a token.
  await auth.currentUser?.getIdToken();
  const { data } = await httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS })(request);
  return data as CallableResponse<Name>;
}
