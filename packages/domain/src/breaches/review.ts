import { z } from 'zod';

import type { Breach, BreachDecision } from '../accounts/history';
import { ticketMessageSchema } from '../support/messages';

export type BreachReviewStatus = 'not_requested' | 'in_review' | BreachDecision['outcome'];

export const reviewFormSchema = z.object({ message: ticketMessageSchema });

export function getBreachReviewStatus({
  reviewTicketId,
  decision,
}: Pick<Breach, 'reviewTicketId' | 'decision'>): BreachReviewStatus {
  if (decision !== null) return decision.outcome;
  return reviewTicketId === null ? 'not_requested' : 'in_review';
}
