import { z } from 'zod';

import type { Offer } from './offer';
import type { Order, OrderStatus } from './order';
import { idSchema, reasonSchema, type ContractMap } from '../contracts/contract';

/** The hosted checkout page redirects here after a successful charge. */
export const PAYMENT_RETURN_URL = 'phasecrest://payment-return';

export interface PaymentIntent {
  orderId: string;
  /** `paid` if the request's `unconfirmedOrderId` has been paid; the intent then describes that order. */
  status: OrderStatus;
  checkoutUrl: string;
  /** What the checkout charges for. The app compares it with the offer that it showed. */
  offer: Offer;
}

/** `failureReason` is set only if a payment was declined since the latest `createIntent`. */
export type PaymentState = Pick<Order, 'status' | 'failureReason'>;

export const orderContracts = {
  createIntent: {
    access: 'verified',
    request: z.object({
      productId: idSchema,
      /** An order whose payment sheet the app opened without learning that it was paid. */
      unconfirmedOrderId: idSchema.nullable().default(null),
    }),
    response: z.custom<PaymentIntent>(),
    errorCodes: ['product_unavailable', 'deletion_requested', 'payments_unavailable'],
    maxCallsPerMinute: 20,
  },
  getOrderStatus: {
    access: 'verified',
    request: z.object({ orderId: idSchema }),
    response: z.custom<PaymentState>(),
    errorCodes: [],
  },
  refundOrder: {
    access: 'operator',
    request: z.object({ orderId: idSchema, reason: reasonSchema }),
    response: z.custom<null>(),
    errorCodes: ['order_not_refundable'],
  },
} as const satisfies ContractMap;
