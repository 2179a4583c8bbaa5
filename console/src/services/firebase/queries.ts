import { idSchema } from '@phasecrest/domain';
import {
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  where,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';

/** Returns null for a missing document. `id` can come from the URL, so a malformed one is missing too. */
export async function findDocument<Data>(
  collection: CollectionReference<Data>,
  id: string,
): Promise<Data | null> {
  if (!idSchema.safeParse(id).success) return null;
  return (await getDocFromServer(doc(collection, id))).data() ?? null;
}

export async function fetchDocuments<Data>(source: Query<Data>, maxCount: number): Promise<Data[]> {
  const { docs } = await getDocsFromServer(query(source, limit(maxCount)));
  return docs.map((snapshot) => snapshot.data());
}

export async function countDocuments<Data>(source: Query<Data>): Promise<number> {
  return (await getCountFromServer(source)).data().count;
}

/** Adds an equality filter for each field of `values` that is not undefined. */
export function filterByFields<Data>(
  source: Query<Data>,
  values: Partial<NoInfer<Data>>,
): Query<Data> {
  const filters = Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => where(field, '==', value));
  return query(source, ...filters);
}
