import { screen } from '@testing-library/react-native';

import { launchApp } from './support/launchApp';
import { fillField, pressButton, pressControl } from './support/userActions';
import { breachAccount } from '../support/breachFixtures';
import { createStackContext } from '../support/stackContext';

const stack = createStackContext();

afterAll(() => stack.close());

async function openPlanner() {
  const account = await stack.createAccount();
  await launchApp({ signedInAs: account.trader });
  await pressButton(/left before/);
  return account;
}

test('a risk in dollars, typed with decimal commas, gives the loss and win counts', async () => {
  await openPlanner();

  await pressControl('radio', 'Dollars');
  await fillField('Risk per trade', '62,50');
  await fillField('Reward ratio', '1,5');

  expect(await screen.findByLabelText(/^Before today's limit: 7\./)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Before max drawdown: 15\./)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^To the profit target: 9\./)).toBeOnTheScreen();
});

test('an ambiguous risk names the cause and shows no count', async () => {
  await openPlanner();

  await fillField('Risk per trade', '1.000');

  expect(await screen.findByText(/could mean thousands or decimals/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Before today's limit/)).toBeNull();
});

test('a saved loss alert is stored on the account and shown', async () => {
  const account = await openPlanner();

  await pressButton(/^Loss alert/);
  await fillField('Daily loss', '150,5');
  await pressButton('Save alert');

  expect(await screen.findByText('$150.50')).toBeOnTheScreen();
  expect((await stack.getAccount(account.id)).lossAlertCents).toBe(15_050);
});

test('a loss alert with muted warnings links to Profile', async () => {
  const { id: accountId, trader } = await openPlanner();
  await stack.callAs(trader, 'setLossAlert', { accountId, amountCents: 15_000 });
  await stack.firestore
    .doc(`users/${trader.id}`)
    .update({ mutedNotificationTypes: ['rule_warning'] });

  await pressButton('Turn on in Profile');

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});

test('the planner stops when the account fails', async () => {
  const account = await openPlanner();

  await breachAccount(stack, account);

  expect(await screen.findByText("This account isn't trading")).toBeOnTheScreen();
});
