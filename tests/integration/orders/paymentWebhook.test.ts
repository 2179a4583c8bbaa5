import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { startCheckout } from './orderHelpers';
import { createPaymentEvent } from '../../../dev/fakes/payments/FakePaymentGateway';
import { TEST_CARDS } from '../../../dev/testCards';
import { test } from '../../support/integrationTest';
import { listDocuments } from '../../support/storedDocuments';

describe('paymentWebhook', () => {
  test('marks the order paid and creates a pending account', async ({ testContext }) => {
    const { trader, orderId } = await startCheckout(testContext);
    await testContext.payments.payOrder(orderId);

    expect(await listDocuments(testContext, 'orders')).toMatchObject([
      { status: 'paid', accountId: orderId, paidAt: testContext.clock.now() },
    ]);
    expect(await testContext.getAccount(orderId)).toMatchObject({
      status: 'pending',
      userId: trader.id,
    });
  });

  test("gives the account the order's rules after a product edit", async ({ testContext }) => {
    const { product, intent, orderId } = await startCheckout(testContext);
    await testContext.createProduct({ ...product, dailyLossBps: 100 });
    await testContext.payments.payOrder(orderId);

    expect((await testContext.getAccount(orderId)).rules).toEqual(intent.offer.rules);
  });

  test('stores the reason of a decline', async ({ testContext }) => {
    const { orderId, getOrderStatus } = await startCheckout(testContext);
    await testContext.payments.payOrder(orderId, TEST_CARDS.insufficientFunds);

    expect(await getOrderStatus()).toEqual({
      status: 'failed',
      failureReason: 'Your card has insufficient funds.',
    });
  });

  test('creates one account from concurrent duplicates', async ({ testContext }) => {
    const { orderId } = await startCheckout(testContext);

    const httpStatuses = await Promise.all(
      range(3).map(() => testContext.payments.sendWebhook(orderId, 'payment_succeeded')),
    );

    expect(httpStatuses).toEqual([200, 200, 200]);
    expect(await listDocuments(testContext, 'accounts')).toHaveLength(1);
  });

  test.for([
    [['payment_failed', 'payment_succeeded'], 'paid', ['pending']],
    [['payment_succeeded', 'payment_failed'], 'paid', ['pending']],
    [['payment_failed', 'payment_refunded'], 'refunded', []],
    [['payment_refunded', 'payment_succeeded'], 'refunded', []],
    [['chargeback', 'payment_failed'], 'refunded', []],
    [['payment_succeeded', 'payment_refunded', 'payment_succeeded'], 'refunded', ['suspended']],
  ] as const)(
    'after %j the order is %s',
    async ([eventTypes, orderStatus, accountStatuses], { testContext }) => {
      const { orderId, getOrderStatus } = await startCheckout(testContext);
      for (const type of eventTypes) await testContext.payments.sendWebhook(orderId, type);

      const accounts = await listDocuments(testContext, 'accounts');
      expect((await getOrderStatus()).status).toBe(orderStatus);
      expect(accounts.map(({ status }) => status)).toEqual(accountStatuses);
    },
  );

  test('rejects an unsigned event', async ({ testContext }) => {
    const { orderId, getOrderStatus } = await startCheckout(testContext);
    const event = createPaymentEvent(
      await testContext.payments.getPayment(orderId),
      'payment_succeeded',
    );

    const response = await fetch(`${testContext.functionsUrl}/paymentWebhook`, {
      method: 'POST',
      body: JSON.stringify(event),
    });

    expect(response.status).toBe(400);
    expect((await getOrderStatus()).status).toBe('pending');
  });

  test.for([{ orderId: 'otherOrder' }, { paymentRef: 'otherPayment' }])(
    'rejects an event with %o',
    async (eventChange, { testContext }) => {
      const { orderId, getOrderStatus } = await startCheckout(testContext);

      expect(
        await testContext.payments.sendWebhook(orderId, 'payment_succeeded', eventChange),
      ).toBe(404);
      expect((await getOrderStatus()).status).toBe('pending');
    },
  );
});
