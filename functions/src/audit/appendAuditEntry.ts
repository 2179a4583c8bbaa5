import type { AuditEntry, CallableName } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import type { Caller } from '../callables/handler';
import { getCollection } from '../database/collections';
import type { Services } from '../services';

interface AuditedChange
  extends
    Pick<AuditEntry, 'targetType' | 'targetId'>,
    Partial<Pick<AuditEntry, 'userId' | 'note' | 'details'>> {
  action: CallableName;
}

/** Adds the audit entry to the batch that commits the operator's change, and returns its id. */
export function appendAuditEntry(
  services: Services,
  batch: WriteBatch,
  operator: Caller,
  change: AuditedChange,
): string {
  const reference = getCollection(services.firestore, 'auditLog').doc();
  batch.create(reference, {
    userId: null,
    note: null,
    details: {},
    ...change,
    id: reference.id,
    operatorId: operator.userId,
    operatorEmail: operator.email,
    createdAt: services.clock.now(),
  });
  return reference.id;
}
