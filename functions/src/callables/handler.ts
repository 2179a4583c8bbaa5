import type {
  CallableContracts,
  CallableName,
  CallableResponse,
  ParsedRequest,
} from '@phasecrest/domain';

import type { Services } from '../services';

export interface Caller {
  userId: string;
  email: string;
}

/** Runs after the contract's access check, rate limit and request schema. */
export type CallableHandler<Name extends CallableName> = (
  services: Services,
  request: ParsedRequest<Name>,
  caller: CallableContracts[Name]['access'] extends 'public' ? null : Caller,
) => Promise<CallableResponse<Name>>;

export type CallableHandlers = { [Name in CallableName]: CallableHandler<Name> };
