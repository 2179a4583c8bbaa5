import type { BreachEvidence } from '../accounts/history';
import { calculateOpenProfit } from '../accounts/objectives';
import { calculateFloatingProfit, type OpenTrade } from '../accounts/trade';
import { sumCents } from '../money/cents';

export function sortByLargestLoss(trades: OpenTrade[]): OpenTrade[] {
  return [...trades].sort(
    (left, right) => calculateFloatingProfit(left) - calculateFloatingProfit(right),
  );
}

/** Returns the open P&L that `openTrades` do not explain, as when the record omitted a trade. */
export function calculateUnlistedProfit(evidence: BreachEvidence): number {
  return calculateOpenProfit(evidence) - sumCents(evidence.openTrades.map(calculateFloatingProfit));
}
