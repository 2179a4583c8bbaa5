import { getReplyDenialReason, type Ticket, type TicketReply } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { RefusalError } from '../callables/RefusalError';
import { updateIfUnchanged, type VersionedDocument } from '../database/documents';
import { createNotification } from '../notifications/createNotification';
import type { Services } from '../services';

export function hasReply(ticket: Ticket, replyId: string): boolean {
  return ticket.replies.some(({ id }) => id === replyId);
}

export function requireReplyAllowed(ticket: Ticket, author: TicketReply['from']): void {
  const denialReason = getReplyDenialReason(ticket, author);
  if (denialReason === null) return;
  throw new RefusalError(
    denialReason,
    `Ticket ${ticket.id} has status ${ticket.status} and ${ticket.replies.length} replies`,
  );
}

/** A trader's reply makes the ticket `open`, and an operator's makes it `answered`. */
export function appendReply(
  services: Services,
  batch: WriteBatch,
  ticket: VersionedDocument<Ticket>,
  reply: Omit<TicketReply, 'at'>,
): void {
  const now = services.clock.now();
  updateIfUnchanged(batch, ticket, {
    replies: [...ticket.data.replies, { ...reply, at: now }],
    status: reply.from === 'operator' ? 'answered' : 'open',
    updatedAt: now,
  });
}

/**
 * Adds an operator's reply and its `ticket_reply` notification to `batch`. The caller checks
 * whether a reply is allowed and appends the audit entry.
 */
export function appendOperatorReply(
  services: Services,
  batch: WriteBatch,
  ticket: VersionedDocument<Ticket>,
  { id, text }: Pick<TicketReply, 'id' | 'text'>,
): void {
  appendReply(services, batch, ticket, { id, text, from: 'operator' });
  createNotification(services, batch, {
    id: `${ticket.data.id}_reply_${ticket.data.replies.length}`,
    userId: ticket.data.userId,
    targetId: ticket.data.id,
    event: { type: 'ticket_reply' },
  });
}
