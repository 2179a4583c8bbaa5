import { afterAll, expect, test } from 'vitest';

import { createStackContext } from '../../support/stackContext';

const stack = createStackContext();
afterAll(() => stack.close());

test('a payment activates an account through the deployed callable, webhook and trigger', async () => {
  const trader = await stack.createTrader();
  const { orderId } = await stack.callAs(trader, 'createIntent', { productId: 'two_step_10000' });

  await stack.payments.payOrder(orderId);

  await expect
    .poll(() => stack.getAccount(orderId), { timeout: 40_000 })
    .toMatchObject({ status: 'active', userId: trader.id });
});

test('a refusal reaches the client with its code', async () => {
  await expect(
    stack.callAs(null, 'createIntent', { productId: 'two_step_10000' }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});
