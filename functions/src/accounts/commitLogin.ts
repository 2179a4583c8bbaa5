import {
  createPhaseFigures,
  createSyncProgress,
  type Phase,
  type PhaseScope,
  type TradingAccount,
} from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { getCredentialsReference, type Mt5Account } from '../credentials/storedCredentials';
import { getAccountCollection, getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireDocument, updateIfUnchanged, type VersionedDocument } from '../database/documents';
import { createNotification } from '../notifications/createNotification';
import { enqueueCommand } from '../outbox/enqueueCommand';
import type { Services } from '../services';
import { getAwaitedPhase } from './awaitedPhase';
import { checkDeletionRequested } from './checkDeletionRequested';
import { enqueueTradingAccessUpdate } from './enqueueTradingAccessUpdate';
import { updateAccount } from './updateAccount';

function activateAccount(
  services: Services,
  batch: WriteBatch,
  account: VersionedDocument<TradingAccount>,
  { phase, login, server }: Mt5Account & { phase: Phase },
): void {
  const { id, userId, startBalanceCents } = account.data;
  updateAccount(services, batch, account, {
    ...createPhaseFigures(startBalanceCents),
    ...createSyncProgress(),
    status: 'active',
    phase,
    login,
    server,
    fundedAt: phase === 'funded' ? services.clock.now() : null,
  });
  createNotification(services, batch, {
    id: `${id}_ready_${phase}`,
    userId,
    targetId: id,
    event: { type: 'account_ready', phase, cause: 'provisioned' },
  });
}

/**
 * Records a phase's MT5 login and activates the account, in one commit. If a deletion request or a
 * suspension came first, that commit enqueues the command that closes or disables the login instead.
 */
export function commitLogin(
  services: Services,
  { userId, accountId, phase }: PhaseScope,
  { login, server }: Mt5Account,
): Promise<void> {
  const { firestore } = services;
  const accessTarget = { id: accountId, userId, login };

  return commitWithRetry(firestore, async (batch) => {
    const account = await requireDocument(getCollection(firestore, 'accounts').doc(accountId));
    const credentials = await requireDocument(
      getCredentialsReference(firestore, { accountId, phase }),
    );
    const isDeletionRequested = await checkDeletionRequested(services, batch, userId);

    const isNewLogin = credentials.data.mt5Account === null;
    if (isNewLogin) {
      updateIfUnchanged(batch, credentials, { mt5Account: { login, server } });
      batch.update(getAccountCollection(firestore, accountId, 'phaseRecords').doc(phase), {
        login,
      });
    }

    if (getAwaitedPhase(account.data) === phase && !isDeletionRequested) {
      activateAccount(services, batch, account, { phase, login, server });
      // A login that was recorded during a suspension has been disabled.
      if (!isNewLogin)
        enqueueTradingAccessUpdate(services, batch, accessTarget, `activated_${phase}`);
      return;
    }
    if (!isNewLogin) return;

    // Conflicts with a concurrent resumption or deletion request, which then sees this login.
    updateAccount(services, batch, account, {});
    if (isDeletionRequested) {
      enqueueCommand(services, batch, {
        id: `close_${accountId}_unused_${phase}`,
        userId,
        command: { type: 'close_mt5_account', accountId, login },
      });
    } else {
      enqueueTradingAccessUpdate(services, batch, accessTarget, `unused_${phase}`);
    }
  });
}
