import type { DocumentReference, Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 50;

/**
 * `writeDocument` must remove the document from the results of `query`, or the loop never ends.
 * The writes are not batched: deleted documents count toward a batch's limit of 10 MiB, which a
 * dozen screenshots exceed.
 */
async function writeUntilEmpty(
  query: Query,
  writeDocument: (reference: DocumentReference) => Promise<unknown>,
): Promise<void> {
  for (;;) {
    const { docs } = await query.select().limit(PAGE_SIZE).get();
    if (docs.length === 0) return;
    await Promise.all(docs.map(({ ref }) => writeDocument(ref)));
  }
}

export function deleteMatchingDocuments(query: Query): Promise<void> {
  return writeUntilEmpty(query, (reference) => reference.delete());
}

/** `changes` must overwrite a field that `query` filters on. */
export function updateMatchingDocuments<Data extends object>(
  query: Query<Data>,
  changes: Partial<NoInfer<Data>>,
): Promise<void> {
  return writeUntilEmpty(query, (reference) => reference.update(changes as object));
}
