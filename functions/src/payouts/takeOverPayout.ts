import { isAssignee } from './assignment';
import { readPayout } from './payoutDocuments';
import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { commitWithRetry } from '../database/commitWithRetry';
import { updateIfUnchanged } from '../database/documents';

/** Assigns the transfer to the caller. It needs nothing from the assignee, who may be absent or revoked. */
export const takeOverPayout: CallableHandler<'takeOverPayout'> = (
  services,
  { payoutId, expectedAssignmentEntryId, reason },
  operator,
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const payout = await readPayout(services, payoutId);
    const { status, assignmentEntryId, userId, amountCents } = payout.data;
    if (status !== 'approved') {
      throw new RefusalError(
        'payout_status_changed',
        `Payout ${payoutId} has status ${status}; expected approved`,
      );
    }
    if (await isAssignee(services, payout.data, operator)) return null;
    if (assignmentEntryId !== expectedAssignmentEntryId) {
      throw new RefusalError(
        'payout_assignment_changed',
        `Payout ${payoutId} has assignmentEntryId ${assignmentEntryId}; expected ${expectedAssignmentEntryId}`,
      );
    }

    const auditEntryId = appendAuditEntry(services, batch, operator, {
      action: 'takeOverPayout',
      targetType: 'payout',
      targetId: payoutId,
      userId,
      note: reason,
      details: { amountCents },
    });
    updateIfUnchanged(batch, payout, { assignmentEntryId: auditEntryId });
    return null;
  });
