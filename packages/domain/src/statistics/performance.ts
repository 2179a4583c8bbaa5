import {
  calculateNetProfit,
  compareClosedTrades,
  type ClosedTrade,
  type TradeSide,
  type TradeSortKey,
} from '../accounts/trade';
import type { ServerDay } from '../time/serverTime';

/** The closed trades that share one symbol, side or close day. */
export interface GroupResult<Key extends string = string> {
  key: Key;
  tradeCount: number;
  winCount: number;
  netProfitCents: number;
}

/** Running totals of a phase's closed trades. Losses are negative. */
export interface Performance {
  closedTradeCount: number;
  winCount: number;
  lossCount: number;
  totalLots: number;
  grossProfitCents: number;
  grossLossCents: number;
  bestTradeCents: number | null;
  worstTradeCents: number | null;
  currentWinStreak: number;
  currentLossStreak: number;
  longestWinStreak: number;
  longestLossStreak: number;
  lastTrade: TradeSortKey | null;
  bySymbol: GroupResult[];
  bySide: GroupResult<TradeSide>[];
  /** Keyed, so that the sync can read and write one day of a long history. */
  byDay: Record<ServerDay, GroupResult<ServerDay>>;
}

/** MT5 stores volumes with eight decimals. */
const LOT_DECIMALS = 8;

export function createPerformance(): Performance {
  return {
    closedTradeCount: 0,
    winCount: 0,
    lossCount: 0,
    totalLots: 0,
    grossProfitCents: 0,
    grossLossCents: 0,
    bestTradeCents: null,
    worstTradeCents: null,
    currentWinStreak: 0,
    currentLossStreak: 0,
    longestWinStreak: 0,
    longestLossStreak: 0,
    lastTrade: null,
    bySymbol: [],
    bySide: [],
    byDay: {},
  };
}

function addToGroup<Key extends string>(
  group: GroupResult<Key> | undefined,
  key: Key,
  netProfitCents: number,
): GroupResult<Key> {
  return {
    key,
    tradeCount: (group?.tradeCount ?? 0) + 1,
    winCount: (group?.winCount ?? 0) + (netProfitCents > 0 ? 1 : 0),
    netProfitCents: (group?.netProfitCents ?? 0) + netProfitCents,
  };
}

function addToGroupList<Key extends string>(
  groups: GroupResult<Key>[],
  key: Key,
  netProfitCents: number,
): GroupResult<Key>[] {
  const previous = groups.find((group) => group.key === key);
  const updated = addToGroup(previous, key, netProfitCents);
  return previous
    ? groups.map((group) => (group === previous ? updated : group))
    : [...groups, updated];
}

function addClosedTrade(totals: Performance, trade: ClosedTrade): Performance {
  const netProfitCents = calculateNetProfit(trade);
  const isWin = netProfitCents > 0;
  const isLoss = netProfitCents < 0;
  const currentWinStreak = isWin ? totals.currentWinStreak + 1 : 0;
  const currentLossStreak = isLoss ? totals.currentLossStreak + 1 : 0;
  return {
    closedTradeCount: totals.closedTradeCount + 1,
    winCount: totals.winCount + (isWin ? 1 : 0),
    lossCount: totals.lossCount + (isLoss ? 1 : 0),
    totalLots: Number((totals.totalLots + trade.lots).toFixed(LOT_DECIMALS)),
    grossProfitCents: totals.grossProfitCents + Math.max(0, netProfitCents),
    grossLossCents: totals.grossLossCents + Math.min(0, netProfitCents),
    bestTradeCents: Math.max(totals.bestTradeCents ?? netProfitCents, netProfitCents),
    worstTradeCents: Math.min(totals.worstTradeCents ?? netProfitCents, netProfitCents),
    currentWinStreak,
    currentLossStreak,
    longestWinStreak: Math.max(totals.longestWinStreak, currentWinStreak),
    longestLossStreak: Math.max(totals.longestLossStreak, currentLossStreak),
    lastTrade: { closeTime: trade.closeTime, ticket: trade.ticket },
    bySymbol: addToGroupList(totals.bySymbol, trade.symbol, netProfitCents),
    bySide: addToGroupList(totals.bySide, trade.side, netProfitCents),
    byDay: {
      ...totals.byDay,
      [trade.closeDay]: addToGroup(totals.byDay[trade.closeDay], trade.closeDay, netProfitCents),
    },
  };
}

/** Adds `trades` in close order. If `hasLateTrade` is true, start again from `createPerformance()`. */
export function addClosedTrades(performance: Performance, trades: ClosedTrade[]): Performance {
  return [...trades].sort(compareClosedTrades).reduce(addClosedTrade, performance);
}

/** A late trade closed before one that `performance` includes, so the stored streaks may be wrong. */
export function hasLateTrade({ lastTrade }: Performance, trades: ClosedTrade[]): boolean {
  return lastTrade !== null && trades.some((trade) => compareClosedTrades(trade, lastTrade) < 0);
}
