import { z } from 'zod';

import { payoutDestinationSchema } from './destination';
import { PAYOUT_BLOCKERS } from './eligibility';
import { APPROVAL_BLOCKERS } from './transitions';
import { idSchema, reasonSchema, type ContractMap } from '../contracts/contract';

const TRANSFER_REFERENCE_MAX_LENGTH = 120;

/** A bank's payment reference or a blockchain transaction hash. */
export const transferReferenceSchema = z
  .string()
  .trim()
  .min(1, 'transfer_reference_required')
  .max(TRANSFER_REFERENCE_MAX_LENGTH, 'transfer_reference_too_long');

export const payoutContracts = {
  requestPayout: {
    access: 'verified',
    request: z.object({
      requestId: idSchema,
      accountId: idSchema,
      amountCents: z.int().nonnegative(),
      methodId: idSchema,
      /** The destination that the trader confirmed. The saved method must still match it. */
      destination: payoutDestinationSchema,
    }),
    response: z.custom<{ payoutId: string }>(),
    errorCodes: [
      ...PAYOUT_BLOCKERS,
      'amount_below_minimum',
      'amount_exceeds_eligible',
      'payout_destination_changed',
      'payout_destination_invalid',
      'deletion_requested',
    ],
    maxCallsPerMinute: 30,
  },
  approvePayout: {
    access: 'operator',
    request: z.object({ payoutId: idSchema }),
    response: z.custom<null>(),
    errorCodes: ['payout_status_changed', 'payout_assigned_to_other', ...APPROVAL_BLOCKERS],
  },
  takeOverPayout: {
    access: 'operator',
    request: z.object({
      payoutId: idSchema,
      /** The payout's `assignmentEntryId` when the caller checked the transfer. */
      expectedAssignmentEntryId: idSchema.nullable(),
      reason: reasonSchema,
      /** The caller has looked up whether the current assignee has sent the transfer. */
      isTransferChecked: z.literal(true),
    }),
    response: z.custom<null>(),
    errorCodes: ['payout_status_changed', 'payout_assignment_changed'],
  },
  rejectPayout: {
    access: 'operator',
    request: z.object({
      payoutId: idSchema,
      reason: reasonSchema,
      /** Required for an approved payout: refunding its debit after a transfer would pay twice. */
      isTransferUnsent: z.boolean().optional(),
    }),
    response: z.custom<null>(),
    errorCodes: ['payout_status_changed', 'payout_assigned_to_other', 'payout_transfer_unchecked'],
  },
  markPayoutPaid: {
    access: 'operator',
    request: z.object({ payoutId: idSchema, transferReference: transferReferenceSchema }),
    response: z.custom<null>(),
    errorCodes: ['payout_status_changed', 'payout_assigned_to_other'],
  },
} as const satisfies ContractMap;
