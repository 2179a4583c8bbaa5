import { createServerTime } from './feedFixtures';
import type { BreachEvidence } from '../accounts/history';

/** Equity of 9,490 against a daily threshold of 9,500, at noon on 10 March. */
export function createBreachEvidence(overrides: Partial<BreachEvidence> = {}): BreachEvidence {
  const serverTime = createServerTime(10);
  return {
    rule: 'daily_loss',
    limitCents: 50_000,
    thresholdCents: 950_000,
    equityCents: 949_000,
    balanceCents: 980_000,
    dayStartEquityCents: 1_000_000,
    isDayStartEstimated: false,
    isDayStartFromReinstatement: false,
    dayStartAdjustmentCents: 0,
    serverTime,
    breachedAt: Date.parse(serverTime),
    openTrades: [],
    ...overrides,
  };
}

/** Equity of 8,990 against a max drawdown threshold of 9,000, on a day that started at 9,200. */
export const MAX_DRAWDOWN_EVIDENCE = createBreachEvidence({
  rule: 'max_drawdown',
  limitCents: 100_000,
  thresholdCents: 900_000,
  equityCents: 899_000,
  balanceCents: 920_000,
  dayStartEquityCents: 920_000,
});
