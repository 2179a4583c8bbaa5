import { LIVE_ACCOUNT_STATUSES } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { applySuspension } from '../accounts/applySuspension';
import { getCollection } from '../database/collections';
import { toVersionedDocument } from '../database/documents';
import type { Services } from '../services';

/** Adds the suspension of the user's accounts to `batch`. Failed accounts are not read. */
export async function suspendUserAccounts(
  services: Services,
  batch: WriteBatch,
  userId: string,
): Promise<void> {
  const { docs } = await getCollection(services.firestore, 'accounts')
    .where('userId', '==', userId)
    .where('status', 'in', LIVE_ACCOUNT_STATUSES)
    .get();
  for (const account of docs.map(toVersionedDocument)) {
    applySuspension(services, batch, account, { cause: 'deletion', reason: null });
  }
}
