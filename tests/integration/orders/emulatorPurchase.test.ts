import { expect, onTestFinished, test } from 'vitest';

import { waitUntil } from '../../../dev/waitUntil';
import { getStartingProduct } from '../../../functions/scripts/bootstrap/startingCatalog';
import { createStackContext } from '../../support/stackContext';

test('a purchase through the Functions emulator ends with working credentials', async () => {
  const stack = createStackContext();
  onTestFinished(() => stack.close());
  const trader = await stack.createTrader();
  const productId = getStartingProduct('two_step', 10_000).id;

  const { orderId } = await stack.callAs(trader, 'createIntent', { productId });
  await stack.payments.payOrder(orderId);
  const login = await waitUntil(
    'the account has a login',
    async () => (await stack.getAccount(orderId)).login,
  );

  const { password } = await stack.mt5.getAccount(login);
  expect(await stack.callAs(trader, 'getCredentials', { accountId: orderId })).toMatchObject({
    login,
    password,
  });
});
