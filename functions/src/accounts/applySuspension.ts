import { randomUUID } from 'node:crypto';

import type { Suspension, TradingAccount } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { updateIfUnchanged, type VersionedDocument } from '../database/documents';
import type { Services } from '../services';
import { enqueueTradingAccessUpdate } from './enqueueTradingAccessUpdate';
import { updateAccount } from './updateAccount';

const CAUSE_PRIORITIES: Record<Suspension['cause'], number> = {
  operator: 0,
  refund: 1,
  chargeback: 2,
  deletion: 3,
};

/**
 * Adds the suspension of `account`, and the command that disables its login, to `batch`.
 * A failed account stays failed. A suspended account takes only a cause of higher priority, so a
 * refund makes an operator's hold permanent and nothing makes a refund resumable.
 */
export function applySuspension(
  services: Services,
  batch: WriteBatch,
  account: VersionedDocument<TradingAccount>,
  { cause, reason }: Pick<Suspension, 'cause' | 'reason'>,
): void {
  const { status, suspension } = account.data;
  if (status === 'failed') {
    // Conflicts with a concurrent reinstatement, so that the retry suspends the active account.
    updateIfUnchanged(batch, account, { status });
    return;
  }
  if (status === 'suspended') {
    if (suspension !== null && CAUSE_PRIORITIES[cause] > CAUSE_PRIORITIES[suspension.cause]) {
      updateAccount(services, batch, account, { suspension: { ...suspension, cause, reason } });
    }
    return;
  }
  updateAccount(services, batch, account, {
    status: 'suspended',
    suspension: { cause, reason, previousStatus: status, suspendedAt: services.clock.now() },
  });
  enqueueTradingAccessUpdate(services, batch, account.data, `suspended_${randomUUID()}`);
}
