import {
  createBreachEquitySeries,
  getBreachPointsQuery,
  type Breach,
  type EquitySample,
} from '@phasecrest/domain';
import { doc, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getAccountCollection } from '../firebase/collections';
import { fetchDocuments, findDocument } from '../firebase/queries';
import { subscribeToDocument, type Observer, type Unsubscribe } from '../firebase/subscriptions';

export function subscribeToBreach(
  firestore: Firestore,
  accountId: string,
  breachId: string,
  observer: Observer<Breach>,
): Unsubscribe {
  return subscribeToDocument(
    doc(getAccountCollection(firestore, accountId, 'breaches'), breachId),
    observer,
  );
}

export async function fetchBreachEquitySeries(
  firestore: Firestore,
  breach: Breach,
  startBalanceCents: number,
): Promise<EquitySample[]> {
  const { accountId, phase } = breach;
  const phaseRecord = await findDocument(
    doc(getAccountCollection(firestore, accountId, 'phaseRecords'), phase),
  );
  if (phaseRecord === null) return [];

  const phaseStartedAt = phaseRecord.startedAt;
  const { filters, order, maxCount } = getBreachPointsQuery(breach, phaseStartedAt);
  const latestPoints = await fetchDocuments(
    query(
      getAccountCollection(firestore, accountId, 'equityPoints'),
      ...filters.map((filter) => where(...filter)),
      orderBy(...order),
      limit(maxCount),
    ),
  );
  return createBreachEquitySeries({
    evidence: breach,
    latestPoints,
    phaseStartedAt,
    startBalanceCents,
  });
}
