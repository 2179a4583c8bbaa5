import { screen } from '@testing-library/react-native';

import { launchApp } from './support/launchApp';
import { getCurrentRoute, openScreen } from './support/navigation';
import { fillField, pressButton } from './support/userActions';
import { waitUntil } from '../../dev/waitUntil';
import { breachAccount, breachAndClosePositions } from '../support/breachFixtures';
import { createStackContext } from '../support/stackContext';

const MESSAGE = 'My terminal never showed that price.';
const REASON = 'The price feed had a spike.';

const stack = createStackContext();

afterAll(() => stack.close());

async function openReport(account) {
  const app = await launchApp({ signedInAs: account.trader });
  await pressButton('Breach report');
  return app;
}

async function createFailedAccount() {
  const account = await stack.createAccount();
  await breachAccount(stack, account);
  return account;
}

async function requestReview() {
  await pressButton('Ask for a review');
  await fillField('What looks wrong?', MESSAGE);
  await pressButton('Send request');
  await screen.findByText('Review requested');
}

test('the report shows 9,490 against 9,500 before and after a reinstatement at 9,530', async () => {
  const account = await stack.createAccount();
  await breachAndClosePositions(stack, account);
  await openReport(account);
  expect(await screen.findByText('$9,490.00')).toBeOnTheScreen();

  await requestReview();
  await stack.callAs(await stack.createOperator(), 'reinstateAccount', {
    accountId: account.id,
    breachId: '1',
    reason: REASON,
  });

  expect(await screen.findByText(REASON)).toBeOnTheScreen();
  expect(screen.getByText('$9,490.00')).toBeOnTheScreen();
  expect(screen.getByText('$9,500.00')).toBeOnTheScreen();
});

test('the chart of a reinstated breach ends at the breach', async () => {
  const account = await stack.createAccount();
  await breachAndClosePositions(stack, account);
  await stack.callAs(await stack.createOperator(), 'reinstateAccount', {
    accountId: account.id,
    breachId: '1',
    reason: REASON,
  });
  await waitUntil(
    'MT5 trading is enabled',
    async () => (await stack.mt5.getAccount(account.login)).isTradingEnabled,
  );
  await breachAccount(stack, account, 902_000);
  await launchApp({ signedInAs: account.trader });
  await screen.findByText('Failed');

  openScreen('BreachReport', { accountId: account.id, breachId: '1' });

  expect(await screen.findByLabelText(/^Equity chart, .* to \$9,490\.00 on/)).toBeOnTheScreen();
});

test('the report and its ticket link to each other', async () => {
  await openReport(await createFailedAccount());
  await requestReview();

  await pressButton('View ticket');
  expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
  await pressButton(/breach report/i);

  expect(await screen.findByText('How it was calculated')).toBeOnTheScreen();
});

test('a request cannot be sent offline, and its text is kept', async () => {
  const app = await openReport(await createFailedAccount());
  await pressButton('Ask for a review');
  await fillField('What looks wrong?', MESSAGE);

  await app.setAirplaneMode(true);
  await pressButton('Close');
  await pressButton('Ask for a review');

  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
});

test('New challenge opens checkout with the same product', async () => {
  const account = await createFailedAccount();
  await openReport(account);
  await screen.findByText('How it was calculated');

  await pressButton('New challenge');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Checkout',
    params: { productId: account.productId },
  });
});
