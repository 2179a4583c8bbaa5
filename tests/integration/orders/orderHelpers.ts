import type { TestContext } from '../../support/testContext';

/** Creates a trader's pending order for a 2-step 10,000 challenge that costs 89.00. */
export async function startCheckout(testContext: TestContext) {
  const trader = await testContext.createTrader();
  const product = await testContext.createProduct();
  const createIntent = (unconfirmedOrderId?: string) =>
    testContext.callAs(trader, 'createIntent', { productId: product.id, unconfirmedOrderId });
  const intent = await createIntent();
  const { orderId } = intent;
  const getOrderStatus = () => testContext.callAs(trader, 'getOrderStatus', { orderId });
  return { trader, product, intent, orderId, createIntent, getOrderStatus };
}
