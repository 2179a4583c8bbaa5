import { expect, type Locator, type Page } from '@playwright/test';

import { createPayableAccount, getPayout, requestPayout } from '../../tests/support/payoutFixtures';
import { storeTicket } from '../../tests/support/ticketFixtures';
import { listSeriousViolations } from '../support/accessibility';
import { test } from '../support/fixtures';

const MAX_TAB_PRESSES = 30;

async function pressTabUntilFocused(page: Page, target: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${target} has no focus after ${MAX_TAB_PRESSES} presses of Tab`);
}

test('no section has a serious violation', async ({ stack, page, operator, consolePage }) => {
  const account = await createPayableAccount(stack);
  await requestPayout(stack, account);
  await storeTicket(stack, account.userId);
  await stack.callAs(operator, 'suspendAccount', { accountId: account.id, reason: 'Under review' });

  await page.goto('/');
  await expect(consolePage.heading).toHaveText('Overview');
  const linkTexts = await page
    .getByRole('navigation', { name: 'Sections' })
    .getByRole('link')
    .allTextContents();
  expect(linkTexts).toContain('Audit log');
  for (const section of linkTexts.map((text) => text.replace(/[\d,]+$/, ''))) {
    await consolePage.openSection(section);
    expect.soft(await listSeriousViolations(page), section).toEqual([]);
  }
});

test('no detail page has a serious violation', async ({ stack, product, page }) => {
  const account = await createPayableAccount(stack);
  const paths = [
    `/accounts/${account.id}`,
    `/payouts/${await requestPayout(stack, account)}`,
    `/tickets/${await storeTicket(stack, account.userId)}`,
    `/products/${product.id}`,
    '/products/new',
    '/missing-page',
  ];

  for (const path of paths) {
    await page.goto(path);
    expect.soft(await listSeriousViolations(page), path).toEqual([]);
  }
});

test('a dialog has no serious violation', async ({ stack, page, payoutsPage }) => {
  await payoutsPage.openPayout(await requestPayout(stack, await createPayableAccount(stack)));
  await payoutsPage.getButton('Reject').click();
  await payoutsPage.submitDialog('Reject payout');
  await expect(payoutsPage.dialog.getByRole('alert')).toHaveText('Enter a reason');
  expect(await listSeriousViolations(page)).toEqual([]);
});

test('a payout can be opened and rejected with the keyboard alone', async ({
  stack,
  page,
  payoutsPage,
}) => {
  const account = await createPayableAccount(stack);
  const startTime = Date.now();
  const payoutId = await requestPayout(stack, account);
  await payoutsPage.openQueue('/payouts', startTime);

  await pressTabUntilFocused(page, page.getByRole('link', { name: account.trader.alias }));
  await page.keyboard.press('Enter');
  await pressTabUntilFocused(page, payoutsPage.getButton('Reject'));
  await page.keyboard.press('Enter');
  await page.keyboard.type('Wrong IBAN');
  await pressTabUntilFocused(page, page.getByRole('button', { name: 'Reject payout' }));
  await page.keyboard.press('Enter');

  await expect.poll(() => getPayout(stack, payoutId)).toMatchObject({ reason: 'Wrong IBAN' });
});

test('Escape closes a dialog and returns focus to its button', async ({ page, consolePage }) => {
  await page.goto('/exchange-rates');
  await consolePage.getButton('Add currency').press('Enter');
  await expect(page.getByLabel('Currency code')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(consolePage.getButton('Add currency')).toBeFocused();
});
