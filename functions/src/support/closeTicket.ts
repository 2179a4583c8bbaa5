import { appendAuditEntry } from '../audit/appendAuditEntry';
import { requireReviewDecided } from '../breaches/decisions';
import type { CallableHandler } from '../callables/handler';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireDocument, updateIfUnchanged } from '../database/documents';

export const closeTicket: CallableHandler<'closeTicket'> = (services, { ticketId }, operator) =>
  commitWithRetry(services.firestore, async (batch) => {
    const ticket = await requireDocument(
      getCollection(services.firestore, 'tickets').doc(ticketId),
    );
    const { status, userId } = ticket.data;
    if (status === 'closed') return null;
    await requireReviewDecided(services, ticket.data);

    updateIfUnchanged(batch, ticket, { status: 'closed', updatedAt: services.clock.now() });
    appendAuditEntry(services, batch, operator, {
      action: 'closeTicket',
      targetType: 'ticket',
      targetId: ticketId,
      userId,
      details: { previousStatus: status },
    });
    return null;
  });
