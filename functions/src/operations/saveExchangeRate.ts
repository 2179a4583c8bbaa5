import { isLargeRateChange } from '@phasecrest/domain';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument, updateIfUnchanged } from '../database/documents';

/** Saving an unchanged rate renews its date. */
export const saveExchangeRate: CallableHandler<'saveExchangeRate'> = (
  services,
  { currency, unitsPerUsd, isChangeConfirmed },
  operator,
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const reference = getCollection(services.firestore, 'exchangeRates').doc(currency);
    const stored = await findDocument(reference);
    if (
      stored !== null &&
      !isChangeConfirmed &&
      isLargeRateChange(stored.data.unitsPerUsd, unitsPerUsd)
    ) {
      throw new RefusalError(
        'rate_change_unconfirmed',
        `Changing ${currency} from ${stored.data.unitsPerUsd} to ${unitsPerUsd} requires isChangeConfirmed`,
      );
    }

    const rate = { currency, unitsPerUsd, updatedAt: services.clock.now() };
    if (stored === null) batch.create(reference, rate);
    else updateIfUnchanged(batch, stored, rate);
    appendAuditEntry(services, batch, operator, {
      action: 'saveExchangeRate',
      targetType: 'exchangeRate',
      targetId: currency,
      details: { unitsPerUsd, ...(stored && { previousUnitsPerUsd: stored.data.unitsPerUsd }) },
    });
    return null;
  });
