import { canChangePayoutStatus, findApprovalBlocker, type Payout } from '@phasecrest/domain';

import { applyStatusChange } from './applyStatusChange';
import { isAssignee } from './assignment';
import { readPayout, readPayoutAccount } from './payoutDocuments';
import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { Caller } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { commitWithRetry } from '../database/commitWithRetry';
import type { Services } from '../services';

const AUDIT_ACTIONS = {
  approved: 'approvePayout',
  paid: 'markPayoutPaid',
  rejected: 'rejectPayout',
} as const;

type Decision =
  | { status: 'approved' }
  | { status: 'paid'; transferReference: string }
  | { status: 'rejected'; reason: string; isTransferUnsent?: boolean };

function getDecisionNote(decision: Decision | Payout): string | null {
  if (decision.status === 'paid') return decision.transferReference;
  return decision.status === 'rejected' ? decision.reason : null;
}

/** Commits and audits an operator's decision. Repeating it succeeds and changes nothing. */
export function commitDecision(
  services: Services,
  operator: Caller,
  payoutId: string,
  decision: Decision,
): Promise<null> {
  return commitWithRetry(services.firestore, async (batch) => {
    const payout = await readPayout(services, payoutId);
    const { status, userId, amountCents } = payout.data;
    // Precedes the repetition check: a second approver who saw a success would also send the transfer.
    if (status === 'approved' && !(await isAssignee(services, payout.data, operator))) {
      throw new RefusalError(
        'payout_assigned_to_other',
        `Payout ${payoutId} is not assigned to operator ${operator.userId}`,
      );
    }
    const note = getDecisionNote(decision);
    if (status === decision.status && getDecisionNote(payout.data) === note) return null;
    if (!canChangePayoutStatus(payout.data, decision.status)) {
      throw new RefusalError(
        'payout_status_changed',
        `Payout ${payoutId} cannot change from ${status} to ${decision.status}`,
      );
    }
    if (status === 'approved' && decision.status === 'rejected' && !decision.isTransferUnsent) {
      throw new RefusalError(
        'payout_transfer_unchecked',
        `Payout ${payoutId} is approved, so its rejection requires isTransferUnsent`,
      );
    }

    const account = await readPayoutAccount(services, payout.data);
    const blocker =
      decision.status === 'approved' ? findApprovalBlocker(payout.data, account.data) : null;
    if (blocker !== null)
      throw new RefusalError(blocker, `Payout ${payoutId} cannot be approved: ${blocker}`);

    const auditEntryId = appendAuditEntry(services, batch, operator, {
      action: AUDIT_ACTIONS[decision.status],
      targetType: 'payout',
      targetId: payoutId,
      userId,
      note,
      details: {
        previousStatus: status,
        status: decision.status,
        amountCents,
        accountStatus: account.data.status,
      },
    });
    const change =
      decision.status === 'approved' ? { ...decision, assignmentEntryId: auditEntryId } : decision;
    applyStatusChange(services, batch, { payout, account }, change);
    return null;
  });
}
