import {
  createBreachEquitySeries,
  getBreachPointsQuery,
  type Breach,
  type EquitySample,
} from '@phasecrest/domain';
import { orderBy, query, where } from 'firebase/firestore';

import type { ConsoleServices } from './consoleServices';
import { getAccountCollection } from './firebase/collections';
import { fetchDocuments, findDocument } from './firebase/queries';

export async function fetchBreachEquitySeries(
  services: ConsoleServices,
  breach: Breach,
  startBalanceCents: number,
): Promise<EquitySample[]> {
  const { accountId, phase } = breach;
  const phaseRecord = await findDocument(
    getAccountCollection(services, accountId, 'phaseRecords'),
    phase,
  );
  if (phaseRecord === null) return [];

  const phaseStartedAt = phaseRecord.startedAt;
  const { filters, order, maxCount } = getBreachPointsQuery(breach, phaseStartedAt);
  const latestPoints = await fetchDocuments(
    query(
      getAccountCollection(services, accountId, 'equityPoints'),
      ...filters.map((filter) => where(...filter)),
      orderBy(...order),
    ),
    maxCount,
  );
  return createBreachEquitySeries({
    evidence: breach,
    latestPoints,
    phaseStartedAt,
    startBalanceCents,
  });
}
