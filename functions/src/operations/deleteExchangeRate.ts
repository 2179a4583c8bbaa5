import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument } from '../database/documents';

export const deleteExchangeRate: CallableHandler<'deleteExchangeRate'> = (
  services,
  { currency },
  operator,
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const rate = await findDocument(
      getCollection(services.firestore, 'exchangeRates').doc(currency),
    );
    if (rate === null) return null;

    batch.delete(rate.reference, { lastUpdateTime: rate.updateTime });
    appendAuditEntry(services, batch, operator, {
      action: 'deleteExchangeRate',
      targetType: 'exchangeRate',
      targetId: currency,
      details: { previousUnitsPerUsd: rate.data.unitsPerUsd },
    });
    return null;
  });
