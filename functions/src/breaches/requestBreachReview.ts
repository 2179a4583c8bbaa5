import type { Breach, LossRule, Ticket } from '@phasecrest/domain';

import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getAccountCollection, getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireDocument, requireOwnedDocument, updateIfUnchanged } from '../database/documents';
import type { Services } from '../services';

const SUBJECTS: Record<LossRule, string> = {
  daily_loss: 'Daily loss review',
  max_drawdown: 'Max drawdown review',
};

async function createReviewTicket(
  { firestore, clock }: Services,
  { id: breachId, accountId, userId, phase, rule }: Breach,
  message: string,
): Promise<Ticket> {
  const phaseRecord = await requireDocument(
    getAccountCollection(firestore, accountId, 'phaseRecords').doc(phase),
  );
  const now = clock.now();
  return {
    // firestore.rules denies clients an id with an underscore, so none can take this one first.
    id: `review_${accountId}_${breachId}`,
    userId,
    subject: `${SUBJECTS[rule]}, MT5 ${phaseRecord.data.login}`,
    message,
    hasAttachment: false,
    breachReference: { accountId, breachId },
    isDecisionPending: true,
    status: 'open',
    replies: [],
    createdAt: now,
    updatedAt: now,
  };
}

export const requestBreachReview: CallableHandler<'requestBreachReview'> = (
  services,
  { accountId, breachId, message },
  { userId },
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const tickets = getCollection(services.firestore, 'tickets');
    const reference = getAccountCollection(services.firestore, accountId, 'breaches').doc(breachId);
    const breach = await requireOwnedDocument(reference, userId);
    const { reviewTicketId, decision } = breach.data;

    if (reviewTicketId !== null) {
      const ticket = await requireDocument(tickets.doc(reviewTicketId));
      // Only a retry succeeds: reporting success for another message would drop its text.
      if (ticket.data.message === message) return { ticketId: reviewTicketId };
      throw new RefusalError(
        'breach_review_exists',
        `${reference.path} has review ticket ${reviewTicketId}`,
      );
    }
    if (decision !== null) {
      throw new RefusalError('breach_already_decided', `${reference.path} is ${decision.outcome}`);
    }

    const ticket = await createReviewTicket(services, breach.data, message);
    batch.create(tickets.doc(ticket.id), ticket);
    updateIfUnchanged(batch, breach, { reviewTicketId: ticket.id });
    return { ticketId: ticket.id };
  });
