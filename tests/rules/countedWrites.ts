import type { RulesTestContext } from '@firebase/rules-unit-testing';
import { increment, serverTimestamp } from 'firebase/firestore';

type TestFirestore = ReturnType<RulesTestContext['firestore']>;

export const NEW_WINDOW = { commitCount: 1, windowStartedAt: serverTimestamp() };
export const CURRENT_WINDOW = { commitCount: increment(1) };

/** Returns a batch that writes the counter of `userId` for `collectionName`. */
export function createCountedBatch(
  firestore: TestFirestore,
  userId: string,
  collectionName: string,
  counterFields: object,
) {
  return firestore
    .batch()
    .set(
      firestore.doc(`users/${userId}/writeCounters/${collectionName}`),
      { committedAt: serverTimestamp(), ...counterFields },
      { merge: true },
    );
}

/** Returns the writes of the document at `path`. Each commits with a counter that starts a window. */
export function createCountedDocument(firestore: TestFirestore, userId: string, path: string) {
  const reference = firestore.doc(path);
  const createBatch = () =>
    createCountedBatch(firestore, userId, reference.parent.id, {
      ...NEW_WINDOW,
      documentIds: [reference.id],
    });
  return {
    set: (data: object) => createBatch().set(reference, data).commit(),
    update: (changes: object) => createBatch().update(reference, changes).commit(),
    delete: () => createBatch().delete(reference).commit(),
  };
}
