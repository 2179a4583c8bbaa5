import type { AuditEntry } from '@phasecrest/domain';

import { usePagedList, type PagedList } from './usePagedList';
import { fetchAuditEntries, type AuditFilters } from '../services/auditLog';

export function useAuditEntries(filters: AuditFilters): PagedList<AuditEntry> {
  return usePagedList(['auditLog', filters], (services, cursor) =>
    fetchAuditEntries(services, filters, cursor),
  );
}
