import {
  createPaymentEvent,
  type FakePayment,
  type FakePaymentGateway,
  type PaymentResult,
} from './FakePaymentGateway';
import type { PaymentEvent } from '../../../functions/src/adapters/paymentGateway';
import { TEST_CARDS } from '../../testCards';
import type { Fault } from '../FaultQueue';

/** A control that causes an event returns after the webhook has answered. */
export interface PaymentControls {
  listPayments(): FakePayment[];
  getPayment(orderId: string): FakePayment;
  /** Pays with the approved test card unless `cardNumber` is given. */
  payOrder(orderId: string, cardNumber?: string): Promise<PaymentResult>;
  /** A refund that starts at the gateway. */
  refundOrder(orderId: string): Promise<unknown>;
  chargeBackOrder(orderId: string): Promise<void>;
  /** While muted, the order's events are dropped instead of delivered. */
  setWebhooksMuted(orderId: string, isMuted: boolean): void;
  /** Sends a signed event without changing the payment, and returns the webhook's HTTP status. */
  sendWebhook(
    orderId: string,
    type: PaymentEvent['type'],
    overrides?: Partial<PaymentEvent>,
  ): Promise<number>;
  injectFault(fault: Fault<'createCheckout' | 'refundPayment'>): void;
  clearFaults(match?: string): void;
}

export function createPaymentControls(gateway: FakePaymentGateway): PaymentControls {
  return {
    listPayments: () => gateway.listPayments(),
    getPayment: (orderId) => gateway.getPayment(orderId),
    payOrder: (orderId, cardNumber = TEST_CARDS.approved) =>
      gateway.payCheckout(gateway.getPayment(orderId), cardNumber),
    refundOrder: (orderId) => gateway.operations.refundPayment(gateway.getPayment(orderId)),
    chargeBackOrder: (orderId) => gateway.chargeBack(gateway.getPayment(orderId)),
    setWebhooksMuted(orderId, isMuted) {
      if (isMuted) gateway.mutedOrderIds.add(orderId);
      else gateway.mutedOrderIds.delete(orderId);
    },
    sendWebhook: (orderId, type, overrides) =>
      gateway.sendWebhook({
        ...createPaymentEvent(gateway.getPayment(orderId), type),
        ...overrides,
      }),
    injectFault: (fault) => gateway.faults.addFault(fault),
    clearFaults: (match) => gateway.faults.clearFaults(match),
  };
}
