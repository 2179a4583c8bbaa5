import { expect } from '@playwright/test';

import { BANK_DESTINATION } from '../../packages/domain/src/testing/destinationFixtures';
import { breachAccount } from '../../tests/support/breachFixtures';
import { createPayableAccount, getPayout, requestPayout } from '../../tests/support/payoutFixtures';
import { test } from '../support/fixtures';
import { TraderDevice } from '../support/TraderDevice';
import { waitForDebit } from '../support/waitForDebit';

test('an approved and paid payout reaches the trader with its reference', async ({
  stack,
  payoutsPage,
}) => {
  const account = await createPayableAccount(stack);
  const device = await TraderDevice.connect(stack, account.trader);
  const startTime = Date.now();
  const payoutId = await requestPayout(stack, account);

  await payoutsPage.openQueue('/payouts', startTime);
  await payoutsPage.openRow(account.trader.alias);
  await payoutsPage.approvePayout();
  await expect.poll(() => device.listPushTitles()).toContain('Payout approved');
  await payoutsPage.markPayoutPaid('SEPA-4471');

  expect(await device.readDocument(`payouts/${payoutId}`)).toMatchObject({
    status: 'paid',
    transferReference: 'SEPA-4471',
  });
  await expect.poll(() => device.listPushTitles()).toContain('Payout paid');
});

test('a rejection gives the trader the reason and the debit back', async ({
  stack,
  payoutsPage,
}) => {
  const account = await createPayableAccount(stack);
  const device = await TraderDevice.connect(stack, account.trader);
  const payoutId = await requestPayout(stack, account);

  await payoutsPage.openPayout(payoutId);
  await expect(payoutsPage.getCard('Request')).toContainText('Confirmed');
  await payoutsPage.rejectPayout('The account holder is not you.');

  expect(await device.readDocument(`payouts/${payoutId}`)).toMatchObject({
    status: 'rejected',
    reason: 'The account holder is not you.',
  });
  await expect.poll(() => device.listPushTitles()).toContain('Payout rejected');
  await expect
    .poll(() => stack.mt5.getAccount(account.login))
    .toMatchObject({ balanceCents: account.balanceCents });
});

test('the queue lists the oldest request first', async ({ stack, payoutsPage }) => {
  const trader = await stack.createTrader();
  const startTime = Date.now();
  for (const amountCents of [20_000, 10_000]) {
    await requestPayout(stack, await createPayableAccount(stack, { trader }), { amountCents });
  }

  await payoutsPage.openQueue('/payouts', startTime);
  await expect(payoutsPage.getRows(trader.alias)).toContainText(['$200.00', '$100.00']);
});

test('the copy button copies the whole IBAN', async ({ stack, payoutsPage, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await payoutsPage.openPayout(await requestPayout(stack, await createPayableAccount(stack)));
  await payoutsPage.approvePayout();

  await payoutsPage.getButton('Copy IBAN').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(BANK_DESTINATION.iban);
});

test('approving a payout that a colleague has just rejected is refused', async ({
  stack,
  payoutsPage,
}) => {
  const payoutId = await requestPayout(stack, await createPayableAccount(stack));
  await payoutsPage.openPayout(payoutId);
  await payoutsPage.getButton('Approve').click();

  await stack.callAs(await stack.createOperator(), 'rejectPayout', {
    payoutId,
    reason: 'Duplicate',
  });
  await payoutsPage.submitDialog('Approve payout');

  await expect(payoutsPage.dialog.getByRole('alert')).toContainText('already been decided');
  expect(await getPayout(stack, payoutId)).toMatchObject({ status: 'rejected' });
});

test('rejecting an approved payout needs a transfer check', async ({
  stack,
  page,
  payoutsPage,
}) => {
  const payoutId = await requestPayout(stack, await createPayableAccount(stack));
  await payoutsPage.openPayout(payoutId);
  await payoutsPage.approvePayout();

  await payoutsPage.getButton('Reject').click();
  await payoutsPage.submitDialog('Reject payout', { Reason: 'Duplicate' });
  await expect(payoutsPage.dialog.getByRole('alert')).toHaveText('Confirm this to continue');

  await page.getByLabel('nobody has sent this transfer').check();
  await payoutsPage.confirmDialog('Reject payout');
  expect(await getPayout(stack, payoutId)).toMatchObject({ status: 'rejected' });
});

test('rejecting on a failed account warns that the payout is forfeited', async ({
  stack,
  payoutsPage,
}) => {
  const account = await createPayableAccount(stack);
  const payoutId = await requestPayout(stack, account);
  await waitForDebit(stack, payoutId);
  await breachAccount(stack, account, 890_000);

  await payoutsPage.openPayout(payoutId);
  await payoutsPage.getButton('Reject').click();
  await expect(payoutsPage.dialog).toContainText('The trader forfeits this payout');
});
