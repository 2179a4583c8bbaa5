import { expect } from '@playwright/test';

import { MAX_COMMAND_ATTEMPTS } from '../../functions/src/outbox/executeOutboxEntry';
import { test } from '../support/fixtures';

test('the overview names the cause of a rejected feed record', async ({
  stack,
  page,
  consolePage,
}) => {
  const { id, login } = await stack.createAccount();
  await stack.mt5.serveRawRecords(login, [
    { login, balance: 10_000, equity: null, trades: [], serverTime: new Date().toISOString() },
  ]);
  await stack.runSync();
  await expect
    .poll(async () => (await stack.firestore.doc(`syncErrors/${id}`).get()).exists)
    .toBe(true);

  await page.goto('/');
  await expect(consolePage.getRows(login)).toContainText(/Record rejected.*equity/);
});

test('retrying a failed command executes it', async ({ stack, page, consolePage }) => {
  const { id: accountId, login, trader } = await stack.createAccount();
  await stack.firestore.doc(`outbox/close_${accountId}`).create({
    id: `close_${accountId}`,
    userId: trader.id,
    command: { type: 'close_mt5_account', accountId, login },
    status: 'failed',
    attemptCount: MAX_COMMAND_ATTEMPTS,
    nextAttemptAt: Date.now(),
    lastError: 'The gateway answered 500',
    createdAt: Date.now(),
  });

  await page.goto('/');
  await consolePage.getRows(trader.alias).getByRole('button', { name: 'Retry' }).click();

  await expect(consolePage.getRows(trader.alias)).toBeHidden();
  expect(await stack.mt5.getAccount(login)).toMatchObject({ isClosed: true });
});

test('the audit log shows who changed what', async ({ page, operator, product, productsPage }) => {
  await productsPage.openProduct(product);
  await productsPage.saveProduct({ Price: '99', 'Daily loss': '4' });

  await page.goto(`/audit-log?operator=${operator.email}`);
  await expect(productsPage.getRows(operator.email).first()).toContainText(
    /Saved a product.*Price \$89 → \$99.*Daily loss 5% → 4%/,
  );
});
