import { randomInt } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { acceptTerms, chargeTestCard, openCheckoutSummary } from './support/checkoutActions';
import { launchApp } from './support/launchApp';
import { pressButton } from './support/userActions';
import { getProvisionedAccount } from '../../dev/fixtures/accounts';
import { getCollection } from '../../functions/src/database/collections';
import { formatShortMoney } from '../../src/formatting/money';
import { createTimeoutError } from '../../src/services/requests/sendRequest';
import { createStackContext } from '../support/stackContext';

const stack = createStackContext();
const productIds: string[] = [];

afterAll(async () => {
  await Promise.all(productIds.map((id) => stack.firestore.doc(`products/${id}`).delete()));
  await stack.close();
});

async function startCheckout(sizeName?: string) {
  const trader = await stack.createTrader();
  const app = await launchApp({ signedInAs: trader });
  await openCheckoutSummary(sizeName);
  await acceptTerms();
  return { app, userId: trader.id };
}

async function listOrders(userId: string) {
  const orders = await getCollection(stack.firestore, 'orders').where('userId', '==', userId).get();
  return orders.docs.map((snapshot) => snapshot.data());
}

/** Returns the id of the order that the sheet charges. */
async function openPaymentSheet(userId: string) {
  await pressButton('Pay $89.00');
  await screen.findByText('Test payment');
  const [order] = await listOrders(userId);
  return order.id;
}

async function expectOnePaidOrder(userId: string, amountCents = 8900) {
  const orders = await listOrders(userId);
  expect(orders).toMatchObject([{ status: 'paid', amountCents }]);
  expect(await stack.payments.getPayment(orders[0].id)).toMatchObject({
    chargeCount: 1,
    amountCents,
  });
}

test('check 2: buying a 2-step 10,000 challenge gives a Pending, then Active account with credentials', async () => {
  const { userId } = await startCheckout();
  const orderId = await openPaymentSheet(userId);
  // MT5 is unavailable at first, so that the Pending state lasts long enough to be observed.
  await stack.mt5.injectFault({ operation: 'createAccount', kind: 'http_500', match: orderId });

  await chargeTestCard();
  expect(await screen.findByText('Account being prepared')).toBeOnTheScreen();
  await expectOnePaidOrder(userId);
  await pressButton('Go to Home');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await stack.drainOutbox();
  await stack.mt5.clearFaults(orderId);
  await stack.firestore.doc(`outbox/provision_${orderId}_phase1`).update({ nextAttemptAt: 0 });
  await stack.drainOutbox();
  expect(await screen.findByText('Active')).toBeOnTheScreen();

  const { login } = await getProvisionedAccount(stack.services, orderId);
  const { password } = await stack.mt5.getAccount(login);
  await pressButton('Credentials');
  await pressButton('Show password');
  expect(await screen.findByText(password)).toBeOnTheScreen();
  expect(screen.getByText(login)).toBeOnTheScreen();
});

test('Home selects the new account instead of an existing one', async () => {
  const { trader } = await stack.createAccount();
  await launchApp({ signedInAs: trader });
  await screen.findByText('Active');
  await openCheckoutSummary('$25,000');
  await acceptTerms();
  await pressButton('Pay $199.00');
  await chargeTestCard();
  await pressButton('Go to Home');

  const switcher = await screen.findByRole('button', { name: /^Switch account/ });
  await waitFor(() => expect(switcher).toHaveTextContent(/2-step \$25,000/));
});

test('a decline keeps the selections, and another card pays the same order', async () => {
  const { userId } = await startCheckout('$25,000');
  await pressButton('Pay $199.00');
  await chargeTestCard(/^Declined card/);
  expect(await screen.findByText('Your card was declined.')).toBeOnTheScreen();

  await pressButton('Pay $199.00');
  await chargeTestCard();

  await screen.findByText('Account being prepared');
  await expectOnePaidOrder(userId, 19_900);
});

test('closing the sheet shows no error, even after an earlier decline', async () => {
  await startCheckout();
  await pressButton('Pay $89.00');
  await chargeTestCard(/^Declined card/);
  await pressButton('Pay $89.00');
  await pressButton('Close');

  await screen.findByRole('button', { name: 'Pay $89.00', disabled: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a double tap on Pay opens one sheet and charges once', async () => {
  const { app, userId } = await startCheckout();
  const presentSheet = jest.spyOn(app.services.paymentService, 'presentSheet');
  const payButton = await screen.findByRole('button', { name: 'Pay $89.00', disabled: false });

  // One `act` scope delivers both taps before the button renders as disabled.
  act(() => {
    fireEvent.press(payButton);
    fireEvent.press(payButton);
  });
  await chargeTestCard();

  await screen.findByText('Account being prepared');
  expect(presentSheet).toHaveBeenCalledTimes(1);
  await expectOnePaidOrder(userId);
});

test('a price change is shown and must be accepted before the charge', async () => {
  // The catalog is shared, so a unique size identifies this test's product.
  const product = await stack.createProduct({ sizeCents: randomInt(300_000, 999_999) * 100 });
  productIds.push(product.id);
  const { userId } = await startCheckout(formatShortMoney(product.sizeCents));

  await stack.createProduct({ ...product, priceCents: 9900 });
  expect(await screen.findByText('The price changed from $89.00 to $99.00.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay $99.00' })).toBeDisabled();

  await acceptTerms();
  await pressButton('Pay $99.00');
  await chargeTestCard();
  await screen.findByText('Account being prepared');
  await expectOnePaidOrder(userId, 9900);
});

test('a retry after a timeout reuses the order', async () => {
  const { app, userId } = await startCheckout();
  const { paymentService } = app.services;
  jest.spyOn(paymentService, 'createIntent').mockImplementationOnce(async (productId) => {
    await paymentService.createIntent(productId);
    throw createTimeoutError();
  });
  await pressButton('Pay $89.00');
  await screen.findByText(/taking too long/);

  await pressButton('Pay $89.00');
  await chargeTestCard();

  await screen.findByText('Account being prepared');
  await expectOnePaidOrder(userId);
});

test('a payment that succeeded before a restart is not charged again', async () => {
  const { app, userId } = await startCheckout();
  await stack.payments.payOrder(await openPaymentSheet(userId));
  await app.restart();

  await openCheckoutSummary();
  await acceptTerms();
  await pressButton('Pay $89.00');

  expect(await screen.findByText('Your last payment went through')).toBeOnTheScreen();
  await expectOnePaidOrder(userId);
});

test('a late webhook completes the purchase', async () => {
  const { userId } = await startCheckout();
  const orderId = await openPaymentSheet(userId);
  await stack.payments.setWebhooksMuted(orderId, true);
  await chargeTestCard();
  await screen.findByText('Confirming your payment');

  await stack.payments.sendWebhook(orderId, 'payment_succeeded');

  expect(await screen.findByText('Account being prepared')).toBeOnTheScreen();
});

test('the same challenge can be bought again after its receipt', async () => {
  const { userId } = await startCheckout();
  await pressButton('Pay $89.00');
  await chargeTestCard();
  await screen.findByText('Account being prepared');
  await pressButton('Go to Home');

  await openCheckoutSummary();
  await acceptTerms();
  await pressButton('Pay $89.00');

  await screen.findByText('Test payment');
  expect(await listOrders(userId)).toHaveLength(2);
});
