import {
  createBreachEquitySeries,
  getBreachEquityWindow,
  MAX_BREACH_POINT_COUNT,
  type Breach,
  type EquitySample,
} from '@phasecrest/domain';
import { orderBy, query, where } from 'firebase/firestore';

import type { ConsoleServices } from './consoleServices';
import { getAccountCollection } from './firebase/collections';
import { fetchDocuments, filterByFields, findDocument } from './firebase/queries';

export async function fetchBreachEquitySeries(
  services: ConsoleServices,
  breach: Breach,
  startBalanceCents: number,
): Promise<EquitySample[]> {
  const { accountId, phase, breachedAt } = breach;
  const phaseRecord = await findDocument(
    getAccountCollection(services, accountId, 'phaseRecords'),
    phase,
  );
  if (phaseRecord === null) return [];

  const phaseStartedAt = phaseRecord.startedAt;
  const { resolution } = getBreachEquityWindow(breach, phaseStartedAt);
  const points = filterByFields(getAccountCollection(services, accountId, 'equityPoints'), {
    phase,
    resolution,
  });
  const latestPoints = await fetchDocuments(
    query(points, where('at', '<=', breachedAt), orderBy('at', 'desc')),
    MAX_BREACH_POINT_COUNT,
  );
  return createBreachEquitySeries({
    evidence: breach,
    latestPoints,
    phaseStartedAt,
    startBalanceCents,
  });
}
