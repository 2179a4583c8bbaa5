import type { WriteBatch } from 'firebase-admin/firestore';

import { getCredentialsCollection } from '../credentials/storedCredentials';
import { getCollection } from '../database/collections';
import { findDocument } from '../database/documents';
import { enqueueCommand } from '../outbox/enqueueCommand';
import type { Services } from '../services';

/** Covers the logins of every phase. Provisioning closes a login that it records later. */
export async function enqueueLoginClosures(
  services: Services,
  batch: WriteBatch,
  userId: string,
): Promise<void> {
  const { firestore } = services;
  const credentials = await getCredentialsCollection(firestore).where('userId', '==', userId).get();
  for (const snapshot of credentials.docs) {
    const { accountId, mt5Account } = snapshot.data();
    if (mt5Account === null) continue;
    const id = `close_${snapshot.id}`;
    if ((await findDocument(getCollection(firestore, 'outbox').doc(id))) !== null) continue;
    enqueueCommand(services, batch, {
      id,
      userId,
      command: { type: 'close_mt5_account', accountId, login: mt5Account.login },
    });
  }
}
