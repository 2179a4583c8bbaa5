import { z } from 'zod';

import type { Ticket, TicketReply } from './ticket';

export const TICKET_SUBJECT_MAX_LENGTH = 120;
export const TICKET_MESSAGE_MAX_LENGTH = 2000;
/** 700 KB of JPEG data. firestore.rules enforces the same limit. */
export const ATTACHMENT_MAX_BASE64_LENGTH = 933_336;

/** Keeps a ticket far below Firestore's 1 MiB. The operator can still answer the trader's last reply. */
export const MAX_THREAD_LENGTHS: Record<TicketReply['from'], number> = { trader: 50, operator: 60 };

export const ticketMessageSchema = z
  .string()
  .trim()
  .min(1, 'message_required')
  .max(TICKET_MESSAGE_MAX_LENGTH, 'message_too_long');

export const ticketFormSchema = z.object({
  subject: z
    .string()
    .trim()
    .min(1, 'subject_required')
    .max(TICKET_SUBJECT_MAX_LENGTH, 'subject_too_long'),
  message: ticketMessageSchema,
});

export const replyFormSchema = z.object({ text: ticketMessageSchema });

export type TicketFormValues = z.output<typeof ticketFormSchema>;

export const REPLY_DENIAL_REASONS = ['ticket_closed', 'ticket_reply_limit'] as const;
export type ReplyDenialReason = (typeof REPLY_DENIAL_REASONS)[number];

/** Returns null if `author` may reply. */
export function getReplyDenialReason(
  { status, replies }: Pick<Ticket, 'status' | 'replies'>,
  author: TicketReply['from'],
): ReplyDenialReason | null {
  if (status === 'closed') return 'ticket_closed';
  return replies.length >= MAX_THREAD_LENGTHS[author] ? 'ticket_reply_limit' : null;
}
