import type { z } from 'zod';

import type { CommonErrorCode } from './contract';
import { accountContracts } from '../accounts/contracts';
import { breachContracts } from '../breaches/contracts';
import { deletionContracts } from '../deletion/contracts';
import { leaderboardContracts } from '../leaderboard/contracts';
import { notificationContracts } from '../notifications/contracts';
import { operationContracts } from '../operations/contracts';
import { orderContracts } from '../orders/contracts';
import { payoutContracts } from '../payouts/contracts';
import { riskContracts } from '../risk/contracts';
import { supportContracts } from '../support/contracts';
import { authContracts } from '../users/contracts';

/** Every callable's access level, request, response and error codes. */
export const callableContracts = {
  ...accountContracts,
  ...authContracts,
  ...breachContracts,
  ...deletionContracts,
  ...leaderboardContracts,
  ...notificationContracts,
  ...operationContracts,
  ...orderContracts,
  ...payoutContracts,
  ...riskContracts,
  ...supportContracts,
};

export type CallableContracts = typeof callableContracts;
export type CallableName = keyof CallableContracts;
export type CallableRequest<Name extends CallableName> = z.input<
  CallableContracts[Name]['request']
>;
export type ParsedRequest<Name extends CallableName> = z.output<CallableContracts[Name]['request']>;
export type CallableResponse<Name extends CallableName> = z.output<
  CallableContracts[Name]['response']
>;
export type CallableErrorCode<Name extends CallableName = CallableName> =
  CommonErrorCode | CallableContracts[Name]['errorCodes'][number];

/** The `details` of the HttpsError that a refused call returns. */
export interface RefusalDetails {
  code: CallableErrorCode;
}

export const CALLABLE_NAMES = Object.keys(callableContracts) as CallableName[];
