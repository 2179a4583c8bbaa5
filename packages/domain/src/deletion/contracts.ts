import { z } from 'zod';

import { deletionFormSchema } from './deletion';
import type { ContractMap } from '../contracts/contract';

export const deletionContracts = {
  requestDeletion: {
    access: 'signed_in',
    request: deletionFormSchema,
    response: z.custom<null>(),
    errorCodes: ['deletion_blocked_by_payout'],
    maxCallsPerMinute: 10,
  },
} as const satisfies ContractMap;
