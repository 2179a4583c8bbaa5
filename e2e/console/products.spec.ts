import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a new product is offered to traders in the values that were typed', async ({
  stack,
  productsPage,
  uniqueSizeCents,
}) => {
  await productsPage.openNewProduct();
  await productsPage.getButton('1-step').click();
  await productsPage.saveProduct({
    'Account size': String(uniqueSizeCents / 100),
    Price: '49,90',
    'profit split': '85%',
    'Phase 1 target': '7.5',
    'Minimum trading days': '2',
    'Daily loss': '3',
    'Max drawdown': '6',
  });
  const productId = await productsPage.openProduct({ sizeCents: uniqueSizeCents });

  const { offer } = await stack.callAs(await stack.createTrader(), 'createIntent', { productId });
  expect(offer).toMatchObject({
    amountCents: 4990,
    rules: {
      type: 'one_step',
      sizeCents: uniqueSizeCents,
      profitSplitBps: 8500,
      profitTargetBps: [750],
      minTradingDays: 2,
      dailyLossBps: 300,
      maxDrawdownBps: 600,
    },
  });
});

test('a second product of the same type and size is refused', async ({ productsPage, product }) => {
  await productsPage.openProduct(product);
  await productsPage.reviewProduct({ 'Account size': '10,000' });
  await productsPage.submitDialog('Save product');
  await expect(productsPage.dialog.getByRole('alert')).toContainText('already on sale');
});

test('a deactivated product cannot be bought until it is put back on sale', async ({
  stack,
  page,
  productsPage,
  product,
}) => {
  const trader = await stack.createTrader();
  const startPurchase = () => stack.callAs(trader, 'createIntent', { productId: product.id });

  await productsPage.openProduct(product);
  await productsPage.getButton('Deactivate').click();
  await productsPage.confirmDialog('Deactivate');
  await expect(startPurchase()).rejects.toMatchObject({ code: 'product_unavailable' });

  await page.getByLabel('On sale in the app').check();
  await productsPage.saveProduct({});
  expect(await startPurchase()).toMatchObject({ status: 'pending' });
});
