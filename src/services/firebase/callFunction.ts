import type { CallableName, CallableRequest, CallableResponse } from '@phasecrest/domain';
import { httpsCallable } from 'firebase/functions';

import type { FirebaseHandles } from './firebaseHandles';
import { sendAuthenticatedRequest } from '../auth/sendAuthenticatedRequest';
import { REQUEST_TIMEOUT_MS } from '../requests/sendRequest';

/** Calls the Cloud Function `name`. Rejects with a `RequestError`. */
export function callFunction<Name extends CallableName>(
  { auth, functions }: FirebaseHandles,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name, {
    timeout: REQUEST_TIMEOUT_MS,
  });
  return sendAuthenticatedRequest(auth, async () => {
    await auth.authStateReady();
    // If its own refresh fails, the SDK calls without a token, and the refusal would end a valid session.
    await auth.currentUser?.getIdToken();
    return (await callable(request)).data;
  });
}
