import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';

import { toReadError } from './readError';
import { RequestError } from '../requests/RequestError';

export interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: RequestError) => void;
}

export type Unsubscribe = () => void;
export type Subscribe<Data> = (observer: Observer<Data>) => Unsubscribe;

/** Without metadata changes, a server result that equals the cached one raises no snapshot. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/**
 * Drops the snapshots before the server's first. They come from Firestore's memory cache, which
 * is empty or partial, and would replace good data with "nothing here".
 */
function skipUntilSynced<Snapshot extends { metadata: SnapshotMetadata }>(
  handleSnapshot: (snapshot: Snapshot) => void,
): (snapshot: Snapshot) => void {
  let hasSynced = false;
  return (snapshot) => {
    hasSynced ||= !snapshot.metadata.fromCache;
    if (hasSynced) handleSnapshot(snapshot);
  };
}

export function subscribeToQuery<Data>(
  query: Query<Data>,
  { onData, onError }: Observer<Data[]>,
): Unsubscribe {
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    skipUntilSynced((snapshot) => onData(snapshot.docs.map((document) => document.data()))),
    (error) => onError(toReadError(error)),
  );
}

/** Reports a missing document, or another user's, as the error `not_found`. */
export function subscribeToDocument<Data>(
  reference: DocumentReference<Data>,
  { onData, onError }: Observer<Data>,
): Unsubscribe {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    skipUntilSynced((snapshot) => {
      if (snapshot.exists()) onData(snapshot.data());
      else onError(new RequestError('not_found', `${reference.path} does not exist`));
    }),
    (error) => onError(toReadError(error)),
  );
}

/** Emits the latest value of both subscriptions once each has delivered one. */
export function subscribeToBoth<First, Second>(
  subscribeToFirst: Subscribe<First>,
  subscribeToSecond: Subscribe<Second>,
  { onData, onError }: Observer<[First, Second]>,
): Unsubscribe {
  let latest: { first?: First; second?: Second } = {};

  function updateLatest(change: typeof latest): void {
    latest = { ...latest, ...change };
    const { first, second } = latest;
    if (first !== undefined && second !== undefined) onData([first, second]);
  }

  const subscriptions = [
    subscribeToFirst({ onData: (first) => updateLatest({ first }), onError }),
    subscribeToSecond({ onData: (second) => updateLatest({ second }), onError }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
