import { Router, json } from 'express';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { createControlClients, type ControlClients } from './controlClients';
import { FAKE_API_KEY, FAKE_WEBHOOK_SECRET } from './credentials';
import { startHttpServer, type RunningServer } from './httpServer';
import { startFakes, type RunningFakes } from './startFakes';
import { CREATE_ACCOUNT_COMMAND } from './testing/commands';
import { createHttpMt5Gateway } from '../../functions/src/adapters/httpMt5Gateway';
import { createHttpPaymentGateway } from '../../functions/src/adapters/httpPaymentGateway';
import { createSmtpMailSender } from '../../functions/src/adapters/smtpMailSender';
import { TEST_CARDS } from '../testCards';

const clock = { now: Date.now };
let webhookEventTypes: string[];
let webhookServer: RunningServer;
let fakes: RunningFakes;
let controls: ControlClients;

beforeEach(async () => {
  webhookEventTypes = [];
  webhookServer = await startHttpServer([
    Router().post('/paymentWebhook', json(), (request, response) => {
      webhookEventTypes.push(request.body.type);
      response.sendStatus(200);
    }),
  ]);
  fakes = await startFakes({ clock, functionsUrl: webhookServer.url });
  controls = createControlClients(fakes.urls);
});
afterEach(() => Promise.all([fakes.close(), webhookServer.close()]));

describe('the production MT5 client', () => {
  function createAccount(connection = {}) {
    const defaults = { baseUrl: fakes.urls.mt5, apiKey: FAKE_API_KEY };
    return createHttpMt5Gateway({ ...defaults, ...connection }).createAccount(
      CREATE_ACCOUNT_COMMAND,
    );
  }

  test.each([
    ['http_500', 'HTTP 500'],
    ['malformed_json', 'malformed JSON'],
  ] as const)('names the operation and the cause of fault %s', async (kind, cause) => {
    await controls.mt5.injectFault({ operation: 'createAccount', kind });

    await expect(createAccount()).rejects.toThrow(`/v1/createAccount failed: ${cause}`);
  });

  test('times out when the gateway does not answer', async () => {
    await controls.mt5.injectFault({ operation: 'createAccount', kind: 'timeout' });

    await expect(createAccount({ timeoutMs: 50 })).rejects.toThrow('timeout');
  });

  test('fails with a wrong API key', async () => {
    await expect(createAccount({ apiKey: 'wrong' })).rejects.toThrow('HTTP 401');
  });

  test('a retry after a dropped response creates no second login', async () => {
    await controls.mt5.injectFault({ operation: 'createAccount', kind: 'drop_response', count: 1 });
    await expect(createAccount()).rejects.toThrow('fetch failed');
    const loginsBeforeRetry = await controls.mt5.listLogins();

    const { login } = await createAccount();

    expect(loginsBeforeRetry).toEqual([login]);
  });
});

describe('the production payment client', () => {
  const CHECKOUT = {
    orderId: 'order-1',
    amountCents: 8900,
    description: '<b>2-step</b>',
    payableUntil: '2999-01-01T00:00:00.000Z',
  };

  function createGateway() {
    const connection = { baseUrl: fakes.urls.payments, apiKey: FAKE_API_KEY };
    return createHttpPaymentGateway(connection, FAKE_WEBHOOK_SECRET, clock);
  }

  test('gets the same checkout for the same order', async () => {
    const checkout = await createGateway().createCheckout(CHECKOUT);

    expect(await createGateway().createCheckout(CHECKOUT)).toEqual(checkout);
  });

  test('gets a checkout page that shows the description as text', async () => {
    const { checkoutUrl } = await createGateway().createCheckout(CHECKOUT);

    expect(await (await fetch(checkoutUrl)).text()).toContain('&lt;b&gt;2-step&lt;/b&gt;');
  });

  test('gets a checkout that is charged once, even after a decline', async () => {
    await createGateway().createCheckout(CHECKOUT);

    await controls.payments.payOrder('order-1', TEST_CARDS.declined);
    await controls.payments.payOrder('order-1');
    await controls.payments.payOrder('order-1');

    expect(webhookEventTypes).toEqual(['payment_failed', 'payment_succeeded']);
  });

  test('refunds once when the request is repeated', async () => {
    const { paymentRef } = await createGateway().createCheckout(CHECKOUT);
    await controls.payments.payOrder('order-1');

    await createGateway().refundPayment({ idempotencyKey: 'refund-1', paymentRef });
    await createGateway().refundPayment({ idempotencyKey: 'refund-1', paymentRef });

    expect(await controls.payments.getPayment('order-1')).toMatchObject({ refundCount: 1 });
  });
});

describe('the production mail sender', () => {
  const LINK = `https://example.com/signInPage?code=${'a'.repeat(80)}`;
  const MAIL = { to: 'ada@example.com', subject: 'Sign in', text: `Open this link:\n${LINK}` };

  function sendMail(urlSuffix = '?requireTLS=false') {
    return createSmtpMailSender(fakes.urls.smtp + urlSuffix, 'firm@example.com').sendMail(MAIL);
  }

  test('delivers a long link intact', async () => {
    await sendMail();

    expect(await controls.inbox.listMails(MAIL.to)).toMatchObject([{ links: [LINK] }]);
  });

  test('refuses a server without TLS by default', async () => {
    await expect(sendMail('')).rejects.toThrow('STARTTLS');
  });

  test('throws when the server rejects the message', async () => {
    await controls.inbox.setMailFailure(MAIL.to, true);

    await expect(sendMail()).rejects.toThrow('Injected failure');
  });
});
