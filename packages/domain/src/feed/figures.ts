import { calculateDayFigures } from './dayBoundary';
import type { FeedRecord } from './feedRecord';
import { partitionTrades } from './recordTrades';
import type { AccountState, MonthlyResult } from '../accounts/account';
import { calculateNetProfit, type ClosedTrade } from '../accounts/trade';
import { getServerMonth, type ServerDay } from '../time/serverTime';

/** Keeps the account document below Firestore's 1 MiB limit. Equity still covers every open trade. */
const MAX_STORED_OPEN_TRADES = 1000;

export interface FigureUpdate<Account extends AccountState> {
  account: Account;
  closedTrades: ClosedTrade[];
}

function addToMonthlyResult(result: MonthlyResult | null, trade: ClosedTrade): MonthlyResult {
  const period = getServerMonth(trade.closeDay);
  if (result !== null && result.period > period) return result;
  const previousProfitCents = result?.period === period ? result.netProfitCents : 0;
  return { period, netProfitCents: previousProfitCents + calculateNetProfit(trade) };
}

function addTradingDates(
  { tradingDates, tradingDays }: AccountState,
  openDays: ServerDay[],
): Pick<AccountState, 'tradingDates' | 'tradingDays'> {
  if (openDays.every((day) => tradingDates.includes(day))) return { tradingDates, tradingDays };
  const previousDates = tradingDates === '' ? [] : tradingDates.split(' ');
  const dates = [...new Set([...previousDates, ...openDays])].sort();
  return { tradingDates: dates.join(' '), tradingDays: dates.length };
}

/** Copies a deduplicated record's figures into the account without evaluating any objective. */
export function updateFigures<Account extends AccountState>(
  account: Account,
  record: FeedRecord,
): FigureUpdate<Account> {
  const trades = partitionTrades(record, account.openTrades);
  const openDays = [...trades.openTrades, ...trades.closedTrades].map((trade) => trade.openDay);
  return {
    account: {
      ...account,
      ...calculateDayFigures(account, record, trades),
      ...addTradingDates(account, openDays),
      balanceCents: record.balanceCents,
      equityCents: record.equityCents,
      highWatermarkCents: Math.max(account.highWatermarkCents, record.equityCents),
      openTrades: trades.openTrades.slice(0, MAX_STORED_OPEN_TRADES),
      monthlyResult: trades.closedTrades.reduce(addToMonthlyResult, account.monthlyResult),
      lastRecordAt: record.recordedAt,
    },
    closedTrades: trades.closedTrades,
  };
}
