import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { waitUntil } from '../../dev/waitUntil';
import { formatShortMoney } from '../../src/formatting/money';
import type { StackContext } from '../../tests/support/stackContext';
import { SignInPage } from '../pages/SignInPage';
import { test } from '../support/appFixtures';

async function openVerificationLink(stack: StackContext, email: string) {
  const link = await waitUntil(`${email} has a verification link`, async () =>
    (await stack.listAuthLinks(email)).at(-1),
  );
  await fetch(link.oobLink);
}

/** Keeps the user's order from getting its MT5 login until the returned function is called. */
async function pauseProvisioning(stack: StackContext, email: string) {
  const { uid } = await stack.auth.getUserByEmail(email);
  const { docs } = await stack.firestore.collection('orders').where('userId', '==', uid).get();
  const orderId = docs[0].id;
  await stack.mt5.injectFault({ operation: 'createAccount', kind: 'http_500', match: orderId });

  return async () => {
    await stack.drainOutbox();
    await stack.mt5.clearFaults(orderId);
    await stack.firestore.doc(`outbox/provision_${orderId}_phase1`).update({ nextAttemptAt: 0 });
    await stack.drainOutbox();
  };
}

test('a new trader signs up, verifies, buys and sees the account go from Pending to Active', async ({
  app,
  stack,
  product,
}) => {
  const email = `trader-${randomUUID()}@phasecrest.test`;
  await app.signUp(email);
  await expect(app.getText("Your e-mail isn't verified yet")).toBeVisible();
  await openVerificationLink(stack, email);
  await expect(app.getText('No accounts yet')).toBeVisible();

  await app.openCheckoutReview(formatShortMoney(product.sizeCents));
  await app.openPaymentSheet();
  const resumeProvisioning = await pauseProvisioning(stack, email);
  await app.pressButton(/^Charge/);
  await app.pressButton('Go to Home');
  await expect(app.getText('Pending')).toBeVisible();

  await resumeProvisioning();
  await expect(app.getText('Active')).toBeVisible();
});

test("an operator's price change reaches a trader in checkout before the charge", async ({
  app,
  stack,
  product,
  productsPage,
}) => {
  await new SignInPage(app.page).signIn(await stack.createTrader());
  await app.openCheckoutReview(formatShortMoney(product.sizeCents));
  await expect(app.getText('Pay $89.00')).toBeVisible();

  await productsPage.openProduct(product);
  await productsPage.saveProduct({ Price: '99' });

  await expect(app.getText('The price changed from $89.00 to $99.00.')).toBeVisible();
  await app.openPaymentSheet();
  await expect(app.getText('Charge $99.00')).toBeVisible();
});
