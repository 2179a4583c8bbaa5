import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireDocument, updateIfUnchanged } from '../database/documents';

export const closeTicket: CallableHandler<'closeTicket'> = (services, { ticketId }, operator) =>
  commitWithRetry(services.firestore, async (batch) => {
    const ticket = await requireDocument(
      getCollection(services.firestore, 'tickets').doc(ticketId),
    );
    const { status, userId, isDecisionPending } = ticket.data;
    if (status === 'closed') return null;
    // A review ticket closed without a decision would leave the trader no way to obtain one.
    if (isDecisionPending) {
      throw new RefusalError(
        'breach_decision_required',
        `Ticket ${ticketId} has isDecisionPending true`,
      );
    }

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
