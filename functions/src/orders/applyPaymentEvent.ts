import { isOrderUnpaid, type Order } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { checkDeletionRequested } from '../accounts/checkDeletionRequested';
import { createPendingAccount } from '../accounts/createPendingAccount';
import type { PaymentEvent } from '../adapters/paymentGateway';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument, updateIfUnchanged, type VersionedDocument } from '../database/documents';
import type { Services } from '../services';
import { markOrderRefunded, startRefund } from './refunds';

const ORDER_CURRENCY = 'USD';
const DEFAULT_FAILURE_REASON = 'Your payment was declined.';

/** A payment that cannot buy an account is refunded, because the payer has been charged. */
async function applyPayment(
  services: Services,
  batch: WriteBatch,
  order: VersionedDocument<Order>,
  event: PaymentEvent,
): Promise<void> {
  const { id, userId, amountCents } = order.data;
  if (event.amountCents !== amountCents || event.currency.toUpperCase() !== ORDER_CURRENCY) {
    logger.error(
      `Order ${id} received ${event.amountCents} ${event.currency} cents; expected ${amountCents} ${ORDER_CURRENCY} cents`,
    );
    return startRefund(services, batch, order);
  }
  if (userId === null || (await checkDeletionRequested(services, batch, userId))) {
    return startRefund(services, batch, order);
  }
  const account = createPendingAccount(services, batch, { ...order.data, userId });
  updateIfUnchanged(batch, order, {
    status: 'paid',
    failureReason: null,
    accountId: account.id,
    paidAt: services.clock.now(),
  });
}

/**
 * Applies a verified event. Events can repeat and arrive in any order, so one that the order's
 * status does not allow changes nothing.
 */
export function applyPaymentEvent(
  services: Services,
  event: PaymentEvent,
): Promise<'accepted' | 'unknown_payment'> {
  return commitWithRetry(services.firestore, async (batch) => {
    const order = await findDocument(
      getCollection(services.firestore, 'orders').doc(event.orderId),
    );
    if (order?.data.paymentRef !== event.paymentRef) return 'unknown_payment';
    if (order.data.status === 'refunded') return 'accepted';

    switch (event.type) {
      case 'payment_succeeded':
        if (isOrderUnpaid(order.data)) await applyPayment(services, batch, order, event);
        break;
      case 'payment_failed':
        if (isOrderUnpaid(order.data)) {
          const failureReason = event.failureReason ?? DEFAULT_FAILURE_REASON;
          updateIfUnchanged(batch, order, { status: 'failed', failureReason });
        }
        break;
      case 'payment_refunded':
        await markOrderRefunded(services, batch, order, 'refund');
        break;
      case 'chargeback':
        await markOrderRefunded(services, batch, order, 'chargeback');
        break;
    }
    return 'accepted';
  });
}
