import { MINUTE_MS, type CollectionTypes } from '@phasecrest/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServerQuery, type RefreshOptions } from './useServerQuery';
import { getCollection } from '../services/firebase/collections';
import { findDocument } from '../services/firebase/queries';

const REFERENCE_STALE_TIME_MS = 5 * MINUTE_MS;

/** Reads one document of a root collection. The data is null if it is missing or `id` is null. */
export function useDocument<Name extends keyof CollectionTypes>(
  collectionName: Name,
  id: string | null,
  options?: RefreshOptions<CollectionTypes[Name] | null>,
): UseQueryResult<CollectionTypes[Name] | null> {
  return useServerQuery<CollectionTypes[Name] | null>(
    ['document', collectionName, id],
    async (services) =>
      id === null ? null : findDocument(getCollection(services, collectionName), id),
    options,
  );
}

/** For a document that only names something in a list row. It is cached and not polled. */
export function useReferencedDocument<Name extends keyof CollectionTypes>(
  collectionName: Name,
  id: string | null,
): UseQueryResult<CollectionTypes[Name] | null> {
  return useDocument(collectionName, id, {
    staleTime: REFERENCE_STALE_TIME_MS,
    refetchInterval: false,
  });
}

/** For a document that a form starts from. It is never served from the cache, which could be outdated. */
export function useEditedDocument<Name extends keyof CollectionTypes>(
  collectionName: Name,
  id: string,
): UseQueryResult<CollectionTypes[Name] | null> {
  return useServerQuery(
    ['editedDocument', collectionName, id],
    (services) => findDocument(getCollection(services, collectionName), id),
    { gcTime: 0 },
  );
}
