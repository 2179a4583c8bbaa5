import type { DocumentReference, Firestore, WriteBatch } from 'firebase-admin/firestore';

import { findDocument, updateIfUnchanged } from '../database/documents';

/**
 * Makes concurrent product saves conflict, so that the later one runs again and sees the earlier.
 * A precondition cannot guard a query's result, so call this before querying the products.
 */
export async function incrementCatalogRevision(
  firestore: Firestore,
  batch: WriteBatch,
): Promise<void> {
  const reference = firestore.doc('revisions/catalog') as DocumentReference<{ revision: number }>;
  const current = await findDocument(reference);
  if (current === null) batch.create(reference, { revision: 1 });
  else updateIfUnchanged(batch, current, { revision: current.data.revision + 1 });
}
