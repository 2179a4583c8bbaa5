import type { Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type { PaymentEvent } from '../adapters/paymentGateway';
import { getErrorMessage } from '../errorMessage';
import type { HttpHandler } from '../http/handler';
import type { Services } from '../services';
import { applyPaymentEvent } from './applyPaymentEvent';

function parseSignedEvent(services: Services, request: Request): PaymentEvent | null {
  try {
    return services.paymentGateway.parseWebhookEvent(request.rawBody, request.get('X-Signature'));
  } catch (error) {
    logger.warn(`Rejected a payment webhook request: ${getErrorMessage(error)}`);
    return null;
  }
}

/** Responds with 200 only after the event is committed; the gateway repeats it until then. */
export const handlePaymentWebhook: HttpHandler = async (services, request, response) => {
  if (request.method !== 'POST') {
    response.set('Allow', 'POST').sendStatus(405);
    return;
  }
  const event = parseSignedEvent(services, request);
  if (event === null) {
    response.sendStatus(400);
    return;
  }
  if ((await applyPaymentEvent(services, event)) === 'unknown_payment') {
    logger.error(`No order has id ${event.orderId} and paymentRef ${event.paymentRef}`);
    response.sendStatus(404);
    return;
  }
  response.sendStatus(200);
};
