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
  changes: Pick<Ticket, 'isDecisionPending'> = {},
): void {
  const now = services.clock.now();
  updateIfUnchanged(batch, ticket, {
    ...changes,
    replies: [...ticket.data.replies, { ...reply, at: now }],
    status: reply.from === 'operator' ? 'answered' : 'open',
    updatedAt: now,
  });
}

/** Notifies the trader of the operator's reply that `batch` appends. `ticket` is the state before it. */
export function createReplyNotification(
  services: Services,
  batch: WriteBatch,
  ticket: Ticket,
): void {
  createNotification(services, batch, {
    id: `${ticket.id}_reply_${ticket.replies.length}`,
    userId: ticket.userId,
    targetId: ticket.id,
    event: { type: 'ticket_reply' },
  });
}
