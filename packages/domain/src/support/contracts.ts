import { z } from 'zod';

import { REPLY_DENIAL_REASONS, replyFormSchema } from './messages';
import { idSchema, type ContractMap } from '../contracts/contract';

const replyRequestSchema = replyFormSchema.extend({ ticketId: idSchema, requestId: idSchema });

export const supportContracts = {
  replyToTicket: {
    access: 'verified',
    request: replyRequestSchema,
    response: z.custom<null>(),
    errorCodes: REPLY_DENIAL_REASONS,
    maxCallsPerMinute: 10,
  },
  answerTicket: {
    access: 'operator',
    request: replyRequestSchema,
    response: z.custom<null>(),
    errorCodes: REPLY_DENIAL_REASONS,
  },
  closeTicket: {
    access: 'operator',
    request: z.object({ ticketId: idSchema }),
    response: z.custom<null>(),
    errorCodes: ['breach_decision_required'],
  },
} as const satisfies ContractMap;
