import type { PhaseRecord, TradingAccount } from '@phasecrest/domain';
import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { getAccountCollection } from '../database/collections';

const getDocumentLoader = memoize(
  (firestore: Firestore) =>
    new DataLoader((references: readonly DocumentReference[]) => firestore.getAll(...references), {
      cache: false,
    }),
);

/** Reads the record of the account's current phase. Concurrent calls share one request. */
export async function loadPhaseRecord(
  firestore: Firestore,
  { id, phase }: TradingAccount,
): Promise<PhaseRecord> {
  const reference = getAccountCollection(firestore, id, 'phaseRecords').doc(phase);
  const snapshot = await getDocumentLoader(firestore).load(reference);
  if (!snapshot.exists) throw new Error(`${reference.path} does not exist`);
  return snapshot.data() as PhaseRecord;
}
