import type { CallableResponse, RefusalDetails } from '@phasecrest/domain';
import { memoize } from 'es-toolkit';

import { listAuthLinks } from './authLinks';
import { createTestHelpers, type CallAs, type TestHelpers } from './testHelpers';
import { getFunctionsUrl, getServerUrl } from '../../dev/addresses';
import { STACK_FAKE_URLS } from '../../dev/fakes/controlClients';
import type { TestUser } from '../../dev/fixtures/users';
import { createDevServices } from '../../dev/functions/createDevServices';
import { requestJson } from '../../dev/requestJson';
import { RefusalError } from '../../functions/src/callables/RefusalError';

export interface StackContext extends TestHelpers {
  functionsUrl: string;
  callAs: CallAs;
  listAuthLinks: typeof listAuthLinks;
  close(): Promise<void>;
}

interface CallableResponseBody {
  result?: unknown;
  error?: { message: string; details?: RefusalDetails };
}

/** A user signs in once, so later calls present the same token, as the app's do. */
const getIdToken = memoize(async ({ email, password }: TestUser): Promise<string> => {
  const url = `${getServerUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=test`;
  return (await requestJson<{ idToken: string }>('POST', url, { email, password })).idToken;
});

const callAs: CallAs = async (user, name, request) => {
  const response = await fetch(`${getFunctionsUrl()}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(user !== null && { Authorization: `Bearer ${await getIdToken(user)}` }),
    },
    body: JSON.stringify({ data: request ?? null }),
  });
  const { result, error } = (await response.json()) as CallableResponseBody;
  if (error?.details !== undefined) throw new RefusalError(error.details.code, error.message);
  if (error !== undefined) throw new Error(`Callable ${name} failed: ${error.message}`);
  return result as CallableResponse<typeof name>;
};

/**
 * Attaches to the running stack: the project that the app and the console use, with the system
 * clock, the outbox trigger and the 10 s sync. Other tests share it, so create your own users.
 */
export function createStackContext(): StackContext {
  const services = createDevServices();
  return {
    ...createTestHelpers(services, STACK_FAKE_URLS),
    functionsUrl: getFunctionsUrl(),
    callAs,
    listAuthLinks,
    close: services.close,
  };
}
