import { z } from 'zod';

import { NOTIFICATION_TYPES, type NotificationType } from './notification';
import { idSchema } from '../contracts/contract';

export const NOTIFICATION_TARGET_COLLECTIONS = {
  phase_passed: 'accounts',
  account_failed: 'accounts',
  account_ready: 'accounts',
  rule_warning: 'accounts',
  payout_status: 'payouts',
  ticket_reply: 'tickets',
} as const satisfies Record<NotificationType, string>;

const pushPayloadSchema = z.object({
  type: z.enum(NOTIFICATION_TYPES),
  targetId: idSchema,
  notificationId: idSchema.optional(),
});

export type PushPayload = z.output<typeof pushPayloadSchema>;

/** Returns null for a malformed payload, or a type that this version does not know. */
export function parsePushPayload(data: unknown): PushPayload | null {
  return pushPayloadSchema.safeParse(data).data ?? null;
}
