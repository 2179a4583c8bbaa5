import {
  MAX_WINDOW_POINT_COUNT,
  PHASES,
  type Breach,
  type EquityHistory,
  type EquityPoint,
  type EquityWindow,
  type PhaseRecord,
  type PhaseScope,
} from '@phasecrest/domain';
import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getAccountCollection } from '../firebase/collections';
import {
  subscribeToBoth,
  subscribeToQuery,
  type Observer,
  type Unsubscribe,
} from '../firebase/subscriptions';

const MAX_BREACH_COUNT = 20;

export function subscribeToPhaseRecords(
  firestore: Firestore,
  accountId: string,
  observer: Observer<PhaseRecord[]>,
): Unsubscribe {
  const phaseRecords = getAccountCollection(firestore, accountId, 'phaseRecords');
  return subscribeToQuery(
    query(phaseRecords, orderBy('startedAt'), limit(PHASES.length)),
    observer,
  );
}

export function subscribeToBreaches(
  firestore: Firestore,
  accountId: string,
  observer: Observer<Breach[]>,
): Unsubscribe {
  const breaches = getAccountCollection(firestore, accountId, 'breaches');
  return subscribeToQuery(
    query(breaches, orderBy('breachedAt', 'desc'), limit(MAX_BREACH_COUNT)),
    observer,
  );
}

export function subscribeToEquityHistory(
  firestore: Firestore,
  { accountId, phase }: PhaseScope,
  { resolution, startAt }: EquityWindow,
  { onData, onError }: Observer<EquityHistory>,
): Unsubscribe {
  const pointsQuery = query(
    getAccountCollection(firestore, accountId, 'equityPoints'),
    where('phase', '==', phase),
    where('resolution', '==', resolution),
    orderBy('at', 'desc'),
  );
  const windowQuery = query(pointsQuery, where('at', '>=', startAt), limit(MAX_WINDOW_POINT_COUNT));
  const previousQuery = query(pointsQuery, where('at', '<', startAt), limit(1));

  return subscribeToBoth<EquityPoint[], EquityPoint[]>(
    (windowObserver) => subscribeToQuery(windowQuery, windowObserver),
    (previousObserver) => subscribeToQuery(previousQuery, previousObserver),
    {
      onData: ([points, [previousPoint = null]]) =>
        onData({ resolution, startAt, points: [...points].reverse(), previousPoint }),
      onError,
    },
  );
}
