import { calculateDailyLoss, findLossAlertError } from '@phasecrest/domain';

import { updateAccount } from '../accounts/updateAccount';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireOwnedDocument } from '../database/documents';

/** The alert is a field of the account, so checking it adds no read to a sync tick. */
export const setLossAlert: CallableHandler<'setLossAlert'> = (
  services,
  { accountId, amountCents },
  { userId },
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const reference = getCollection(services.firestore, 'accounts').doc(accountId);
    const account = await requireOwnedDocument(reference, userId);
    if (account.data.status === 'failed') {
      throw new RefusalError('account_read_only', `Account ${accountId} has status failed`);
    }
    const amountError = amountCents === null ? null : findLossAlertError(account.data, amountCents);
    if (amountError !== null) {
      const { limitCents } = calculateDailyLoss(account.data);
      throw new RefusalError(
        amountError,
        `amountCents ${amountCents} is out of range for a daily limit of ${limitCents}`,
      );
    }
    updateAccount(services, batch, account, { lossAlertCents: amountCents });
    return null;
  });
