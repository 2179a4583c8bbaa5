import { MINUTE_MS } from '@phasecrest/domain';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { startCheckout } from './orderHelpers';
import { TEST_CARDS } from '../../../dev/testCards';
import { test } from '../../support/integrationTest';
import { listDocuments } from '../../support/storedDocuments';
import { markDeletionRequested } from '../accounts/accountHelpers';

describe('createIntent', () => {
  test("returns the product's price and rules", async ({ testContext }) => {
    const { intent } = await startCheckout(testContext);

    expect(intent).toMatchObject({
      status: 'pending',
      offer: { amountCents: 8900, rules: { sizeCents: 1_000_000, profitTargetBps: [800, 500] } },
    });
  });

  test('creates one order for concurrent calls', async ({ testContext }) => {
    const trader = await testContext.createTrader();
    const { id: productId } = await testContext.createProduct();

    await Promise.all(
      range(5).map(() => testContext.callAs(trader, 'createIntent', { productId })),
    );

    expect(await listDocuments(testContext, 'orders')).toHaveLength(1);
  });

  test('reuses a declined order without its failure reason', async ({ testContext }) => {
    const { orderId, createIntent, getOrderStatus } = await startCheckout(testContext);
    await testContext.payments.payOrder(orderId, TEST_CARDS.declined);

    expect((await createIntent()).orderId).toBe(orderId);
    expect((await getOrderStatus()).failureReason).toBeNull();
  });

  test.for([{ priceCents: 9900 }, { dailyLossBps: 400 }, { profitTargetBps: [800, 400] }])(
    'creates another order after the product changes to %o',
    async (productChange, { testContext }) => {
      const { product, orderId, createIntent } = await startCheckout(testContext);
      await testContext.createProduct({ ...product, ...productChange });

      expect((await createIntent()).orderId).not.toBe(orderId);
    },
  );

  test('returns the new version after the terms change', async ({ testContext }) => {
    const { createIntent } = await startCheckout(testContext);
    await testContext.firestore.doc('documents/terms').set({ version: 7 });

    expect((await createIntent()).offer.termsVersion).toBe(7);
  });

  test('returns the unconfirmed order if it has been paid', async ({ testContext }) => {
    const { orderId, createIntent } = await startCheckout(testContext);
    await testContext.payments.payOrder(orderId);

    expect(await createIntent(orderId)).toMatchObject({ orderId, status: 'paid' });
    expect(await listDocuments(testContext, 'orders')).toHaveLength(1);
  });

  test("ignores another user's order as the unconfirmed order", async ({ testContext }) => {
    const { orderId, createIntent } = await startCheckout(testContext);
    const otherCheckout = await startCheckout(testContext);
    await testContext.payments.payOrder(otherCheckout.orderId);

    expect((await createIntent(otherCheckout.orderId)).orderId).toBe(orderId);
  });

  test('creates another order for a second purchase of the product', async ({ testContext }) => {
    const { orderId, createIntent } = await startCheckout(testContext);
    await testContext.payments.payOrder(orderId);

    expect((await createIntent()).status).toBe('pending');
  });

  test('keeps one order when retried after a lost gateway response', async ({ testContext }) => {
    const trader = await testContext.createTrader();
    const { id: productId } = await testContext.createProduct();
    await testContext.payments.injectFault({ operation: 'createCheckout', kind: 'drop_response' });
    await expect(testContext.callAs(trader, 'createIntent', { productId })).rejects.toMatchObject({
      code: 'payments_unavailable',
    });
    await testContext.payments.clearFaults();

    const { checkoutUrl } = await testContext.callAs(trader, 'createIntent', { productId });

    expect(await listDocuments(testContext, 'orders')).toMatchObject([{ checkoutUrl }]);
  });

  test('refuses an inactive product', async ({ testContext }) => {
    const { product, createIntent } = await startCheckout(testContext);
    await testContext.createProduct({ ...product, active: false });

    await expect(createIntent()).rejects.toMatchObject({ code: 'product_unavailable' });
  });

  test('refuses a user who requested deletion', async ({ testContext }) => {
    const { trader, createIntent } = await startCheckout(testContext);
    await markDeletionRequested(testContext, trader.id);

    await expect(createIntent()).rejects.toMatchObject({ code: 'deletion_requested' });
  });
});

describe('a checkout that was opened more than an hour ago', () => {
  test('cannot be paid', async ({ testContext }) => {
    const { orderId } = await startCheckout(testContext);
    testContext.clock.advanceTime(61 * MINUTE_MS);

    expect((await testContext.payments.payOrder(orderId)).status).toBe('declined');
  });

  test('is reopened by createIntent while its offer is unchanged', async ({ testContext }) => {
    const { orderId, createIntent } = await startCheckout(testContext);
    testContext.clock.advanceTime(61 * MINUTE_MS);
    await createIntent();

    expect((await testContext.payments.payOrder(orderId)).status).toBe('paid');
  });

  test('is not reopened after a price rise', async ({ testContext }) => {
    const { product, orderId, createIntent } = await startCheckout(testContext);
    await testContext.createProduct({ ...product, priceCents: 9900 });
    testContext.clock.advanceTime(61 * MINUTE_MS);
    await createIntent();

    expect((await testContext.payments.payOrder(orderId)).status).toBe('declined');
  });
});

test("getOrderStatus refuses another user's order", async ({ testContext }) => {
  const { orderId } = await startCheckout(testContext);
  const otherTrader = await testContext.createTrader();

  await expect(
    testContext.callAs(otherTrader, 'getOrderStatus', { orderId }),
  ).rejects.toMatchObject({ code: 'not_found' });
});
