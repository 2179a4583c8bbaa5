import { Readable } from 'node:stream';

import {
  DocumentSnapshot,
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';

import { calculateAggregationReadCount } from './calculateAggregationReadCount';

/** firebase-admin exports AggregateQuery only as a type. */
const aggregateQueryPrototype: ReturnType<Query['count']> = Object.getPrototypeOf(
  new Firestore().collection('accounts').count(),
);

export interface OperationCounts {
  readCount: number;
  writeCount: number;
}

type Snapshot = DocumentSnapshot | QuerySnapshot | { data(): Record<string, unknown> };

function calculateReadCount(snapshot: Snapshot): number {
  if (snapshot instanceof DocumentSnapshot) return 1;
  if (snapshot instanceof QuerySnapshot) return Math.max(1, snapshot.size);
  return calculateAggregationReadCount(Number(snapshot.data().count));
}

/** Calls `handleResult` with each result of the method. Returns a function that restores the method. */
function observeMethod<
  Target extends Record<Name, (...parameters: never[]) => Promise<unknown>>,
  Name extends string,
>(
  prototype: Target,
  name: Name,
  handleResult: (result: Awaited<ReturnType<Target[Name]>>) => void,
): () => void {
  const originalMethod = prototype[name];
  async function callAndObserve(this: Target, ...parameters: never[]): Promise<unknown> {
    const result = await originalMethod.apply(this, parameters);
    handleResult(result as Awaited<ReturnType<Target[Name]>>);
    return result;
  }
  Object.assign(prototype, { [name]: callAndObserve });
  return () => Object.assign(prototype, { [name]: originalMethod });
}

function observeQueryStreams(handleSize: (size: number) => void): () => void {
  const originalMethod = Query.prototype.stream;
  async function* countSnapshots(snapshots: AsyncIterable<unknown>): AsyncGenerator {
    let size = 0;
    for await (const snapshot of snapshots) {
      size += 1;
      yield snapshot;
    }
    handleSize(size);
  }
  Query.prototype.stream = function streamAndObserve() {
    return Readable.from(countSnapshots(originalMethod.call(this)));
  };
  return () => (Query.prototype.stream = originalMethod);
}

/** Counts this process's Admin SDK operations during `runAction`, as Firestore bills them. A delete counts as a write. */
export async function countOperations(runAction: () => Promise<unknown>): Promise<OperationCounts> {
  const counts = { readCount: 0, writeCount: 0 };
  const countReads = (snapshot: Snapshot) => (counts.readCount += calculateReadCount(snapshot));
  // A DocumentReference reads through `getAll` and writes through a WriteBatch.
  const restoreMethods = [
    observeMethod(
      Firestore.prototype,
      'getAll',
      (snapshots) => (counts.readCount += snapshots.length),
    ),
    observeMethod(Query.prototype, 'get', countReads),
    observeMethod(aggregateQueryPrototype, 'get', countReads),
    observeMethod(Transaction.prototype, 'get', countReads),
    observeQueryStreams((size) => (counts.readCount += Math.max(1, size))),
    observeMethod(
      WriteBatch.prototype,
      'commit',
      (results) => (counts.writeCount += results.length),
    ),
  ];
  try {
    await runAction();
    return counts;
  } finally {
    restoreMethods.forEach((restoreMethod) => restoreMethod());
  }
}
