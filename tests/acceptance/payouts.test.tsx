import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchApp } from './support/launchApp';
import { fillField, openTab, pressButton, pressControl } from './support/userActions';
import { savePayoutMethod } from '../../dev/fixtures/payoutMethods';
import type { TestUser } from '../../dev/fixtures/users';
import {
  BANK_DESTINATION,
  WALLET_DESTINATION,
} from '../../packages/domain/src/testing/destinationFixtures';
import { createPayableAccount, getPayout, requestPayout } from '../support/payoutFixtures';
import { createStackContext } from '../support/stackContext';

const stack = createStackContext();
afterAll(() => stack.close());

async function openPayouts(trader: TestUser) {
  await launchApp({ signedInAs: trader });
  await openTab('Payouts');
}

async function openSavedMethods() {
  const trader = await stack.createTrader();
  const method = await savePayoutMethod(stack.services, trader.id, BANK_DESTINATION);
  await openPayouts(trader);
  await pressButton(/^Payout methods/);
  return stack.firestore.doc(`payoutMethods/${method.id}`);
}

async function addTronWallet(walletAddress: string) {
  await pressButton('Add payout method');
  await pressControl('radio', 'Crypto');
  await fillField('Nickname', WALLET_DESTINATION.label);
  await pressControl('radio', 'USDT-TRC20');
  await fillField('Wallet address', walletAddress);
  await pressButton('Save');
}

test('check 6: a balance of 11,000 makes 800 eligible, and 900 exceeds it', async () => {
  await openPayouts((await createPayableAccount(stack)).trader);

  await pressButton('Request');
  await fillField('Amount', '900');

  expect(await screen.findByText('Exceeds eligible amount')).toBeOnTheScreen();
  expect(screen.getByText('$800.00')).toBeOnTheScreen();
});

test('check 7: an open payout disables Request and shows the reason', async () => {
  const account = await createPayableAccount(stack);
  await requestPayout(stack, account);
  await openPayouts(account.trader);

  const requestButton = await screen.findByRole('button', { name: 'Request' });
  fireEvent.press(requestButton);

  expect(requestButton).toBeDisabled();
  expect(screen.getByText('This account already has a payout in progress.')).toBeOnTheScreen();
});

test('check 8: the TRC20 address "abc" shows a validation error', async () => {
  await openSavedMethods();

  await addTronWallet('abc');

  expect(await screen.findByText(/^This isn't a valid TRC20 address/)).toBeOnTheScreen();
});

test('a request to a new wallet appears in the history as Requested', async () => {
  const account = await createPayableAccount(stack);
  await openPayouts(account.trader);
  await pressButton('Request');
  await fillField('Amount', '400,50');
  await addTronWallet(` ${WALLET_DESTINATION.walletAddress}\n`);

  await pressButton('Review request');
  await pressButton('Confirm');

  expect(await screen.findByRole('button', { name: 'Requested' })).toHaveTextContent(/\$400\.50/);
  const { openPayoutId } = await stack.getAccount(account.id);
  expect((await getPayout(stack, openPayoutId)).destination).toEqual(WALLET_DESTINATION);
});

test('the payout detail follows the operator’s decisions to Paid', async () => {
  const [account, operator] = await Promise.all([
    createPayableAccount(stack),
    stack.createOperator(),
  ]);
  const payoutId = await requestPayout(stack, account);
  await stack.drainOutbox();
  await openPayouts(account.trader);
  await pressButton(/Requested/);
  await screen.findByText("We're reviewing your request.");

  await stack.callAs(operator, 'approvePayout', { payoutId });
  await stack.callAs(operator, 'markPayoutPaid', { payoutId, transferReference: 'SEPA-1001' });

  expect(await screen.findByText('SEPA-1001')).toBeOnTheScreen();
  expect(screen.getByText('Paid')).toBeOnTheScreen();
});

test('an edit replaces the method in the list', async () => {
  await openSavedMethods();

  await pressButton('Edit Main bank');
  await fillField('Nickname', 'Savings');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Edit Savings' })).toBeOnTheScreen();
  expect(screen.queryByText('Main bank')).toBeNull();
});

test('a confirmed deletion removes the method', async () => {
  const methodReference = await openSavedMethods();

  await pressButton('Delete Main bank');
  await pressButton('Delete');

  expect(await screen.findByText('No payout methods yet')).toBeOnTheScreen();
  await waitFor(async () => expect((await methodReference.get()).exists).toBe(false));
});
