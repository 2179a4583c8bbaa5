import type { TradingAccount } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { updateIfUnchanged, type VersionedDocument } from '../database/documents';
import type { Services } from '../services';
import { enqueueAccountRevision } from '../sync/accountRevisions';

/** Updates an account from outside the sync, and makes a running sync reread it. */
export function updateAccount(
  services: Services,
  batch: WriteBatch,
  account: VersionedDocument<TradingAccount>,
  changes: Partial<TradingAccount>,
): void {
  updateIfUnchanged(batch, account, { ...changes, revisedAt: services.clock.now() });
  enqueueAccountRevision(services.firestore, batch, account.data);
}
