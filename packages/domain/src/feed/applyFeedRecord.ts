import { evaluateObjectives, type AccountEvent } from './evaluation';
import type { FeedRecord } from './feedRecord';
import { updateFigures } from './figures';
import type { AccountState } from '../accounts/account';
import type { ClosedTrade } from '../accounts/trade';

export interface AppliedRecord<Account extends AccountState> {
  outcome: 'applied';
  account: Account;
  closedTrades: ClosedTrade[];
  events: AccountEvent[];
}

export interface UnusedRecord {
  outcome: 'ignored' | 'rejected';
  reason: string;
}

export type FeedResult<Account extends AccountState> = AppliedRecord<Account> | UnusedRecord;

function findIgnoreReason(account: AccountState, record: FeedRecord): string | null {
  if (record.login !== account.login)
    return `login ${record.login} is not the account's current login`;
  if (account.lastRecordAt !== null && record.recordedAt <= account.lastRecordAt) {
    return `serverTime ${record.serverTime} is not later than the last applied record`;
  }
  return null;
}

/** MT5 reports zeros for an account that it has not loaded; no trade or operation explains them. */
function isUnexplainedZero(record: FeedRecord): boolean {
  return (
    record.balanceCents === 0 &&
    record.equityCents === 0 &&
    record.balanceOperations.length === 0 &&
    record.trades.every((trade) => trade.closeTime === null)
  );
}

/**
 * Copies a record's figures and trades into an account of any status, and evaluates no objective.
 * `record` must have passed through `dropRepeatedEntries`.
 */
export function importFeedRecord<Account extends AccountState>(
  account: Account,
  record: FeedRecord,
): FeedResult<Account> {
  const ignoreReason = findIgnoreReason(account, record);
  if (ignoreReason !== null) return { outcome: 'ignored', reason: ignoreReason };
  if (isUnexplainedZero(record)) {
    return {
      outcome: 'rejected',
      reason: 'balance and equity are 0 without a new closed trade or balance operation',
    };
  }
  return { outcome: 'applied', events: [], ...updateFigures(account, record) };
}

/**
 * The rule engine: imports `record` and returns the account's next state and its events.
 * A suspended account's figures follow the feed while its objectives pause.
 */
export function applyFeedRecord<Account extends AccountState>(
  account: Account,
  record: FeedRecord,
): FeedResult<Account> {
  if (account.status !== 'active' && account.status !== 'suspended')
    return { outcome: 'ignored', reason: `account status is ${account.status}` };
  const result = importFeedRecord(account, record);
  if (result.outcome !== 'applied') return result;
  return { ...result, ...evaluateObjectives(result.account, record) };
}
