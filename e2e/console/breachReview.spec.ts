import { expect } from '@playwright/test';

import { breachAccount, breachAndClosePositions } from '../../tests/support/breachFixtures';
import type { StackContext } from '../../tests/support/stackContext';
import { getTicket } from '../../tests/support/ticketFixtures';
import { BreachPanel } from '../pages/BreachPanel';
import { listSeriousViolations } from '../support/accessibility';
import { test as consoleTest } from '../support/fixtures';

const REASON = 'We compared the price with two other feeds.';

const test = consoleTest.extend<{ breachPanel: BreachPanel }>({
  breachPanel: ({ consolePage }, provideFixture) =>
    provideFixture(new BreachPanel(consolePage.page)),
});

async function createReviewTicket(stack: StackContext) {
  const account = await stack.createAccount();
  await breachAndClosePositions(stack, account);
  const { ticketId } = await stack.callAs(account.trader, 'requestBreachReview', {
    accountId: account.id,
    breachId: '1',
    message: 'My balance is 9,530, which is above the limit.',
  });
  return ticketId;
}

test('a review ticket shows an accessible report of 9,490 against 9,500', async ({
  stack,
  page,
  ticketsPage,
  breachPanel,
}) => {
  await ticketsPage.openTicket(await createReviewTicket(stack));

  await expect(breachPanel.report.getByRole('definition')).toHaveText([
    '$10,000.00',
    '-$500.00',
    '$9,500.00',
    '$10,000.00',
    '-$510.00',
    '$9,490.00',
  ]);
  await expect(
    breachPanel.report.getByRole('img', { name: /\$9,490\.00 at the breach/ }),
  ).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);
});

test('upholding a breach replies in its ticket', async ({ stack, ticketsPage, breachPanel }) => {
  await ticketsPage.openTicket(await createReviewTicket(stack));

  await breachPanel.submitDecision('Uphold breach', REASON);

  await expect(ticketsPage.thread).toContainText(REASON);
  await expect(breachPanel.report).toContainText('Upheld on');
});

test('a review ticket can be closed only after a decision', async ({
  stack,
  ticketsPage,
  breachPanel,
}) => {
  await ticketsPage.openTicket(await createReviewTicket(stack));
  await expect(breachPanel.report).toContainText('Needs a decision');
  await expect(ticketsPage.getButton('Close ticket')).toBeHidden();

  await breachPanel.submitDecision('Uphold breach', REASON);

  await expect(ticketsPage.getButton('Close ticket')).toBeVisible();
});

test('an answered review stays in the open queue until it is decided', async ({
  stack,
  page,
  ticketsPage,
  breachPanel,
}) => {
  const ticketId = await createReviewTicket(stack);
  const { subject, createdAt } = await getTicket(stack, ticketId);
  await ticketsPage.openTicket(ticketId);
  await ticketsPage.sendReply('We are checking the price.');
  await expect(ticketsPage.thread).toContainText('We are checking the price.');

  await ticketsPage.openQueue('/tickets', createdAt);
  await expect(ticketsPage.getRows(subject)).toContainText('Breach to decide');

  await ticketsPage.openRow(subject);
  await breachPanel.submitDecision('Uphold breach', REASON);
  await expect(breachPanel.dialog).toBeHidden();
  await page.goBack();
  await expect(ticketsPage.heading).toHaveText('Tickets');
  await expect(ticketsPage.getRows(subject)).toBeHidden();
});

test('an account is reinstated from its page without a ticket', async ({
  stack,
  accountsPage,
  breachPanel,
}) => {
  const account = await stack.createAccount();
  await breachAndClosePositions(stack, account);
  await accountsPage.openAccount(account.id);

  await breachPanel.submitDecision('Reinstate account', REASON);

  await expect(breachPanel.report).toContainText('Reinstated on');
  await expect
    .poll(() => stack.mt5.getAccount(account.login))
    .toMatchObject({ isTradingEnabled: true });
});

test('a refused reinstatement names the cause and keeps the reason', async ({
  stack,
  accountsPage,
  breachPanel,
}) => {
  const account = await stack.createAccount();
  await breachAccount(stack, account, 890_000);
  await expect.poll(() => stack.mt5.getAccount(account.login)).toMatchObject({ openTrades: [] });
  await accountsPage.openAccount(account.id);

  await breachPanel.submitDecision('Reinstate account', REASON);

  await expect(breachPanel.dialog.getByRole('alert')).toContainText('max drawdown threshold');
  await expect(breachPanel.dialog.getByLabel('Reason')).toHaveValue(REASON);
});
