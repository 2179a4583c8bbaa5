import type { Payout } from '@phasecrest/domain';

import type { Caller } from '../callables/handler';
import { getCollection } from '../database/collections';
import { findDocument } from '../database/documents';
import type { Services } from '../services';

/** A takeover updates the payout, so the payout's precondition keeps the result true until the commit. */
export async function isAssignee(
  { firestore }: Services,
  { assignmentEntryId }: Payout,
  operator: Caller,
): Promise<boolean> {
  if (assignmentEntryId === null) return false;
  const entry = await findDocument(getCollection(firestore, 'auditLog').doc(assignmentEntryId));
  return entry?.data.operatorId === operator.userId;
}
