import { describeSchemaError, idSchema, REASON_MAX_LENGTH } from '@phasecrest/domain';
import { z } from 'zod';

import { postToGateway, type GatewayConnection } from './gatewayRequest';
import type { PaymentGateway } from './paymentGateway';
import { verifyWebhookSignature } from './webhookSignature';
import type { Clock } from '../services';

const paymentRefSchema = z.string().min(1).max(256);

const checkoutSchema = z.object({
  paymentRef: paymentRefSchema,
  checkoutUrl: z.url({ protocol: /^https?$/ }),
});

const refundSchema = z.object({ status: z.literal('refunded') });

const paymentEventSchema = z.object({
  type: z.enum(['payment_succeeded', 'payment_failed', 'payment_refunded', 'chargeback']),
  orderId: idSchema,
  paymentRef: paymentRefSchema,
  amountCents: z.int().nonnegative(),
  currency: z.string().length(3).toUpperCase(),
  failureReason: z.string().max(REASON_MAX_LENGTH).nullable().default(null),
});

/** The client for the contract in docs/payment-gateway.md. */
export function createHttpPaymentGateway(
  connection: GatewayConnection,
  webhookSecret: string,
  clock: Clock,
): PaymentGateway {
  return {
    createCheckout: (request) =>
      postToGateway(connection, 'createCheckout', { ...request, currency: 'USD' }, checkoutSchema),

    async refundPayment(request) {
      await postToGateway(connection, 'refundPayment', request, refundSchema);
    },

    parseWebhookEvent(rawBody, signature) {
      verifyWebhookSignature(webhookSecret, rawBody, signature, clock.now());
      const event = paymentEventSchema.safeParse(JSON.parse(rawBody.toString()));
      if (!event.success) throw new Error(describeSchemaError(event.error));
      return event.data;
    },
  };
}
