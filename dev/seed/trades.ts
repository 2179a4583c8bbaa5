import { BPS_PER_UNIT, TRADE_SIDES } from '@phasecrest/domain';
import { range, round, sum } from 'es-toolkit';

import type { Random } from './random';
import { INSTRUMENTS, type FakeTrade } from '../fakes/mt5/fakeTrade';

const WIN_PERCENTAGE = 58;
/** Three such losses in a day stay below the warning level of the tightest daily loss limit. */
const MAX_LOSS_BPS = 70;
const MAX_DRAWDOWN_BPS = 300;
const COMMISSION_CENTS_PER_LOT = 600;

type Position = Pick<FakeTrade, 'symbol' | 'side' | 'lots' | 'openPrice' | 'commissionCents'>;

export function convertBpsToCents(sizeCents: number, resultBps: number): number {
  return Math.round((sizeCents * resultBps) / BPS_PER_UNIT);
}

/** A position worth two to five times the account's size. */
export function generatePosition(random: Random, sizeCents: number): Position {
  const [symbol, { price, contractSize, digitCount }] = random.pickItem(
    Object.entries(INSTRUMENTS),
  );
  const lots = round((random.pickInteger(2, 5) * sizeCents) / 100 / (price * contractSize), 2);
  return {
    symbol,
    side: random.pickItem(TRADE_SIDES),
    lots,
    openPrice: round(price * (1 + random.pickInteger(-120, 120) / BPS_PER_UNIT), digitCount),
    commissionCents: -Math.round(lots * COMMISSION_CENTS_PER_LOT),
  };
}

/**
 * Returns trade results, in basis points of the account's size, that sum to `totalBps`.
 * It draws again until no running total before the last nears a loss limit or reaches `targetBps`.
 */
export function generateResults(
  random: Random,
  tradeCount: number,
  totalBps: number,
  targetBps: number,
): number[] {
  for (;;) {
    const draws = range(tradeCount).map(() =>
      random.pickInteger(1, 100) <= WIN_PERCENTAGE
        ? random.pickInteger(20, 120)
        : -random.pickInteger(2000, MAX_LOSS_BPS * 100) / 100,
    );
    const winTotal = sum(draws.filter((draw) => draw > 0));
    const lossTotal = sum(draws) - winTotal;
    if (winTotal === 0 || totalBps <= lossTotal) continue;

    const winScale = (totalBps - lossTotal) / winTotal;
    const results = draws.map((draw) => (draw > 0 ? draw * winScale : draw));
    const runningTotals = range(tradeCount).map((count) => sum(results.slice(0, count)));
    if (runningTotals.every((total) => total > -MAX_DRAWDOWN_BPS && total < targetBps))
      return results;
  }
}
