import { expect, test } from 'vitest';

import { findPayoutBlocker } from './eligibility';
import { createActiveAccount } from '../testing/feedFixtures';
import { DAY_MS, MINUTE_MS } from '../time/durations';

const NOW = Date.parse('2027-03-20T10:00:00Z');
const TWO_WEEKS_AGO = NOW - 14 * DAY_MS;

/** Meets the interval and the minimum exactly. */
const ACCOUNT = {
  ...createActiveAccount({ phase: 'funded', balanceCents: 1_006_250 }),
  fundedAt: TWO_WEEKS_AGO,
  lastPayoutPaidAt: null,
  openPayoutId: null,
};

test('an account exactly at every limit can request a payout', () => {
  expect(findPayoutBlocker(ACCOUNT, NOW - MINUTE_MS, NOW)).toBeNull();
});

test.each([
  [{ phase: 'phase2' }, 'payout_account_inactive'],
  [{ status: 'failed' }, 'payout_account_inactive'],
  [{ status: 'suspended' }, 'payout_account_inactive'],
  [{ openPayoutId: 'payout-1' }, 'payout_in_progress'],
  [{ fundedAt: TWO_WEEKS_AGO + 1 }, 'payout_too_early'],
  [{ lastPayoutPaidAt: TWO_WEEKS_AGO + 1 }, 'payout_too_early'],
  [{ balanceCents: 1_006_249 }, 'payout_profit_too_low'],
  [{ openTrades: [{ ticket: '1' }] }, 'payout_trades_open'],
])('%o blocks a request with %s', (overrides, expectedBlocker) => {
  expect(findPayoutBlocker({ ...ACCOUNT, ...overrides }, NOW, NOW)).toBe(expectedBlocker);
});

test.each([NOW - MINUTE_MS - 1, null])('data updated at %s is delayed', (dataUpdatedAt) => {
  expect(findPayoutBlocker(ACCOUNT, dataUpdatedAt, NOW)).toBe('payout_data_delayed');
});

test('an open payout is reported before the low balance that its debit caused', () => {
  const account = { ...ACCOUNT, openPayoutId: 'payout-1', balanceCents: 1_000_000 };

  expect(findPayoutBlocker(account, NOW, NOW)).toBe('payout_in_progress');
});
