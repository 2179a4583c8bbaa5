import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireDocument, updateIfUnchanged } from '../database/documents';

export const deactivateProduct: CallableHandler<'deactivateProduct'> = (
  services,
  { productId },
  operator,
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const product = await requireDocument(
      getCollection(services.firestore, 'products').doc(productId),
    );
    if (!product.data.active) return null;

    updateIfUnchanged(batch, product, { active: false });
    appendAuditEntry(services, batch, operator, {
      action: 'deactivateProduct',
      targetType: 'product',
      targetId: productId,
      details: { previousActive: true, active: false },
    });
    return null;
  });
