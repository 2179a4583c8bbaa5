import type { Performance } from './performance';

/** Losses are negative. A figure with a zero denominator is null. */
export interface TradeStatistics {
  closedTradeCount: number;
  winCount: number;
  lossCount: number;
  breakevenCount: number;
  winRatePct: number | null;
  totalLots: number;
  netProfitCents: number;
  grossProfitCents: number;
  grossLossCents: number;
  averageWinCents: number | null;
  averageLossCents: number | null;
  profitFactor: number | null;
  bestTradeCents: number | null;
  worstTradeCents: number | null;
  longestWinStreak: number;
  longestLossStreak: number;
}

export function calculateWinRatePct(winCount: number, tradeCount: number): number | null {
  return tradeCount === 0 ? null : (winCount * 100) / tradeCount;
}

export function calculateStatistics(performance: Performance): TradeStatistics {
  const { closedTradeCount, winCount, lossCount, grossProfitCents, grossLossCents } = performance;
  const absoluteLossCents = Math.abs(grossLossCents);
  return {
    closedTradeCount,
    winCount,
    lossCount,
    breakevenCount: closedTradeCount - winCount - lossCount,
    winRatePct: calculateWinRatePct(winCount, closedTradeCount),
    totalLots: performance.totalLots,
    netProfitCents: grossProfitCents + grossLossCents,
    grossProfitCents,
    grossLossCents,
    averageWinCents: winCount === 0 ? null : Math.round(grossProfitCents / winCount),
    averageLossCents: lossCount === 0 ? null : -Math.round(absoluteLossCents / lossCount),
    profitFactor: lossCount === 0 ? null : grossProfitCents / absoluteLossCents,
    bestTradeCents: performance.bestTradeCents,
    worstTradeCents: performance.worstTradeCents,
    longestWinStreak: performance.longestWinStreak,
    longestLossStreak: performance.longestLossStreak,
  };
}
