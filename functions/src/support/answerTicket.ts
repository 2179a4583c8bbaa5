import { appendReply, createReplyNotification, hasReply, requireReplyAllowed } from './appendReply';
import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireDocument } from '../database/documents';

export const answerTicket: CallableHandler<'answerTicket'> = (
  services,
  { ticketId, requestId, text },
  operator,
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const ticket = await requireDocument(
      getCollection(services.firestore, 'tickets').doc(ticketId),
    );
    if (hasReply(ticket.data, requestId)) return null;

    requireReplyAllowed(ticket.data, 'operator');
    appendReply(services, batch, ticket, { id: requestId, from: 'operator', text });
    createReplyNotification(services, batch, ticket.data);
    appendAuditEntry(services, batch, operator, {
      action: 'answerTicket',
      targetType: 'ticket',
      targetId: ticketId,
      userId: ticket.data.userId,
      note: text,
    });
    return null;
  });
