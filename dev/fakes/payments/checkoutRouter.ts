import { PAYMENT_RETURN_URL } from '@phasecrest/domain';
import { escape } from 'es-toolkit';
import { json, Router, urlencoded } from 'express';
import { z } from 'zod';

import type { FakePayment, FakePaymentGateway } from './FakePaymentGateway';
import { TEST_CARDS } from '../../testCards';

const cardSchema = z.object({ cardNumber: z.string() });

function renderCheckoutPage(payment: FakePayment, failureReason = ''): string {
  const form = `<form method="post">
      <label>Card number <input name="cardNumber" inputmode="numeric" value="${TEST_CARDS.approved}"></label>
      <p role="alert">${escape(failureReason)}</p>
      <button>Pay $${(payment.amountCents / 100).toFixed(2)}</button>
      <p>No money moves. Use ${TEST_CARDS.declined} for a decline.</p>
    </form>`;
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>Test checkout</title>
    <style>
      body { font: 16px system-ui; max-width: 360px; margin: 48px auto; padding: 0 16px }
      input, button { font: inherit; box-sizing: border-box; width: 100%; padding: 12px }
    </style>
    <h1>Test checkout</h1>
    <p>${escape(payment.description)}</p>
    ${payment.status === 'open' ? form : '<p>Payment received. You can return to Phasecrest.</p>'}`;
}

/** The payer's side: the hosted page, and the JSON route that the dev app's test card sheet calls. */
export function createCheckoutRouter(gateway: FakePaymentGateway): Router {
  const router = Router();

  router.get('/checkout/:paymentRef', (request, response) => {
    response.send(renderCheckoutPage(gateway.getPaymentByRef(request.params.paymentRef)));
  });

  router.post('/checkout/:paymentRef', urlencoded(), async (request, response) => {
    const payment = gateway.getPaymentByRef(request.params.paymentRef);
    const result = await gateway.payCheckout(payment, cardSchema.parse(request.body).cardNumber);
    if (result.status === 'paid') response.redirect(303, PAYMENT_RETURN_URL);
    else response.send(renderCheckoutPage(payment, result.failureReason));
  });

  // The browser preview calls the JSON route from Expo's origin.
  router.use('/checkout/:paymentRef/pay', (_request, response, next) => {
    response.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' });
    next();
  });

  router.post('/checkout/:paymentRef/pay', json(), async (request, response) => {
    const payment = gateway.getPaymentByRef(request.params.paymentRef);
    response.json(await gateway.payCheckout(payment, cardSchema.parse(request.body).cardNumber));
  });

  return router;
}
