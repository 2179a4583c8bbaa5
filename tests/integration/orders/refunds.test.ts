import { describe, expect } from 'vitest';

import { startCheckout } from './orderHelpers';
import { test } from '../../support/integrationTest';
import { listDocuments } from '../../support/storedDocuments';
import type { TestContext } from '../../support/testContext';
import { markDeletionRequested, REASON, retryCommands } from '../accounts/accountHelpers';

async function refundOrder(testContext: TestContext, orderId: string) {
  await testContext.callAs(await testContext.createOperator(), 'refundOrder', {
    orderId,
    reason: REASON,
  });
}

async function expectRefundWithoutAccount(testContext: TestContext, orderId: string) {
  await testContext.drainOutbox();
  expect((await testContext.payments.getPayment(orderId)).status).toBe('refunded');
  expect(await listDocuments(testContext, 'accounts')).toEqual([]);
}

describe('a payment is refunded', () => {
  test.for([{ amountCents: 8899 }, { currency: 'EUR' }])(
    'if it has %o',
    async (eventChange, { testContext }) => {
      const { orderId } = await startCheckout(testContext);
      await testContext.payments.setWebhooksMuted(orderId, true);
      await testContext.payments.payOrder(orderId);
      await testContext.payments.sendWebhook(orderId, 'payment_succeeded', eventChange);

      await expectRefundWithoutAccount(testContext, orderId);
    },
  );

  test('after a deletion request', async ({ testContext }) => {
    const { trader, orderId } = await startCheckout(testContext);
    await markDeletionRequested(testContext, trader.id);
    await testContext.payments.payOrder(orderId);

    await expectRefundWithoutAccount(testContext, orderId);
  });

  test("after the user's data is purged", async ({ testContext }) => {
    const { trader, orderId } = await startCheckout(testContext);
    await testContext.firestore.doc(`users/${trader.id}`).delete();
    await testContext.firestore.doc(`orders/${orderId}`).update({ userId: null });
    await testContext.payments.payOrder(orderId);

    await expectRefundWithoutAccount(testContext, orderId);
  });
});

test.for([
  ['refund', 'refundOrder'],
  ['chargeback', 'chargeBackOrder'],
] as const)(
  'a %s at the gateway suspends the account',
  async ([cause, control], { testContext }) => {
    const { id, orderId, login } = await testContext.createAccount();
    await testContext.payments[control](orderId);
    await testContext.drainOutbox();

    expect(await testContext.getAccount(id)).toMatchObject({
      status: 'suspended',
      suspension: { cause },
    });
    expect((await testContext.mt5.getAccount(login)).isTradingEnabled).toBe(false);
  },
);

describe('refundOrder', () => {
  test('suspends the account before the gateway is called', async ({ testContext }) => {
    const { id, orderId } = await testContext.createAccount();
    await refundOrder(testContext, orderId);

    expect((await testContext.getAccount(id)).suspension?.cause).toBe('refund');
  });

  test.for(['http_500', 'drop_response'] as const)(
    'returns the payment once after the fault %s',
    async (kind, { testContext }) => {
      const { orderId } = await testContext.createAccount();
      await testContext.payments.injectFault({ operation: 'refundPayment', kind, count: 1 });
      await refundOrder(testContext, orderId);
      await testContext.drainOutbox();
      await retryCommands(testContext);

      expect((await testContext.payments.getPayment(orderId)).refundCount).toBe(1);
    },
  );

  test('is audited', async ({ testContext }) => {
    const { orderId, userId } = await testContext.createAccount();
    await refundOrder(testContext, orderId);

    expect(await listDocuments(testContext, 'auditLog')).toMatchObject([
      {
        action: 'refundOrder',
        targetId: orderId,
        userId,
        note: REASON,
        details: { amountCents: 8900 },
      },
    ]);
  });

  test('leaves a failed account failed', async ({ testContext }) => {
    const { id, orderId, login } = await testContext.createAccount();
    await testContext.mt5.setEquity(login, 949_000);
    await testContext.runSync();
    await refundOrder(testContext, orderId);

    expect((await testContext.getAccount(id)).status).toBe('failed');
  });

  test('refuses an unpaid order', async ({ testContext }) => {
    const { orderId } = await startCheckout(testContext);

    await expect(refundOrder(testContext, orderId)).rejects.toMatchObject({
      code: 'order_not_refundable',
    });
  });

  test('refuses an order that was charged back', async ({ testContext }) => {
    const { orderId } = await testContext.createAccount();
    await testContext.payments.chargeBackOrder(orderId);

    await expect(refundOrder(testContext, orderId)).rejects.toMatchObject({
      code: 'order_not_refundable',
    });
  });
});
