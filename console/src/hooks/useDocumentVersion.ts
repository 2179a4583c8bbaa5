import type { UseQueryResult } from '@tanstack/react-query';

import { useServerQuery } from './useServerQuery';
import { findDocumentVersion, type DocumentVersion } from '../services/documents';

export function useDocumentVersion(
  key: string,
  version: number,
): UseQueryResult<DocumentVersion | null> {
  return useServerQuery(['documentVersion', key, version], (services) =>
    findDocumentVersion(services, key, version),
  );
}
