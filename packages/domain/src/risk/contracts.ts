import { z } from 'zod';

import { LOSS_ALERT_ERRORS } from './lossAlert';
import { idSchema, type ContractMap } from '../contracts/contract';

export const riskContracts = {
  setLossAlert: {
    access: 'verified',
    /** A null `amountCents` turns the alert off. */
    request: z.object({ accountId: idSchema, amountCents: z.int().nullable() }),
    response: z.custom<null>(),
    errorCodes: [...LOSS_ALERT_ERRORS, 'account_read_only'],
    maxCallsPerMinute: 20,
  },
} as const satisfies ContractMap;
