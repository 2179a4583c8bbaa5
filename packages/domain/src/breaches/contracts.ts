import { z } from 'zod';

import { REINSTATEMENT_BLOCKERS } from './reinstatement';
import { reviewFormSchema } from './review';
import { idSchema, reasonSchema, type ContractMap } from '../contracts/contract';

const breachReferenceSchema = z.object({ accountId: idSchema, breachId: idSchema });
const decisionRequestSchema = breachReferenceSchema.extend({ reason: reasonSchema });

export const breachContracts = {
  requestBreachReview: {
    access: 'verified',
    request: breachReferenceSchema.extend(reviewFormSchema.shape),
    response: z.custom<{ ticketId: string }>(),
    errorCodes: ['breach_review_exists', 'breach_already_decided'],
    maxCallsPerMinute: 10,
  },
  upholdBreach: {
    access: 'operator',
    request: decisionRequestSchema,
    response: z.custom<null>(),
    errorCodes: ['breach_review_missing', 'breach_already_decided'],
  },
  reinstateAccount: {
    access: 'operator',
    request: decisionRequestSchema,
    response: z.custom<null>(),
    errorCodes: [
      ...REINSTATEMENT_BLOCKERS,
      'reinstatement_record_missing',
      'reinstatement_record_rejected',
      'reinstatement_record_stale',
      'reinstatement_order_refunded',
      'breach_not_latest',
      'breach_already_decided',
      'deletion_requested',
    ],
  },
} as const satisfies ContractMap;
