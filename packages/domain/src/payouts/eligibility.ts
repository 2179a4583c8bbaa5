import { calculateEligiblePayout, MIN_PAYOUT_CENTS, type PayoutFigures } from './amounts';
import type { TradingAccount } from '../accounts/account';
import { isDataDelayed } from '../feed/freshness';
import { DAY_MS, type EpochMs } from '../time/durations';

export const PAYOUT_INTERVAL_DAYS = 14;

export const PAYOUT_BLOCKERS = [
  'payout_account_inactive',
  'payout_in_progress',
  'payout_too_early',
  'payout_profit_too_low',
  'payout_trades_open',
  'payout_data_delayed',
] as const;
export type PayoutBlocker = (typeof PAYOUT_BLOCKERS)[number];

export type PayoutAccount = PayoutFigures &
  Pick<TradingAccount, 'fundedAt' | 'lastPayoutPaidAt' | 'openPayoutId' | 'openTrades'>;

/** The interval runs from the later of the funding date and the last payment. */
export function getNextPayoutAt(account: PayoutAccount): EpochMs {
  const intervalStart = Math.max(account.fundedAt ?? 0, account.lastPayoutPaidAt ?? 0);
  return intervalStart + PAYOUT_INTERVAL_DAYS * DAY_MS;
}

/** Returns why `account` cannot request a payout of any amount, or null if it can. */
export function findPayoutBlocker(
  account: PayoutAccount,
  dataUpdatedAt: EpochMs | null,
  now: EpochMs,
): PayoutBlocker | null {
  if (account.phase !== 'funded' || account.status !== 'active') return 'payout_account_inactive';
  if (account.openPayoutId !== null) return 'payout_in_progress';
  if (now < getNextPayoutAt(account)) return 'payout_too_early';
  if (calculateEligiblePayout(account) < MIN_PAYOUT_CENTS) return 'payout_profit_too_low';
  if (account.openTrades.length > 0) return 'payout_trades_open';
  if (isDataDelayed(dataUpdatedAt, now)) return 'payout_data_delayed';
  return null;
}
