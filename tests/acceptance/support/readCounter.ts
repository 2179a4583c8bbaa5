import type * as FirestoreModule from 'firebase/firestore';

import { calculateAggregationReadCount } from '../../support/calculateAggregationReadCount';

type Snapshot = FirestoreModule.QuerySnapshot | FirestoreModule.DocumentSnapshot;
type CountSpec = { count: FirestoreModule.AggregateField<number> };

/** A rule's `get` of the parent account or of the operator costs one read per request. */
const RULE_READ_COUNT = 1;

export const readCounter = {
  readCount: 0,
  /** The requests and listeners that the server has not answered yet. */
  pendingRequests: new Set<object>(),
  errors: [] as unknown[],
};

function countDocumentReads(snapshot: Snapshot) {
  return 'size' in snapshot ? Math.max(1, snapshot.size) : 1;
}

function countAggregationReads(snapshot: FirestoreModule.AggregateQuerySnapshot<CountSpec>) {
  return calculateAggregationReadCount(snapshot.data().count);
}

async function countRequest<Result>(
  request: Promise<Result>,
  countReads: (result: Result) => number,
) {
  readCounter.pendingRequests.add(request);
  try {
    const result = await request;
    readCounter.readCount += countReads(result) + RULE_READ_COUNT;
    return result;
  } catch (error) {
    readCounter.errors.push(error);
    throw error;
  } finally {
    readCounter.pendingRequests.delete(request);
  }
}

/** Returns a `jest.mock` replacement that counts each request and each listener's first server result. */
export function addReadCounting(firestore: typeof FirestoreModule) {
  return {
    ...firestore,
    getDocFromServer: (reference: FirestoreModule.DocumentReference) =>
      countRequest(firestore.getDocFromServer(reference), countDocumentReads),
    getDocsFromServer: (query: FirestoreModule.Query) =>
      countRequest(firestore.getDocsFromServer(query), countDocumentReads),
    getCountFromServer: (query: FirestoreModule.Query) =>
      countRequest(firestore.getCountFromServer(query), countAggregationReads),
    getAggregateFromServer: (query: FirestoreModule.Query, spec: CountSpec) =>
      countRequest(firestore.getAggregateFromServer(query, spec), countAggregationReads),
    onSnapshot(
      source: FirestoreModule.Query,
      options: FirestoreModule.SnapshotListenOptions,
      onNext: (snapshot: Snapshot) => void,
      onError: (error: Error) => void,
    ) {
      const { pendingRequests, errors } = readCounter;
      const listener = {};
      pendingRequests.add(listener);

      function handleSnapshot(snapshot: Snapshot) {
        if (pendingRequests.has(listener) && !snapshot.metadata.fromCache) {
          pendingRequests.delete(listener);
          readCounter.readCount += countDocumentReads(snapshot) + RULE_READ_COUNT;
        }
        onNext(snapshot);
      }
      function handleError(error: Error) {
        pendingRequests.delete(listener);
        errors.push(error);
        onError(error);
      }

      const unsubscribe = firestore.onSnapshot(source, options, handleSnapshot, handleError);
      return () => {
        pendingRequests.delete(listener);
        unsubscribe();
      };
    },
  };
}
