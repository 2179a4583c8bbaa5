import { getBreachReviewStatus } from '@phasecrest/domain';

import { isRepeatedDecision, writeDecision } from './decisions';
import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getAccountCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireDocument } from '../database/documents';

export const upholdBreach: CallableHandler<'upholdBreach'> = (
  services,
  { accountId, breachId, reason },
  operator,
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const reference = getAccountCollection(services.firestore, accountId, 'breaches').doc(breachId);
    const breach = await requireDocument(reference);
    const decision = { outcome: 'upheld', reason } as const;
    if (isRepeatedDecision(breach.data, decision)) return null;

    const reviewStatus = getBreachReviewStatus(breach.data);
    if (reviewStatus !== 'in_review') {
      throw new RefusalError(
        reviewStatus === 'not_requested' ? 'breach_review_missing' : 'breach_already_decided',
        `${reference.path} has review status ${reviewStatus}; expected in_review`,
      );
    }

    await writeDecision(services, batch, breach, decision);
    appendAuditEntry(services, batch, operator, {
      action: 'upholdBreach',
      targetType: 'account',
      targetId: accountId,
      userId: breach.data.userId,
      note: reason,
      details: { breachId, rule: breach.data.rule },
    });
    return null;
  });
