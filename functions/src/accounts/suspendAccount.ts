import { canSuspendAccount } from '@phasecrest/domain';

import { applySuspension } from './applySuspension';
import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireDocument } from '../database/documents';

export const suspendAccount: CallableHandler<'suspendAccount'> = (
  services,
  { accountId, reason },
  operator,
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const account = await requireDocument(
      getCollection(services.firestore, 'accounts').doc(accountId),
    );
    const { status, userId } = account.data;
    if (!canSuspendAccount(account.data)) {
      throw new RefusalError(
        'account_not_suspendable',
        `Account ${accountId} has status ${status}`,
      );
    }
    applySuspension(services, batch, account, { cause: 'operator', reason });
    appendAuditEntry(services, batch, operator, {
      action: 'suspendAccount',
      targetType: 'account',
      targetId: accountId,
      userId,
      note: reason,
      details: { previousStatus: status },
    });
    return null;
  });
