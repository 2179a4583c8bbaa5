import {
  doc,
  increment,
  serverTimestamp,
  writeBatch,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type WriteBatch,
} from 'firebase/firestore';

import { findDocument } from './queries';
import { RequestError, toRequestError } from '../requests/RequestError';
import { sendRequest } from '../requests/sendRequest';
import { createTaskQueue, type EnqueueTask } from '../taskQueue';

interface LimitedWrite {
  userId: string;
  collectionName: 'users' | 'payoutMethods' | 'notifications' | 'tickets';
  /** The documents of `collectionName` that `addWrites` changes. */
  documentIds: string[];
  /** Runs once per attempt. */
  addWrites: (batch: WriteBatch) => void;
}

const queuesByCounterPath = new Map<string, EnqueueTask>();

function isDenied(error: unknown): boolean {
  return toRequestError(error).code === 'permission_denied';
}

function getCounterReference(firestore: Firestore, write: LimitedWrite): DocumentReference {
  return doc(firestore, 'users', write.userId, 'writeCounters', write.collectionName);
}

function commitWithCounter(
  firestore: Firestore,
  write: LimitedWrite,
  windowFields: DocumentData,
): Promise<void> {
  const batch = writeBatch(firestore);
  write.addWrites(batch);
  batch.set(
    getCounterReference(firestore, write),
    { ...windowFields, committedAt: serverTimestamp(), documentIds: write.documentIds },
    { merge: true },
  );
  return batch.commit();
}

async function commitInCurrentOrNewWindow(
  firestore: Firestore,
  write: LimitedWrite,
): Promise<void> {
  const newWindow = { commitCount: 1, windowStartedAt: serverTimestamp() };
  // A window holds one ticket, so an attempt in the current one would upload its screenshot twice.
  if (write.collectionName === 'tickets') return commitWithCounter(firestore, write, newWindow);
  try {
    await commitWithCounter(firestore, write, { commitCount: increment(1) });
  } catch (error) {
    if (!isDenied(error)) throw error;
    await commitWithCounter(firestore, write, newWindow);
  }
}

/** The rules let the owner read a counter only while its limit is reached. */
async function isLimitReached(firestore: Firestore, write: LimitedWrite): Promise<boolean> {
  return (await findDocument(getCounterReference(firestore, write))) !== null;
}

async function commitWithinLimit(firestore: Firestore, write: LimitedWrite): Promise<void> {
  try {
    await commitInCurrentOrNewWindow(firestore, write);
  } catch (error) {
    if (!isDenied(error)) throw error;
    if (await isLimitReached(firestore, write)) {
      const message = `The write counter of ${write.collectionName} is at its limit`;
      throw new RequestError('rate_limited', message, { cause: error });
    }
    // Another device may have started the new window first. An invalid write is denied again.
    await commitInCurrentOrNewWindow(firestore, write);
  }
}

/**
 * Commits `write` with the counter that `firestore.rules` requires, and rejects with `rate_limited`
 * past the limit. It waits for the counter's previous commit, even one that has timed out, because
 * a retry of that commit would otherwise overwrite this one.
 */
export function commitLimitedWrite(firestore: Firestore, write: LimitedWrite): Promise<void> {
  const { path } = getCounterReference(firestore, write);
  const enqueueCommit = queuesByCounterPath.get(path) ?? createTaskQueue();
  queuesByCounterPath.set(path, enqueueCommit);
  return sendRequest(() => enqueueCommit(() => commitWithinLimit(firestore, write)));
}
