import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { FundedAccounts } from './FundedAccounts';
import { createOpenTrade, createTradingAccount } from '../../account/testing/accountFixtures';
import { renderPayoutComponent, storeFundedAccount } from '../testing/renderPayoutComponent';

function expectDisabledRequest(reason: string) {
  expect(screen.getByRole('button', { name: 'Request' })).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
}

test.each([
  [
    'Next payout available on 15 Mar 2099, 09:30.',
    { lastPayoutPaidAt: new Date(2099, 2, 1, 9, 30).getTime() },
  ],
  ['Your eligible amount is below the $50 minimum.', { balanceCents: 1_006_000 }],
  ['Close your open trades to request a payout.', { openTrades: [createOpenTrade()] }],
  ['Your MT5 data is delayed. You can request once it updates.', { lastSyncAt: 0 }],
  ['Payouts are paused while this account is on hold.', { status: 'suspended' }],
])('Request is disabled with the reason "%s"', (reason, overrides) => {
  renderPayoutComponent(<FundedAccounts accounts={[storeFundedAccount(overrides)]} />);

  expectDisabledRequest(reason);
});

test('Request is disabled while the device is offline', () => {
  renderPayoutComponent(<FundedAccounts accounts={[storeFundedAccount()]} />);

  act(() => onlineManager.setOnline(false));

  expectDisabledRequest("You're offline. Reconnect to request a payout.");
});

test.each([
  ['no account', 'Buy challenge', []],
  [
    'a failed funded account',
    'Buy challenge',
    [createTradingAccount({ phase: 'funded', status: 'failed' })],
  ],
  ['a running challenge', 'View your journey', [createTradingAccount()]],
])('a trader with %s is offered "%s"', (_description, name, accounts) => {
  renderPayoutComponent(<FundedAccounts accounts={accounts} />);

  expect(screen.getByRole('button', { name })).toBeEnabled();
});
