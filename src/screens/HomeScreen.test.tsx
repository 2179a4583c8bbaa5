import { HOUR_MS, MINUTE_MS } from '@phasecrest/domain';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderHome } from './testing/renderHome';
import {
  createOpenTrade,
  createTradingAccount,
} from '../components/account/testing/accountFixtures';
import * as moneyFormats from '../formatting/money';
import { RequestError } from '../services/requests/RequestError';
import { selectAccount } from '../stores/accountsStore';
import { useClockStore } from '../stores/clockStore';
import { useToastStore } from '../stores/toastStore';

const ACCOUNT_PARAMS = { accountId: 'account-1' };
const FAILED_FIELDS = { status: 'failed', equityCents: 949_000, openTrades: [createOpenTrade()] };

function renderAccount(overrides = {}, heartbeats = []) {
  const home = renderHome();
  home.emitAccounts([createTradingAccount(overrides)], heartbeats);
  return home;
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const createHeartbeat = () => ({
  firstBucket: 0,
  lastBucket: 1023,
  syncedAt: Date.now(),
  polledAt: Date.now(),
  earliestRecordAt: Date.now(),
});

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T16:48:00') }));
afterEach(() => jest.useRealTimers());

describe('loading', () => {
  it('shows a skeleton, not the empty state, until the accounts arrive', () => {
    renderHome();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No accounts yet')).toBeNull();
  });

  it('shows a skeleton, not the empty state, until a purchased first account arrives', () => {
    renderHome().emitAccounts([]);
    act(() => selectAccount('account-1'));
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No accounts yet')).toBeNull();
  });

  it('loads again on a retry after an error', () => {
    renderHome().emitError(new RequestError('network', 'The listener failed'));
    pressButton('Try again');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});

describe('figures', () => {
  it("shows equity, balance, open P&L and today's P&L", () => {
    renderAccount({
      equityCents: 1_020_000,
      balanceCents: 1_025_000,
      dayStartEquityCents: 1_010_000,
    });
    expect(screen.getByHintText('Opens the account details')).toHaveTextContent(
      "Equity$10,200.00Balance$10,250.00Open P&L-$50.00Today's P&L+$100.00",
      { exact: false },
    );
  });

  it.each([
    ["$300.00 left before today's limit", { equityCents: 980_000 }],
    ['$200.00 left before max drawdown', { equityCents: 920_000, dayStartEquityCents: 930_000 }],
  ])('names the nearer limit: %s', (expected, overrides) => {
    renderAccount(overrides);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('counts down to the daily reset', () => {
    renderAccount({ nextResetAt: Date.now() + 6 * HOUR_MS + 12 * MINUTE_MS });
    advanceTime(MINUTE_MS);
    expect(screen.getByText('Resets in 6h 11m, at 23:00 your time')).toBeOnTheScreen();
  });

  it('shows the eligible payout instead of a target on a funded account', () => {
    renderAccount({ phase: 'funded', balanceCents: 1_100_000, equityCents: 1_100_000 });
    expect(screen.getByText('$800.00')).toBeOnTheScreen();
    expect(screen.queryByText('Profit target')).toBeNull();
  });

  it('keeps open trades beyond the newest five in a sheet', () => {
    const openTrades = [1, 2, 3, 4, 5, 6].map((index) =>
      createOpenTrade({ ticket: `${index}`, symbol: `SYMBOL${index}`, openTime: index }),
    );
    renderAccount({ openTrades });
    expect(screen.queryByText('SYMBOL1')).toBeNull();
    pressButton('Show all 6');
    expect(screen.getByText('SYMBOL1')).toBeOnTheScreen();
  });
});

describe('data age', () => {
  it('counts the seconds without rendering any amount again', () => {
    const formatMoney = jest.spyOn(moneyFormats, 'formatMoney');
    renderAccount();
    expect(formatMoney).toHaveBeenCalled();
    formatMoney.mockClear();

    advanceTime(4000);
    expect(screen.getByText('updated 4s ago')).toBeOnTheScreen();
    expect(formatMoney).not.toHaveBeenCalled();
  });

  it.each([
    ['updated 0s ago', null],
    ['updated 1h ago', 'missing'],
  ])('shows "%s" after a heartbeat when feedIssue is %s', (expected, feedIssue) => {
    renderAccount({ lastSyncAt: Date.now() - HOUR_MS, feedIssue }, [createHeartbeat()]);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('warns once the feed has been silent for 60 s', () => {
    renderAccount();
    advanceTime(MINUTE_MS);
    expect(screen.queryByText('Data is delayed')).toBeNull();
    advanceTime(1000);
    expect(screen.getByText('Data is delayed')).toBeOnTheScreen();
  });

  it('removes the warning when the feed resumes', () => {
    const home = renderAccount();
    advanceTime(2 * MINUTE_MS);
    home.emitAccounts([createTradingAccount()]);
    expect(screen.queryByText('Data is delayed')).toBeNull();
  });

  it('keeps the warning when a lagging feed delivers another old record', () => {
    const home = renderAccount();
    advanceTime(2 * MINUTE_MS);
    home.emitAccounts([createTradingAccount({ lastSyncAt: Date.now() - 90_000 })]);
    expect(screen.getByText('Data is delayed')).toBeOnTheScreen();
  });

  it('does not warn because the device clock is five minutes fast', () => {
    renderAccount({ lastSyncAt: Date.now() - 5 * MINUTE_MS });
    act(() => useClockStore.setState({ offsetMs: -5 * MINUTE_MS }));
    advanceTime(4000);
    expect(screen.getByText('updated 4s ago')).toBeOnTheScreen();
    expect(screen.queryByText('Data is delayed')).toBeNull();
  });

  it('gives a new login a minute for its first record', () => {
    renderAccount({ lastSyncAt: null });
    advanceTime(10_000);
    expect(screen.getByText('connecting to MT5')).toBeOnTheScreen();
    expect(screen.queryByText('Data is delayed')).toBeNull();
  });

  it('shows the offline banner instead of the warning while offline', () => {
    renderAccount();
    act(() => onlineManager.setOnline(false));
    advanceTime(2 * MINUTE_MS);
    expect(screen.getByText('Offline – last updated 8 Jan, 16:48')).toBeOnTheScreen();
    expect(screen.queryByText('Data is delayed')).toBeNull();
  });
});

describe('statuses', () => {
  it.each([
    ['pending', /Setting up your account/, { login: null }],
    ['passed', /login for your Phase 2 account/, {}],
    ['failed', /Max drawdown reached/, { equityCents: 899_000, dayStartEquityCents: 920_000 }],
    [
      'suspended',
      /Reason: Identity check/,
      { suspension: { cause: 'operator', reason: 'Identity check' } },
    ],
    ['suspended', /was refunded/, { suspension: { cause: 'refund', reason: null } }],
  ])('explains a %s account with %s', (status, expected, overrides) => {
    renderAccount({ status, ...overrides });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("does not list a failed account's liquidated positions as open", () => {
    renderAccount(FAILED_FIELDS);
    expect(screen.queryByText('XAUUSD')).toBeNull();
  });

  it("explains the reset figures until the next phase's first trade", () => {
    renderAccount({ phase: 'phase2' });
    expect(screen.getByText('You passed Phase 1')).toBeOnTheScreen();
    expect(screen.getByText(/starts at \$10,000 and has a new MT5 login/)).toBeOnTheScreen();
  });

  it('announces no pass on an instant account', () => {
    const rules = { ...createTradingAccount().rules, type: 'instant' };
    renderAccount({ phase: 'funded', rules });
    expect(screen.getByText('Your Funded account is ready')).toBeOnTheScreen();
  });

  it('removes the credentials prompt after the first trade', () => {
    renderAccount({ tradingDays: 1 });
    expect(screen.queryByText('View credentials')).toBeNull();
  });
});

describe('navigation', () => {
  it('switches to the chosen account', () => {
    renderHome().emitAccounts([
      createTradingAccount(),
      createTradingAccount({ id: 'account-2', login: '5109999' }),
    ]);
    pressButton(/^Switch account/);
    fireEvent.press(screen.getByRole('radio', { name: /5109999/ }));
    expect(screen.getByRole('button', { name: /^Switch account/ })).toHaveTextContent(/5109999/);
  });

  it.each([
    ['Buy challenge', 'Checkout', undefined, {}],
    ['Account details', 'AccountDetail', ACCOUNT_PARAMS, {}],
    ['View credentials', 'Credentials', ACCOUNT_PARAMS, {}],
    [/left before/, 'RiskPlanner', ACCOUNT_PARAMS, {}],
    ['Breach report', 'BreachReport', ACCOUNT_PARAMS, FAILED_FIELDS],
    ['New challenge', 'Checkout', { productId: 'two_step_10000' }, FAILED_FIELDS],
  ])('%s opens %s', (buttonName, routeName, params, overrides) => {
    const { navigate } = renderAccount(overrides);
    pressButton(buttonName);
    expect(navigate).toHaveBeenCalledWith(routeName, params);
  });

  it('blocks a purchase with a message while offline', () => {
    const { navigate } = renderAccount();
    act(() => onlineManager.setOnline(false));
    pressButton('Buy challenge');
    expect(navigate).not.toHaveBeenCalled();
    expect(useToastStore.getState().toast.message).toBe('Reconnect to buy a challenge.');
  });
});
