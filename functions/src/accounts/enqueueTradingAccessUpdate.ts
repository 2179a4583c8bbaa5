import type { TradingAccount } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { enqueueCommand } from '../outbox/enqueueCommand';
import type { Services } from '../services';

/**
 * Enqueues the command that makes MT5 match the account's status: trading enabled while it is
 * active on this login, otherwise disabled with its positions closed.
 * `changeId` must be unique among the account's status changes.
 */
export function enqueueTradingAccessUpdate(
  services: Services,
  batch: WriteBatch,
  account: Pick<TradingAccount, 'id' | 'userId' | 'login'>,
  changeId: string,
): void {
  if (account.login === null) return;
  enqueueCommand(services, batch, {
    id: `access_${account.id}_${changeId}`,
    userId: account.userId,
    command: { type: 'update_trading_access', accountId: account.id, login: account.login },
  });
}
