import type {
  DocumentReference,
  QueryDocumentSnapshot,
  Timestamp,
  WriteBatch,
} from 'firebase-admin/firestore';

import { RefusalError } from '../callables/RefusalError';

/** A document's data with the version that was read. */
export interface VersionedDocument<Data> {
  reference: DocumentReference<Data>;
  data: Data;
  updateTime: Timestamp;
}

export function toVersionedDocument<Data>(
  snapshot: QueryDocumentSnapshot<Data>,
): VersionedDocument<Data> {
  return { reference: snapshot.ref, data: snapshot.data(), updateTime: snapshot.updateTime };
}

export async function findDocument<Data>(
  reference: DocumentReference<Data>,
): Promise<VersionedDocument<Data> | null> {
  const snapshot = await reference.get();
  return snapshot.exists ? toVersionedDocument(snapshot as QueryDocumentSnapshot<Data>) : null;
}

/** Throws a `not_found` refusal if the document does not exist. */
export async function requireDocument<Data>(
  reference: DocumentReference<Data>,
): Promise<VersionedDocument<Data>> {
  const document = await findDocument(reference);
  if (document === null) throw new RefusalError('not_found', `${reference.path} does not exist`);
  return document;
}

/** Refuses another user's document exactly like a missing one, so that the response reveals no id. */
export async function requireOwnedDocument<Data extends { userId: string | null }>(
  reference: DocumentReference<Data>,
  userId: string,
): Promise<VersionedDocument<Data>> {
  const document = await findDocument(reference);
  if (document?.data.userId !== userId)
    throw new RefusalError('not_found', `${reference.path} does not exist`);
  return document;
}

/** Adds an update that fails the whole batch if `document` has changed since it was read. */
export function updateIfUnchanged<Data>(
  batch: WriteBatch,
  document: VersionedDocument<Data>,
  changes: Partial<NoInfer<Data>>,
): void {
  batch.update(document.reference as DocumentReference, changes as object, {
    lastUpdateTime: document.updateTime,
  });
}
