import type { TradingAccount } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { isRepeatedDecision, writeDecision } from './decisions';
import { planReinstatement } from './planReinstatement';
import { checkDeletionRequested } from '../accounts/checkDeletionRequested';
import { enqueueTradingAccessUpdate } from '../accounts/enqueueTradingAccessUpdate';
import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getAccountCollection, getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireDocument, updateIfUnchanged } from '../database/documents';
import { createNotification } from '../notifications/createNotification';
import type { Services } from '../services';
import { enqueueAccountRevision } from '../sync/accountRevisions';
import type { AccountUpdate } from '../sync/accountUpdate';
import { writeAccountUpdate } from '../sync/writeAccountUpdate';

/**
 * A deletion request or a refund leaves a failed account `failed`, so its status shows neither.
 * Adds preconditions that fail `batch` if either commits first.
 */
async function requireValidPurchase(
  services: Services,
  batch: WriteBatch,
  { userId, orderId }: TradingAccount,
): Promise<void> {
  if (await checkDeletionRequested(services, batch, userId)) {
    throw new RefusalError('deletion_requested', `User ${userId} has requested deletion`);
  }
  const order = await requireDocument(getCollection(services.firestore, 'orders').doc(orderId));
  const { status } = order.data;
  if (status === 'refunded') {
    throw new RefusalError('reinstatement_order_refunded', `Order ${orderId} has status refunded`);
  }
  updateIfUnchanged(batch, order, { status });
}

function writeReinstatement(services: Services, batch: WriteBatch, update: AccountUpdate): void {
  const { id: accountId, userId, phase, breachCount } = update.account;
  const changeId = `reinstated_${breachCount}`;
  writeAccountUpdate(services, batch, update);
  enqueueAccountRevision(services.firestore, batch, update.account);
  batch.update(getAccountCollection(services.firestore, accountId, 'phaseRecords').doc(phase), {
    result: 'in_progress',
    endedAt: null,
    finalFigures: null,
  });
  enqueueTradingAccessUpdate(services, batch, update.account, changeId);
  createNotification(services, batch, {
    id: `${accountId}_${changeId}`,
    userId,
    targetId: accountId,
    event: { type: 'account_ready', phase, cause: 'reinstated' },
  });
}

export const reinstateAccount: CallableHandler<'reinstateAccount'> = (
  services,
  { accountId, breachId, reason },
  operator,
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const { firestore } = services;
    // The account is read first: if a concurrent call has made it active, the breach shows that decision.
    const account = await requireDocument(getCollection(firestore, 'accounts').doc(accountId));
    const breach = await requireDocument(
      getAccountCollection(firestore, accountId, 'breaches').doc(breachId),
    );
    const { userId, status, breachCount } = account.data;
    if (breachId !== String(breachCount)) {
      throw new RefusalError(
        'breach_not_latest',
        `breachId is ${breachId}; expected ${breachCount}`,
      );
    }
    const decision = { outcome: 'reinstated', reason } as const;
    if (isRepeatedDecision(breach.data, decision)) return null;
    if (status !== 'failed') {
      throw new RefusalError('breach_already_decided', `Account ${accountId} has status ${status}`);
    }

    await requireValidPurchase(services, batch, account.data);
    const update = await planReinstatement(services, account);
    writeReinstatement(services, batch, update);
    await writeDecision(services, batch, breach, decision);
    appendAuditEntry(services, batch, operator, {
      action: 'reinstateAccount',
      targetType: 'account',
      targetId: accountId,
      userId,
      note: reason,
      details: {
        breachId,
        rule: breach.data.rule,
        previousEquityCents: breach.data.equityCents,
        equityCents: update.account.equityCents,
      },
    });
    return null;
  });
