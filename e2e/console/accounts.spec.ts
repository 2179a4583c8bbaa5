import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { TraderDevice } from '../support/TraderDevice';

test('an account is found by e-mail address, alias and MT5 login', async ({
  stack,
  page,
  accountsPage,
}) => {
  const { trader, login } = await stack.createAccount();
  await stack.createAccount();

  for (const searchText of [
    ` ${trader.email.toUpperCase()} `,
    trader.alias.slice(0, -1),
    `MT5 ${login}`,
  ]) {
    await accountsPage.searchAccounts(searchText);
    await expect(page.getByRole('table').getByRole('link')).toHaveText([new RegExp(login)]);
  }
});

test('a suspension shows the trader its reason and lasts until the account is resumed', async ({
  stack,
  accountsPage,
}) => {
  const { id, login, trader } = await stack.createAccount();
  const device = await TraderDevice.connect(stack, trader);
  await accountsPage.openAccount(id);

  await accountsPage.suspendAccount('Checking for copy trading.');
  expect(await device.readDocument(`accounts/${id}`)).toMatchObject({
    status: 'suspended',
    suspension: { reason: 'Checking for copy trading.' },
  });
  await expect.poll(() => stack.mt5.getAccount(login)).toMatchObject({ isTradingEnabled: false });

  await accountsPage.resumeAccount('Nothing found.');
  await expect.poll(() => stack.mt5.getAccount(login)).toMatchObject({ isTradingEnabled: true });
});

test('a refund returns the payment and suspends the account', async ({
  stack,
  page,
  accountsPage,
}) => {
  const { id, orderId } = await stack.createAccount();
  await accountsPage.openAccount(id);
  await accountsPage.refundOrder('Bought twice.');

  await expect(page.getByText('Suspended after a refund')).toBeVisible();
  await expect.poll(() => stack.payments.getPayment(orderId)).toMatchObject({ status: 'refunded' });
});
