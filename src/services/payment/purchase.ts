import {
  listOfferChanges,
  type Offer,
  type Order,
  type PaymentIntent,
  type PaymentState,
} from '@phasecrest/domain';
import { doc, type Firestore } from 'firebase/firestore';

import type { PaymentService, PaymentSheetResult } from './paymentService';
import { readUserCache, writeUserCache } from '../cache/userCache';
import { getCollection } from '../firebase/collections';
import { subscribeToDocument, type Observer, type Unsubscribe } from '../firebase/subscriptions';

const UNCONFIRMED_ORDER_KEY = 'unconfirmedOrderId';

export interface PurchaseAttempt {
  intent: PaymentIntent;
  /** Null if the sheet did not open, because the offer had changed or an earlier order was paid. */
  sheetResult: PaymentSheetResult | null;
  payment: PaymentState;
}

export type PurchaseOutcome =
  'offer_changed' | 'closed' | 'declined' | 'confirming' | 'paid' | 'paid_earlier' | 'refunded';

export function getPurchaseOutcome({
  intent,
  sheetResult,
  payment,
}: PurchaseAttempt): PurchaseOutcome {
  if (intent.status === 'paid') return 'paid_earlier';
  if (payment.status === 'paid' || payment.status === 'refunded') return payment.status;
  if (sheetResult === null) return 'offer_changed';
  // A stored decline is then that of an earlier card in the same sheet.
  if (sheetResult === 'completed') return 'confirming';
  return payment.failureReason === null ? 'closed' : 'declined';
}

/** Opens the payment sheet only for an unpaid order that matches `acceptedOffer`. */
export async function attemptPurchase(
  paymentService: PaymentService,
  userId: string,
  acceptedOffer: Offer,
): Promise<PurchaseAttempt> {
  const unconfirmedOrderId = await readUserCache<string | null>(userId, UNCONFIRMED_ORDER_KEY);
  const intent = await paymentService.createIntent(acceptedOffer.productId, unconfirmedOrderId);
  const initialPayment = { status: intent.status, failureReason: null };
  if (intent.status === 'paid' || listOfferChanges(acceptedOffer, intent.offer).length > 0) {
    return { intent, sheetResult: null, payment: initialPayment };
  }

  // Stored first, because the app can be terminated while the sheet is open.
  await writeUserCache(userId, UNCONFIRMED_ORDER_KEY, intent.orderId);
  const sheetResult = await paymentService.presentSheet(intent);
  // A failed request is not a failed payment. `subscribeToPayment` delivers the status later.
  const payment = await paymentService.confirm(intent.orderId).catch(() => initialPayment);
  return { intent, sheetResult, payment };
}

/** Call once the trader has seen that the order is paid. The next attempt then buys another account. */
export function clearUnconfirmedOrder(userId: string): Promise<void> {
  return writeUserCache(userId, UNCONFIRMED_ORDER_KEY, null);
}

export function subscribeToPayment(
  firestore: Firestore,
  orderId: string,
  observer: Observer<PaymentState>,
): Unsubscribe {
  return subscribeToDocument<Order>(doc(getCollection(firestore, 'orders'), orderId), observer);
}
