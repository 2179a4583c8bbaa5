import {
  callableContracts,
  DEFAULT_CALLS_PER_MINUTE,
  describeSchemaError,
  MINUTE_MS,
  type CallableContract,
  type CallableName,
  type CallableResponse,
} from '@phasecrest/domain';

import type { Services } from '../services';
import { authorizeCaller, type IdTokenClaims } from './authorizeCaller';
import { callableHandlers } from './callableHandlers';
import type { Caller } from './handler';
import { enforceRateLimit } from './rateLimit';
import { RefusalError } from './RefusalError';

type UntypedHandler = (
  services: Services,
  request: unknown,
  caller: Caller | null,
) => Promise<unknown>;

/** Enforces the contract of callable `name`, then runs its handler. */
export async function executeCallable<Name extends CallableName>(
  services: Services,
  name: Name,
  rawRequest: unknown,
  claims: IdTokenClaims | undefined,
): Promise<CallableResponse<Name>> {
  const contract: CallableContract = callableContracts[name];
  const caller =
    contract.access === 'public' ? null : await authorizeCaller(services, contract.access, claims);

  const request = contract.request.safeParse(rawRequest);
  if (!request.success)
    throw new RefusalError('invalid_request', describeSchemaError(request.error));

  if (caller !== null) {
    const maxCalls = contract.maxCallsPerMinute ?? DEFAULT_CALLS_PER_MINUTE;
    await enforceRateLimit(services, {
      action: name,
      subject: caller.userId,
      maxCalls,
      windowMs: MINUTE_MS,
    });
  }
  const handleRequest = callableHandlers[name] as UntypedHandler;
  return (await handleRequest(services, request.data, caller)) as CallableResponse<Name>;
}
