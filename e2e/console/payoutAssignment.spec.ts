import { expect } from '@playwright/test';

import type { TestUser } from '../../dev/fixtures/users';
import { BANK_DESTINATION } from '../../packages/domain/src/testing/destinationFixtures';
import {
  createPayableAccount,
  getPayout,
  requestPayout,
  takeOverPayout,
} from '../../tests/support/payoutFixtures';
import type { StackContext } from '../../tests/support/stackContext';
import { listSeriousViolations } from '../support/accessibility';
import { test } from '../support/fixtures';
import { waitForDebit } from '../support/waitForDebit';

async function createDebitedPayout(stack: StackContext) {
  const payoutId = await requestPayout(stack, await createPayableAccount(stack));
  await waitForDebit(stack, payoutId);
  return payoutId;
}

async function createApprovedPayout(stack: StackContext, approver: TestUser) {
  const payoutId = await createDebitedPayout(stack);
  await stack.callAs(approver, 'approvePayout', { payoutId });
  return payoutId;
}

test('a requested payout has no copy buttons', async ({ stack, payoutsPage }) => {
  await payoutsPage.openPayout(await createDebitedPayout(stack));

  await expect(payoutsPage.getCard('Destination')).toContainText(BANK_DESTINATION.iban);
  await expect(payoutsPage.getCard('Destination').getByRole('button')).toHaveCount(0);
});

test("another operator's transfer is masked and has no actions", async ({ stack, payoutsPage }) => {
  const approver = await stack.createOperator();
  await payoutsPage.openPayout(await createApprovedPayout(stack, approver));

  await expect(payoutsPage.getCard('Destination')).toContainText(`assigned to ${approver.email}`);
  await expect(payoutsPage.getCard('Destination')).not.toContainText(BANK_DESTINATION.iban);
  await expect(payoutsPage.transferButtons).toHaveCount(0);
});

test('the approved queue names the assignee', async ({ stack, page, payoutsPage }) => {
  const approver = await stack.createOperator();
  const startTime = Date.now();
  await createApprovedPayout(stack, approver);

  await page.goto(`/payouts?status=approved&after=${startTime}_0`);

  await expect(payoutsPage.getRows(approver.email)).toHaveCount(1);
});

test('a takeover lets the operator mark the payout as paid', async ({ stack, payoutsPage }) => {
  const payoutId = await createApprovedPayout(stack, await stack.createOperator());
  await payoutsPage.openPayout(payoutId);

  await payoutsPage.getButton('Take over').click();
  await payoutsPage.submitTakeoverDialog();
  await payoutsPage.markPayoutPaid('SEPA-4471');

  expect(await getPayout(stack, payoutId)).toMatchObject({ status: 'paid' });
});

test('a transfer whose audit entry is missing can be taken over', async ({
  stack,
  payoutsPage,
}) => {
  const payoutId = await createApprovedPayout(stack, await stack.createOperator());
  const { assignmentEntryId } = await getPayout(stack, payoutId);
  await stack.firestore.doc(`auditLog/${assignmentEntryId}`).delete();
  await payoutsPage.openPayout(payoutId);

  await payoutsPage.getButton('Take over').click();
  await payoutsPage.submitTakeoverDialog();

  await expect(payoutsPage.getButton('Mark as paid')).toBeVisible();
});

test('the takeover dialog has accessible errors for its reason and transfer check', async ({
  stack,
  page,
  payoutsPage,
}) => {
  await payoutsPage.openPayout(await createApprovedPayout(stack, await stack.createOperator()));

  await payoutsPage.getButton('Take over').click();
  await payoutsPage.submitDialog('Take over transfer');

  await expect(payoutsPage.dialog.getByRole('alert')).toHaveText([
    'Enter a reason',
    'Confirm this to continue',
  ]);
  expect(await listSeriousViolations(page)).toEqual([]);
});

test("a takeover reaches the previous assignee's page without polling", async ({
  stack,
  page,
  operator,
  payoutsPage,
}) => {
  const payoutId = await createApprovedPayout(stack, operator);
  await payoutsPage.openPayout(payoutId);
  await expect(payoutsPage.getButton('Copy IBAN')).toBeVisible();
  // TanStack Query does not poll in a hidden tab.
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  });

  const otherOperator = await stack.createOperator();
  await takeOverPayout(stack, otherOperator, payoutId);

  await expect(payoutsPage.getCard('Destination')).toContainText(otherOperator.email);
  await expect(payoutsPage.transferButtons).toHaveCount(0);
});

test("the assignee's page blocks the transfer while it is offline", async ({
  stack,
  context,
  operator,
  payoutsPage,
}) => {
  await payoutsPage.openPayout(await createApprovedPayout(stack, operator));
  await expect(payoutsPage.getButton('Copy IBAN')).toBeVisible();

  await context.setOffline(true);
  await expect(payoutsPage.transferButtons).toHaveCount(0);
  await expect(payoutsPage.getCard('Destination')).toContainText("Don't send");

  await context.setOffline(false);
  await expect(payoutsPage.getButton('Copy IBAN')).toBeVisible();
});

test('approving a payout that another operator has just approved is refused', async ({
  stack,
  payoutsPage,
}) => {
  const payoutId = await createDebitedPayout(stack);
  await payoutsPage.openPayout(payoutId);
  await payoutsPage.getButton('Approve').click();

  await stack.callAs(await stack.createOperator(), 'approvePayout', { payoutId });
  await payoutsPage.submitDialog('Approve payout');

  await expect(payoutsPage.dialog.getByRole('alert')).toContainText('assigned to another operator');
});

test('a takeover is refused if another commits while its dialog is open', async ({
  stack,
  payoutsPage,
}) => {
  const payoutId = await createApprovedPayout(stack, await stack.createOperator());
  await payoutsPage.openPayout(payoutId);
  await payoutsPage.getButton('Take over').click();

  const thirdOperator = await stack.createOperator();
  await takeOverPayout(stack, thirdOperator, payoutId);
  await expect(payoutsPage.getCard('Destination')).toContainText(thirdOperator.email);
  await payoutsPage.submitTakeoverDialog();

  await expect(payoutsPage.dialog.getByRole('alert')).toContainText(
    'just taken this transfer over',
  );
});
