import { z } from 'zod';

import { idSchema, reasonSchema, type ContractMap } from '../contracts/contract';

export interface Mt5Passwords {
  password: string;
  /** Grants read-only access. */
  investorPassword: string;
}

export interface AccountCredentials extends Mt5Passwords {
  login: string;
  server: string;
  platform: 'MT5';
}

const statusChangeSchema = z.object({ accountId: idSchema, reason: reasonSchema });

export const accountContracts = {
  getCredentials: {
    access: 'verified',
    request: z.object({ accountId: idSchema }),
    response: z.custom<AccountCredentials>(),
    errorCodes: ['credentials_not_ready'],
    maxCallsPerMinute: 20,
  },
  suspendAccount: {
    access: 'operator',
    request: statusChangeSchema,
    response: z.custom<null>(),
    errorCodes: ['account_not_suspendable'],
  },
  resumeAccount: {
    access: 'operator',
    request: statusChangeSchema,
    response: z.custom<null>(),
    errorCodes: ['account_not_resumable'],
  },
} as const satisfies ContractMap;
