import type { BucketRange, TradingAccount } from '@phasecrest/domain';
import type {
  CollectionReference,
  Firestore,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';

/** `accountRevisions/{id}`: a write that the cache of the account's shard may lack. */
export interface AccountRevision {
  accountId: string;
  syncBucket: number;
}

function getAccountRevisions(firestore: Firestore): CollectionReference<AccountRevision> {
  return firestore.collection('accountRevisions') as CollectionReference<AccountRevision>;
}

/** Makes the next tick reread the account. `batch` must not commit before the account's write. */
export function enqueueAccountRevision(
  firestore: Firestore,
  batch: WriteBatch,
  { id, syncBucket }: TradingAccount,
): void {
  batch.create(getAccountRevisions(firestore).doc(), { accountId: id, syncBucket });
}

export async function listAccountRevisions(
  firestore: Firestore,
  { firstBucket, lastBucket }: BucketRange,
): Promise<QueryDocumentSnapshot<AccountRevision>[]> {
  const revisions = await getAccountRevisions(firestore)
    .where('syncBucket', '>=', firstBucket)
    .where('syncBucket', '<=', lastBucket)
    .get();
  return revisions.docs;
}
