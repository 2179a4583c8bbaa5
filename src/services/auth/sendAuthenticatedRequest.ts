import type { Auth } from 'firebase/auth';

import { toRequestError } from '../requests/RequestError';
import { sendRequest } from '../requests/sendRequest';

/** Like `sendRequest`, and ends the session if the server refuses its tokens. */
export async function sendAuthenticatedRequest<Result>(
  auth: Auth,
  startRequest: () => Promise<Result>,
): Promise<Result> {
  const user = auth.currentUser;
  try {
    return await sendRequest(startRequest);
  } catch (error) {
    const isSameSession = auth.currentUser === user;
    if (isSameSession && toRequestError(error).code === 'unauthenticated') await auth.signOut();
    throw error;
  }
}
