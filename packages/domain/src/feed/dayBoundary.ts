import type { FeedRecord } from './feedRecord';
import type { RecordTrades } from './recordTrades';
import type { AccountState, DayStart, PhaseFigures } from '../accounts/account';
import type { BalanceOperation } from '../accounts/history';
import { calculateNetProfit, type ClosedTrade } from '../accounts/trade';
import { sumCents } from '../money/cents';
import { DAY_MS, MINUTE_MS, type EpochMs } from '../time/durations';
import { getServerDayStart } from '../time/serverTime';

const MAX_GAP_BEFORE_MIDNIGHT_MS = MINUTE_MS;

type DayFigures = DayStart & Pick<PhaseFigures, 'serverDay' | 'nextResetAt' | 'utcOffsetMinutes'>;

/** Uses the previous record's own offset, which differs from the current one across a daylight saving change. */
function isPreviousRecordAtMidnight(account: AccountState, record: FeedRecord): boolean {
  const midnight = getServerDayStart(record.serverDay, account.utcOffsetMinutes);
  return (
    account.lastRecordAt !== null && midnight - account.lastRecordAt <= MAX_GAP_BEFORE_MIDNIGHT_MS
  );
}

/** A previously open trade that the record omits counts as open, since its close time is unknown. */
function hasTradeOpenAcross(
  midnight: EpochMs,
  account: AccountState,
  trades: RecordTrades,
): boolean {
  const ticketsClosedBefore = new Set(
    trades.closedTrades.filter((trade) => trade.closeTime < midnight).map((trade) => trade.ticket),
  );
  return [...account.openTrades, ...trades.openTrades, ...trades.closedTrades].some(
    (trade) => trade.openTime < midnight && !ticketsClosedBefore.has(trade.ticket),
  );
}

/** Returns the part of a closed trade's result that the previous record's balance did not include. */
function calculateBalanceChange(account: AccountState, trade: ClosedTrade): number {
  const previousEntry = account.openTrades.find(({ ticket }) => ticket === trade.ticket);
  if (previousEntry) return calculateNetProfit(trade) - previousEntry.commissionCents;
  const isLateTrade = account.lastRecordAt !== null && trade.closeTime <= account.lastRecordAt;
  return isLateTrade ? 0 : calculateNetProfit(trade);
}

function sumOperations(operations: BalanceOperation[]): number {
  return sumCents(operations.map((operation) => operation.amountCents));
}

function calculateNewDayEquity(
  account: AccountState,
  record: FeedRecord,
  trades: RecordTrades,
): Pick<DayStart, 'dayStartEquityCents' | 'isDayStartEstimated'> {
  const operationTotalCents = sumOperations(record.balanceOperations);
  const previousEquityCents = account.equityCents + operationTotalCents;
  if (isPreviousRecordAtMidnight(account, record)) {
    return { dayStartEquityCents: previousEquityCents, isDayStartEstimated: false };
  }

  const midnight = getServerDayStart(record.serverDay, record.utcOffsetMinutes);
  if (!hasTradeOpenAcross(midnight, account, trades)) {
    const balanceChangesCents = trades.closedTrades
      .filter((trade) => trade.closeTime < midnight)
      .map((trade) => calculateBalanceChange(account, trade));
    return {
      dayStartEquityCents:
        account.balanceCents + sumCents(balanceChangesCents) + operationTotalCents,
      isDayStartEstimated: false,
    };
  }

  return {
    dayStartEquityCents: Math.min(previousEquityCents, record.equityCents),
    isDayStartEstimated: previousEquityCents !== record.equityCents,
  };
}

function calculateNewDayStart(
  account: AccountState,
  record: FeedRecord,
  trades: RecordTrades,
): DayStart {
  const midnight = getServerDayStart(record.serverDay, record.utcOffsetMinutes);
  return {
    ...calculateNewDayEquity(account, record, trades),
    isDayStartFromReinstatement: false,
    dayStartAdjustmentCents: sumOperations(
      record.balanceOperations.filter(({ operationTime }) => operationTime >= midnight),
    ),
  };
}

function shiftDayStart(dayStart: DayStart, amountCents: number): DayStart {
  return {
    dayStartEquityCents: dayStart.dayStartEquityCents + amountCents,
    isDayStartEstimated: dayStart.isDayStartEstimated,
    isDayStartFromReinstatement: dayStart.isDayStartFromReinstatement,
    dayStartAdjustmentCents: dayStart.dayStartAdjustmentCents + amountCents,
  };
}

/** Balance operations shift `dayStartEquityCents`, so that they count as neither profit nor loss. */
export function calculateDayFigures(
  account: AccountState,
  record: FeedRecord,
  trades: RecordTrades,
): DayFigures {
  // The end of daylight saving time can move the server's date back; the day does not start again.
  const serverDay =
    account.serverDay !== null && account.serverDay > record.serverDay
      ? account.serverDay
      : record.serverDay;
  const dayStart =
    serverDay === account.serverDay
      ? shiftDayStart(account, sumOperations(record.balanceOperations))
      : calculateNewDayStart(account, record, trades);
  return {
    serverDay,
    nextResetAt: getServerDayStart(serverDay, record.utcOffsetMinutes) + DAY_MS,
    utcOffsetMinutes: record.utcOffsetMinutes,
    ...dayStart,
  };
}
