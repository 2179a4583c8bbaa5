import type { ChallengeRules } from '../catalog/product';
import type { EpochMs } from '../time/durations';

export type OrderStatus = 'pending' | 'paid' | 'failed' | 'refunded';

/** `orders/{id}` */
export interface Order {
  id: string;
  /** Null after the user's data is purged. */
  userId: string | null;
  productId: string;
  rules: ChallengeRules;
  termsVersion: number;
  amountCents: number;
  status: OrderStatus;
  paymentRef: string | null;
  checkoutUrl: string | null;
  failureReason: string | null;
  /** Set in the commit that marks the order paid. */
  accountId: string | null;
  createdAt: EpochMs;
  paidAt: EpochMs | null;
  refundedAt: EpochMs | null;
}

/** A `failed` order was declined, and its checkout can still be paid. */
export const UNPAID_ORDER_STATUSES: readonly OrderStatus[] = ['pending', 'failed'];

export function isOrderUnpaid({ status }: Pick<Order, 'status'>): boolean {
  return UNPAID_ORDER_STATUSES.includes(status);
}

export function canRefundOrder({ status }: Pick<Order, 'status'>): boolean {
  return status === 'paid';
}
