import { hash } from 'node:crypto';

import {
  createOffer,
  listOfferChanges,
  UNPAID_ORDER_STATUSES,
  type Offer,
  type Order,
  type ParsedRequest,
} from '@phasecrest/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { checkDeletionRequested } from '../accounts/checkDeletionRequested';
import { RefusalError } from '../callables/RefusalError';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument, toVersionedDocument, updateIfUnchanged } from '../database/documents';
import type { Services } from '../services';

const ORDER_ID_LENGTH = 24;

async function findOffer(firestore: Firestore, productId: string): Promise<Offer | null> {
  const [product, terms] = await Promise.all([
    findDocument(getCollection(firestore, 'products').doc(productId)),
    findDocument(getCollection(firestore, 'documents').doc('terms')),
  ]);
  return product?.data.active ? createOffer(product.data, terms?.data ?? null) : null;
}

/** Concurrent calls derive the same id from `orderCount`, so only one of them creates the order. */
function createPendingOrder(
  services: Services,
  userId: string,
  offer: Offer,
  orderCount: number,
): Order {
  return {
    ...offer,
    id: hash('sha256', `${userId}/${offer.productId}/${orderCount}`).slice(0, ORDER_ID_LENGTH),
    userId,
    status: 'pending',
    paymentRef: null,
    checkoutUrl: null,
    failureReason: null,
    accountId: null,
    createdAt: services.clock.now(),
    paidAt: null,
    refundedAt: null,
  };
}

/**
 * Returns the order `unconfirmedOrderId` if it has been paid, otherwise the user's unpaid order for
 * the product's current offer, otherwise a new order.
 */
export function findOrCreateOrder(
  services: Services,
  userId: string,
  { productId, unconfirmedOrderId }: ParsedRequest<'createIntent'>,
): Promise<Order> {
  const orders = getCollection(services.firestore, 'orders');
  const productOrders = orders.where('userId', '==', userId).where('productId', '==', productId);

  return commitWithRetry(services.firestore, async (batch) => {
    if (await checkDeletionRequested(services, batch, userId)) {
      throw new RefusalError(
        'deletion_requested',
        `User ${userId} has requested deletion or has no profile`,
      );
    }

    // These three reads follow an order's lifecycle, so none misses an order that changes meanwhile.
    const orderCount = (await productOrders.count().get()).data().count;
    const unpaidOrders = await productOrders.where('status', 'in', UNPAID_ORDER_STATUSES).get();
    if (unconfirmedOrderId !== null) {
      const order = await findDocument(orders.doc(unconfirmedOrderId));
      if (order?.data.userId === userId && order.data.status === 'paid') return order.data;
    }

    const offer = await findOffer(services.firestore, productId);
    if (offer === null) {
      throw new RefusalError('product_unavailable', `Product ${productId} is missing or inactive`);
    }
    const reusableOrder = unpaidOrders.docs
      .map(toVersionedDocument)
      .find(({ data }) => listOfferChanges(data, offer).length === 0);
    if (reusableOrder !== undefined) {
      // The previous attempt's decline must not be reported as the result of this attempt.
      updateIfUnchanged(batch, reusableOrder, { failureReason: null });
      return reusableOrder.data;
    }

    const order = createPendingOrder(services, userId, offer, orderCount);
    batch.create(orders.doc(order.id), order);
    return order;
  });
}
