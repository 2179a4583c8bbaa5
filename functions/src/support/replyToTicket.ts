import { appendReply, hasReply, requireReplyAllowed } from './appendReply';
import type { CallableHandler } from '../callables/handler';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireOwnedDocument } from '../database/documents';

export const replyToTicket: CallableHandler<'replyToTicket'> = (
  services,
  { ticketId, requestId, text },
  { userId },
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const reference = getCollection(services.firestore, 'tickets').doc(ticketId);
    const ticket = await requireOwnedDocument(reference, userId);
    if (hasReply(ticket.data, requestId)) return null;

    requireReplyAllowed(ticket.data, 'trader');
    appendReply(services, batch, ticket, { id: requestId, from: 'trader', text });
    return null;
  });
