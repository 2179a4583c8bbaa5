import { describeProductChanges, type ChallengeProduct } from '@phasecrest/domain';
import { isEqual } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { incrementCatalogRevision } from './catalogRevision';
import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument, updateIfUnchanged } from '../database/documents';

async function assertNoActiveDuplicate(
  firestore: Firestore,
  { id, type, sizeCents }: ChallengeProduct,
): Promise<void> {
  const { docs } = await getCollection(firestore, 'products')
    .where('active', '==', true)
    .where('type', '==', type)
    .where('sizeCents', '==', sizeCents)
    .limit(2)
    .get();
  const duplicate = docs.find((snapshot) => snapshot.id !== id);
  if (duplicate !== undefined) {
    throw new RefusalError(
      'product_duplicate',
      `Product ${duplicate.id} is active with type ${type} and sizeCents ${sizeCents}`,
    );
  }
}

export const saveProduct: CallableHandler<'saveProduct'> = (
  services,
  { product, expectedProduct },
  operator,
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const reference = getCollection(services.firestore, 'products').doc(product.id);
    const stored = await findDocument(reference);
    const storedProduct = stored?.data ?? null;
    // A retry after a lost response finds its own change.
    if (isEqual(storedProduct, product)) return null;
    if (!isEqual(storedProduct, expectedProduct)) {
      throw new RefusalError(
        'product_changed',
        `Product ${product.id} differs from expectedProduct`,
      );
    }

    await incrementCatalogRevision(services.firestore, batch);
    if (product.active) await assertNoActiveDuplicate(services.firestore, product);

    if (stored === null) batch.create(reference, product);
    else updateIfUnchanged(batch, stored, product);
    appendAuditEntry(services, batch, operator, {
      action: 'saveProduct',
      targetType: 'product',
      targetId: product.id,
      details: describeProductChanges(storedProduct, product),
    });
    return null;
  });
