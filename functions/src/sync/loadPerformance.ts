import {
  createPerformance,
  type Performance,
  type ServerDay,
  type TradingAccount,
} from '@phasecrest/domain';
import DataLoader from 'dataloader';
import { memoize, uniq, without } from 'es-toolkit';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { getAccountCollection } from '../database/collections';

const TOTAL_FIELDS = without(Object.keys(createPerformance()), 'byDay');

interface PerformanceRequest {
  reference: DocumentReference;
  days: ServerDay[];
}

function readPhaseRecords(
  firestore: Firestore,
  requests: readonly PerformanceRequest[],
): Promise<DocumentSnapshot[]> {
  const dayFields = uniq(requests.flatMap(({ days }) => days)).map((day) => `byDay.${day}`);
  const fieldMask = [...TOTAL_FIELDS, ...dayFields].map((field) => `performance.${field}`);
  return firestore.getAll(...requests.map(({ reference }) => reference), { fieldMask });
}

const getPhaseRecordLoader = memoize(
  (firestore: Firestore) =>
    new DataLoader(
      (requests: readonly PerformanceRequest[]) => readPhaseRecords(firestore, requests),
      { cache: false },
    ),
);

/**
 * Reads the performance of the account's current phase. `byDay` may lack any day outside `days`,
 * so the result must be written back as a merge. Concurrent calls share one request.
 */
export async function loadPerformance(
  firestore: Firestore,
  { id, phase }: TradingAccount,
  days: ServerDay[],
): Promise<Performance> {
  const reference = getAccountCollection(firestore, id, 'phaseRecords').doc(phase);
  const snapshot = await getPhaseRecordLoader(firestore).load({ reference, days });
  if (!snapshot.exists) throw new Error(`${reference.path} does not exist`);
  return { byDay: {}, ...snapshot.get('performance') };
}
