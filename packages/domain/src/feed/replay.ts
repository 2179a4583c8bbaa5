import { applyFeedRecord, type FeedResult } from './applyFeedRecord';
import { dropRepeatedEntries } from './deduplication';
import type { AccountEvent } from './evaluation';
import { parseFeedRecord } from './feedRecord';
import type { AccountState } from '../accounts/account';
import type { ClosedTrade } from '../accounts/trade';
import { addClosedTrades, createPerformance, type Performance } from '../statistics/performance';

export interface ReplayStep {
  /** Null if the record failed the schema. */
  serverTime: string | null;
  result: FeedResult<AccountState>;
}

export interface ReplayResult {
  account: AccountState;
  performance: Performance;
  events: AccountEvent[];
  steps: ReplayStep[];
}

/** Runs raw records through the schema and the rule engine in memory, until the phase ends. */
export function replayRecords(initialAccount: AccountState, rawRecords: unknown[]): ReplayResult {
  const stored = { closedTickets: new Set<string>(), balanceOperationIds: new Set<string>() };
  const closedTrades: ClosedTrade[] = [];
  const events: AccountEvent[] = [];
  const steps: ReplayStep[] = [];
  let account = initialAccount;

  for (const rawRecord of rawRecords) {
    if (account.status === 'passed' || account.status === 'failed') break;
    const { record, rejectionReason } = parseFeedRecord(rawRecord);
    if (record === null) {
      steps.push({ serverTime: null, result: { outcome: 'rejected', reason: rejectionReason } });
      continue;
    }
    const result = applyFeedRecord(account, dropRepeatedEntries(record, stored));
    steps.push({ serverTime: record.serverTime, result });
    if (result.outcome !== 'applied') continue;

    account = result.account;
    events.push(...result.events);
    for (const { id } of record.balanceOperations) stored.balanceOperationIds.add(id);
    for (const trade of result.closedTrades) {
      stored.closedTickets.add(trade.ticket);
      closedTrades.push(trade);
    }
  }
  return {
    account,
    performance: addClosedTrades(createPerformance(), closedTrades),
    events,
    steps,
  };
}
