import type { Breach, BreachDecision, Ticket } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { RefusalError } from '../callables/RefusalError';
import { getAccountCollection, getCollection } from '../database/collections';
import { requireDocument, updateIfUnchanged, type VersionedDocument } from '../database/documents';
import type { Services } from '../services';
import { appendOperatorReply } from '../support/appendReply';

type NewDecision = Pick<BreachDecision, 'outcome' | 'reason'>;

/** Precedes the operator's reason in the review ticket. */
const REPLY_HEADINGS: Record<BreachDecision['outcome'], string> = {
  upheld: 'We reviewed the breach, and it stands.',
  reinstated: 'We reviewed the breach and reinstated your account.',
};

export function isRepeatedDecision(
  { decision }: Breach,
  { outcome, reason }: NewDecision,
): boolean {
  return decision?.outcome === outcome && decision.reason === reason;
}

/** A review ticket closed without a decision would leave the trader no way to obtain one. */
export async function requireReviewDecided(
  { firestore }: Services,
  { breachReference }: Ticket,
): Promise<void> {
  if (breachReference === null) return;
  const { accountId, breachId } = breachReference;
  const reference = getAccountCollection(firestore, accountId, 'breaches').doc(breachId);
  const breach = await requireDocument(reference);
  if (breach.data.decision === null) {
    throw new RefusalError('breach_decision_required', `${reference.path} has decision null`);
  }
}

/** Stores the decision beside the evidence, and replies in the review ticket unless it is closed. */
export async function writeDecision(
  services: Services,
  batch: WriteBatch,
  breach: VersionedDocument<Breach>,
  { outcome, reason }: NewDecision,
): Promise<void> {
  updateIfUnchanged(batch, breach, {
    decision: { outcome, reason, decidedAt: services.clock.now() },
  });

  const { reviewTicketId } = breach.data;
  if (reviewTicketId === null) return;
  const ticket = await requireDocument(
    getCollection(services.firestore, 'tickets').doc(reviewTicketId),
  );
  if (ticket.data.status === 'closed') return;
  appendOperatorReply(services, batch, ticket, {
    // A `requestId` cannot contain a colon, so no other reply has this id.
    id: `decision:${outcome}`,
    text: `${REPLY_HEADINGS[outcome]}\n\n${reason}`,
  });
}
