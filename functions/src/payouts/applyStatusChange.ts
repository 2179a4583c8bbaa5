import type { WriteBatch } from 'firebase-admin/firestore';

import type { PayoutDocuments } from './payoutDocuments';
import { updateAccount } from '../accounts/updateAccount';
import { updateIfUnchanged } from '../database/documents';
import { createNotification } from '../notifications/createNotification';
import { enqueueCommand } from '../outbox/enqueueCommand';
import type { Services } from '../services';

export type StatusChange =
  | { status: 'approved'; assignmentEntryId: string }
  | { status: 'paid'; transferReference: string }
  | { status: 'rejected'; reason: string; isDebitRefused?: boolean };

function applyRejection(
  services: Services,
  batch: WriteBatch,
  { payout, account }: PayoutDocuments,
  { status, reason, isDebitRefused = false }: Extract<StatusChange, { status: 'rejected' }>,
): void {
  const { id: payoutId, userId, debitSentAt, debitStatus } = payout.data;
  const mayBeDebited = debitSentAt !== null && !isDebitRefused;
  updateIfUnchanged(batch, payout, {
    status,
    reason,
    rejectedAt: services.clock.now(),
    debitStatus: mayBeDebited ? debitStatus : 'not_executed',
  });
  updateAccount(services, batch, account, { openPayoutId: null });
  if (mayBeDebited) {
    enqueueCommand(services, batch, {
      id: `refund_payout_${payoutId}`,
      userId,
      command: { type: 'refund_payout', payoutId },
    });
  }
}

/** Adds a permitted transition to `batch`, with its effect on the account and its notification. */
export function applyStatusChange(
  services: Services,
  batch: WriteBatch,
  documents: PayoutDocuments,
  change: StatusChange,
): void {
  const { payout, account } = documents;
  const now = services.clock.now();
  switch (change.status) {
    case 'approved':
      updateIfUnchanged(batch, payout, { ...change, approvedAt: now });
      // The account's precondition fails the batch if a suspension commits first.
      updateAccount(services, batch, account, {});
      break;
    case 'paid':
      updateIfUnchanged(batch, payout, { ...change, paidAt: now });
      updateAccount(services, batch, account, { openPayoutId: null, lastPayoutPaidAt: now });
      break;
    case 'rejected':
      applyRejection(services, batch, documents, change);
  }
  createNotification(services, batch, {
    id: `payout_${payout.data.id}_${change.status}`,
    userId: account.data.userId,
    targetId: payout.data.id,
    event: { type: 'payout_status', status: change.status },
  });
}
