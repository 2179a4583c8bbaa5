import type { AccountState } from '../accounts/account';
import { calculateMaxDrawdown } from '../accounts/objectives';
import { importFeedRecord, type FeedResult } from '../feed/applyFeedRecord';
import type { FeedRecord } from '../feed/feedRecord';

export const REINSTATEMENT_BLOCKERS = [
  'reinstatement_trades_open',
  'reinstatement_equity_too_low',
] as const;
export type ReinstatementBlocker = (typeof REINSTATEMENT_BLOCKERS)[number];

/** `account` must hold the figures of a fresh record, not those of the breach. */
export function findReinstatementBlocker(account: AccountState): ReinstatementBlocker | null {
  if (account.openTrades.length > 0) return 'reinstatement_trades_open';
  return calculateMaxDrawdown(account).level === 'breached' ? 'reinstatement_equity_too_low' : null;
}

function restartDailyLimit<Account extends AccountState>(account: Account): Account {
  const lossAlertDay = account.lastWarningDays.loss_alert;
  return {
    ...account,
    dayStartEquityCents: account.equityCents,
    isDayStartEstimated: false,
    isDayStartFromReinstatement: true,
    dayStartAdjustmentCents: 0,
    // The limits can warn again before a second breach. The personal alert stays at one per server day.
    lastWarningDays: lossAlertDay === undefined ? {} : { loss_alert: lossAlertDay },
  };
}

/** Imports a failed account's fresh `record` and makes the account active at that equity. */
export function applyReinstatement<Account extends AccountState>(
  account: Account,
  record: FeedRecord,
): FeedResult<Account> {
  const result = importFeedRecord(account, record);
  if (result.outcome !== 'applied') return result;
  return { ...result, account: { ...restartDailyLimit(result.account), status: 'active' } };
}
