import { randomUUID } from 'node:crypto';

import { canResumeAccount, type TradingAccount } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireDocument } from '../database/documents';
import { createNotification } from '../notifications/createNotification';
import { enqueueCommand } from '../outbox/enqueueCommand';
import type { Services } from '../services';
import { getAwaitedPhase } from './awaitedPhase';
import { checkDeletionRequested } from './checkDeletionRequested';
import { enqueueTradingAccessUpdate } from './enqueueTradingAccessUpdate';
import { updateAccount } from './updateAccount';

/** Enables the login of an `active` account; restarts provisioning for a `pending` or `passed` one. */
function restoreMt5Access(
  services: Services,
  batch: WriteBatch,
  account: TradingAccount,
  changeId: string,
): void {
  const phase = getAwaitedPhase(account);
  if (phase === null) {
    enqueueTradingAccessUpdate(services, batch, account, changeId);
    return;
  }
  enqueueCommand(services, batch, {
    id: `provision_${account.id}_${changeId}`,
    userId: account.userId,
    command: { type: 'provision_account', accountId: account.id, phase },
  });
}

export const resumeAccount: CallableHandler<'resumeAccount'> = (
  services,
  { accountId, reason },
  operator,
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const account = await requireDocument(
      getCollection(services.firestore, 'accounts').doc(accountId),
    );
    const { userId, phase, suspension } = account.data;
    if (suspension === null || !canResumeAccount(account.data)) {
      throw new RefusalError(
        'account_not_resumable',
        `Account ${accountId} has suspension cause ${suspension?.cause ?? 'null'}; expected operator`,
      );
    }
    if (await checkDeletionRequested(services, batch, userId)) {
      throw new RefusalError('account_not_resumable', `User ${userId} has requested deletion`);
    }

    const status = suspension.previousStatus;
    const changeId = `resumed_${randomUUID()}`;
    updateAccount(services, batch, account, { status, suspension: null });
    restoreMt5Access(services, batch, { ...account.data, status }, changeId);
    createNotification(services, batch, {
      id: `${accountId}_${changeId}`,
      userId,
      targetId: accountId,
      event: { type: 'account_ready', phase, cause: 'resumed' },
    });
    appendAuditEntry(services, batch, operator, {
      action: 'resumeAccount',
      targetType: 'account',
      targetId: accountId,
      userId,
      note: reason,
      details: { status },
    });
    return null;
  });
