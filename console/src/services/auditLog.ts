import type { AuditEntry } from '@phasecrest/domain';

import type { ConsoleServices } from './consoleServices';
import { getCollection } from './firebase/collections';
import { fetchPage, type Page, type PageCursor } from './firebase/pages';
import { filterByFields } from './firebase/queries';

export type AuditFilters = Partial<Pick<AuditEntry, 'targetType' | 'operatorEmail' | 'userId'>>;

export function fetchAuditEntries(
  services: ConsoleServices,
  filters: AuditFilters,
  cursor: PageCursor,
): Promise<Page<AuditEntry>> {
  return fetchPage(filterByFields(getCollection(services, 'auditLog'), filters), {
    sortField: 'createdAt',
    direction: 'desc',
    cursor,
  });
}
