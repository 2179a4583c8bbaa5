export interface CheckoutRequest {
  /** Also the idempotency key: one order has one checkout, which can be paid once. */
  orderId: string;
  amountCents: number;
  description: string;
  /** ISO 8601. The gateway starts no charge after this time. A repeated request replaces it. */
  payableUntil: string;
}

export interface Checkout {
  paymentRef: string;
  checkoutUrl: string;
}

export interface PaymentEvent {
  type: 'payment_succeeded' | 'payment_failed' | 'payment_refunded' | 'chargeback';
  orderId: string;
  paymentRef: string;
  amountCents: number;
  currency: string;
  /** For `payment_failed`: the text to show to the payer. */
  failureReason: string | null;
}

export interface PaymentGateway {
  createCheckout(request: CheckoutRequest): Promise<Checkout>;
  refundPayment(request: { idempotencyKey: string; paymentRef: string }): Promise<void>;
  /** Throws unless `signature`, the `X-Signature` header, signs `rawBody` and the body is a valid event. */
  parseWebhookEvent(rawBody: Buffer, signature: string | undefined): PaymentEvent;
}
