import { randomUUID } from 'node:crypto';

import type {
  Checkout,
  CheckoutRequest,
  PaymentEvent,
} from '../../../functions/src/adapters/paymentGateway';
import type { Clock } from '../../../functions/src/services';
import { TEST_CARDS } from '../../testCards';
import { FaultQueue } from '../FaultQueue';

export interface FakePayment extends CheckoutRequest {
  paymentRef: string;
  status: 'open' | 'paid' | 'refunded' | 'charged_back';
  chargeCount: number;
  refundCount: number;
}

export type PaymentResult = { status: 'paid' } | { status: 'declined'; failureReason: string };

function findDeclineReason(cardNumber: string): string | null {
  const isCard = (testCard: string): boolean =>
    testCard.replace(/\D/g, '') === cardNumber.replace(/\D/g, '');
  if (isCard(TEST_CARDS.approved)) return null;
  return isCard(TEST_CARDS.insufficientFunds)
    ? 'Your card has insufficient funds.'
    : 'Your card was declined.';
}

export function createPaymentEvent(
  { orderId, paymentRef, amountCents }: FakePayment,
  type: PaymentEvent['type'],
  failureReason: string | null = null,
): PaymentEvent {
  return { type, orderId, paymentRef, amountCents, currency: 'USD', failureReason };
}

/** An in-memory implementation of docs/payment-gateway.md. */
export class FakePaymentGateway {
  readonly faults = new FaultQueue();
  /** The orders whose events are not delivered, so that the caller can send them in any order. */
  readonly mutedOrderIds = new Set<string>();
  /** The server's address as the payer's device reaches it. */
  publicUrl = '';
  private readonly paymentsByOrderId = new Map<string, FakePayment>();

  constructor(
    private readonly clock: Clock,
    readonly sendWebhook: (event: PaymentEvent) => Promise<number>,
  ) {}

  readonly operations = {
    createCheckout: (request: CheckoutRequest): Checkout => {
      const payment: FakePayment = this.paymentsByOrderId.get(request.orderId) ?? {
        ...request,
        paymentRef: `pay_${randomUUID().slice(-12)}`,
        status: 'open',
        chargeCount: 0,
        refundCount: 0,
      };
      payment.payableUntil = request.payableUntil;
      this.paymentsByOrderId.set(request.orderId, payment);
      const { paymentRef } = payment;
      return { paymentRef, checkoutUrl: `${this.publicUrl}/checkout/${paymentRef}` };
    },

    refundPayment: async ({ paymentRef }: { paymentRef: string }) => {
      const payment = this.getPaymentByRef(paymentRef);
      if (payment.status === 'open') throw new Error(`Payment ${paymentRef} has no charge`);
      if (payment.status === 'paid') {
        payment.status = 'refunded';
        payment.refundCount += 1;
        await this.publishEvent(createPaymentEvent(payment, 'payment_refunded'));
      }
      return { status: 'refunded' };
    },
  };

  listPayments(): FakePayment[] {
    return [...this.paymentsByOrderId.values()];
  }

  getPayment(orderId: string): FakePayment {
    const payment = this.paymentsByOrderId.get(orderId);
    if (payment === undefined) throw new Error(`Order ${orderId} has no checkout`);
    return payment;
  }

  getPaymentByRef(paymentRef: string): FakePayment {
    const payment = this.listPayments().find((candidate) => candidate.paymentRef === paymentRef);
    if (payment === undefined) throw new Error(`Payment ${paymentRef} does not exist`);
    return payment;
  }

  /** A checkout is charged once. A declined one stays open for another card. */
  async payCheckout(payment: FakePayment, cardNumber: string): Promise<PaymentResult> {
    if (payment.status !== 'open') return { status: 'paid' };
    const isExpired = this.clock.now() > Date.parse(payment.payableUntil);
    const failureReason = isExpired ? 'This checkout has expired.' : findDeclineReason(cardNumber);
    if (failureReason !== null) {
      await this.publishEvent(createPaymentEvent(payment, 'payment_failed', failureReason));
      return { status: 'declined', failureReason };
    }
    payment.status = 'paid';
    payment.chargeCount += 1;
    await this.publishEvent(createPaymentEvent(payment, 'payment_succeeded'));
    return { status: 'paid' };
  }

  async chargeBack(payment: FakePayment): Promise<void> {
    payment.status = 'charged_back';
    await this.publishEvent(createPaymentEvent(payment, 'chargeback'));
  }

  private async publishEvent(event: PaymentEvent): Promise<void> {
    if (!this.mutedOrderIds.has(event.orderId)) await this.sendWebhook(event);
  }
}
