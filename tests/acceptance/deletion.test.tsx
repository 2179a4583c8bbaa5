import { screen } from '@testing-library/react-native';

import { launchApp } from './support/launchApp';
import { openProfile } from './support/openProfile';
import { fillField, pressButton, submitSignInForm } from './support/userActions';
import errors from '../../src/i18n/locales/en/errors.json';
import { createPayableAccount, requestPayout } from '../support/payoutFixtures';
import { createStackContext } from '../support/stackContext';

const SESSION_EXPIRED = /^Your session has expired/;

const stack = createStackContext();

afterAll(() => stack.close());

async function confirmDeletion(confirmation: string) {
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', confirmation);
  await pressButton('Delete my account');
}

test('check 12: deleting the account signs out, and sign-in is refused afterwards', async () => {
  const { trader } = await openProfile(stack, (await stack.createAccount()).trader);

  await confirmDeletion('DELETE');
  await submitSignInForm(trader);

  expect(await screen.findByText(/^This account has been closed/)).toBeOnTheScreen();
});

test('an unverified user can delete their account', async () => {
  await launchApp({ signedInAs: await stack.createTrader({ isEmailVerified: false }) });

  await confirmDeletion('delete ');

  expect(await screen.findByText('Your account is closed')).toBeOnTheScreen();
});

describe('when the response is lost', () => {
  async function deleteWithLostResponse() {
    const { app } = await openProfile(stack);
    app.services.networkMonitor.dropNextResponse('requestDeletion');
    await confirmDeletion('DELETE');
    await screen.findByText(errors.network);
    return app;
  }

  test('a retry confirms the deletion', async () => {
    await deleteWithLostResponse();

    await pressButton('Delete my account');

    expect(await screen.findByText('Your account is closed')).toBeOnTheScreen();
    expect(screen.queryByText(SESSION_EXPIRED)).toBeNull();
  });

  test('a reconnection confirms the deletion', async () => {
    const app = await deleteWithLostResponse();

    app.setAirplaneMode(true);
    app.setAirplaneMode(false);

    expect(await screen.findByText('Your account is closed')).toBeOnTheScreen();
  });
});

test('a session that was revoked before the request is not reported as deleted', async () => {
  const { trader } = await openProfile(stack);
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', 'DELETE');
  await stack.auth.updateUser(trader.id, { disabled: true });

  await pressButton('Delete my account');

  expect(await screen.findByText(SESSION_EXPIRED)).toBeOnTheScreen();
  expect(screen.queryByText('Your account is closed')).toBeNull();
});

test('deletion needs the confirmation word', async () => {
  await openProfile(stack);

  await confirmDeletion('yes');

  expect(await screen.findByText('Enter the word DELETE')).toBeOnTheScreen();
});

test('deletion is unavailable while a payout is open', async () => {
  const account = await createPayableAccount(stack);
  await requestPayout(stack, account);
  await openProfile(stack, account.trader);

  await pressButton('Delete account');

  expect(await screen.findByText('A payout is still open')).toBeOnTheScreen();
});
