import {
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { toReadError } from './readError';
import { sendRequest } from '../requests/sendRequest';

export type DocumentCursor = QueryDocumentSnapshot<unknown>;

export interface Page<Item, Cursor = DocumentCursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

async function fetchSnapshots<Data>(source: Query<Data>): Promise<QueryDocumentSnapshot<Data>[]> {
  try {
    return (await sendRequest(() => getDocsFromServer(source))).docs;
  } catch (error) {
    throw toReadError(error);
  }
}

/** Returns null for a missing document, or another user's. */
export async function findDocument<Data>(reference: DocumentReference<Data>): Promise<Data | null> {
  try {
    return (await sendRequest(() => getDocFromServer(reference))).data() ?? null;
  } catch (error) {
    if (toReadError(error).code === 'not_found') return null;
    throw error;
  }
}

export async function fetchDocuments<Data>(source: Query<Data>): Promise<Data[]> {
  return (await fetchSnapshots(source)).map((snapshot) => snapshot.data());
}

/** Fetches `pageSize` documents of an ordered query, after `cursor` or from the start. */
export async function fetchPage<Data>(
  orderedQuery: Query<Data>,
  pageSize: number,
  cursor: DocumentCursor | null,
): Promise<Page<Data>> {
  const remainingQuery = cursor === null ? orderedQuery : query(orderedQuery, startAfter(cursor));
  const snapshots = await fetchSnapshots(query(remainingQuery, limit(pageSize)));
  return {
    items: snapshots.map((snapshot) => snapshot.data()),
    nextCursor: snapshots[pageSize - 1] ?? null,
  };
}
