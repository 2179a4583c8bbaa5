import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from './support/launchApp';
import { launchAppWithPush } from './support/push';
import { createStackContext } from '../support/stackContext';

const stack = createStackContext();

afterAll(() => stack.close());

test('check 1: a new user sees "No accounts yet" and Buy challenge on Home', async () => {
  await launchApp({ signedInAs: await stack.createTrader() });

  expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy challenge' })).toBeEnabled();
});

test('check 3: equity of 9,490 fails a 10,000 account, and its dashboard is read-only', async () => {
  const account = await stack.createAccount({ sizeCents: 1_000_000, dailyLossBps: 500 });
  await launchApp({ signedInAs: account.trader });
  await screen.findByText("$500.00 left before today's limit");

  await stack.mt5.setEquity(account.login, 949_000);
  await stack.runSync();

  expect(await screen.findByText('Failed')).toBeOnTheScreen();
  expect(
    screen.getByText(
      'Equity fell to $9,490.00, and the limit was $9,500.00. This account is now read-only.',
    ),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /credentials|left before/i })).toBeNull();
});

test("check 3: the breach sends an account_failed push to the trader's device", async () => {
  const account = await stack.createAccount({ sizeCents: 1_000_000, dailyLossBps: 500 });
  const app = await launchAppWithPush(stack, account.trader);

  await stack.mt5.setEquity(account.login, 949_000);
  await stack.runSync();

  await waitFor(async () =>
    expect(await stack.inbox.listPushes(app.services.pushService.token)).toMatchObject([
      { type: 'account_failed', targetId: account.id, title: 'Your account has failed' },
    ]),
  );
});

test('Home follows the feed without a refresh', async () => {
  const account = await stack.createAccount();
  await launchApp({ signedInAs: account.trader });
  await screen.findByText(/^No open trades/);

  await stack.mt5.openTrade(account.login, { symbol: 'XAUUSD', profitCents: 12_345 });
  await stack.runSync();

  expect(await screen.findByText('$10,123.45')).toBeOnTheScreen();
  expect(screen.getByText('XAUUSD')).toBeOnTheScreen();
});
