import type { Breach, BreachDecision } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { getCollection } from '../database/collections';
import { requireDocument, updateIfUnchanged, type VersionedDocument } from '../database/documents';
import type { Services } from '../services';
import { appendReply, createReplyNotification } from '../support/appendReply';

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
  const reply = {
    // A `requestId` cannot contain a colon, so no other reply has this id.
    id: `decision:${outcome}`,
    from: 'operator',
    text: `${REPLY_HEADINGS[outcome]}\n\n${reason}`,
  } as const;
  appendReply(services, batch, ticket, reply, { isDecisionPending: false });
  // A reinstatement has its own `account_ready` notification.
  if (outcome === 'upheld') createReplyNotification(services, batch, ticket.data);
}
