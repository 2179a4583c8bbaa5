import type { AuditEntry } from '@phasecrest/domain';

import type { ConsoleServices } from './consoleServices';
import { getCollection } from './firebase/collections';
import { fetchPage, type Page, type PageCursor } from './firebase/pages';
import { fetchDocuments, filterByFields } from './firebase/queries';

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

export async function findPayoutApproval(
  services: ConsoleServices,
  payoutId: string,
): Promise<AuditEntry | null> {
  const approvals = filterByFields(getCollection(services, 'auditLog'), {
    action: 'approvePayout',
    targetId: payoutId,
  });
  const [approval] = await fetchDocuments(approvals, 1);
  return approval ?? null;
}
