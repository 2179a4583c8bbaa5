import type { AccountState } from '../accounts/account';
import {
  calculateOpenProfit,
  getNearerLossObjective,
  type LossInputs,
} from '../accounts/objectives';

export interface NextDayForecast {
  /** The account's figures after the daily limit has restarted. */
  figures: LossInputs;
  /** How much higher the daily threshold is because of open profit. */
  thresholdIncreaseCents: number;
  /** Whether the account would fail if that open profit fell back to 0. */
  failsAtBreakeven: boolean;
}

/** Returns the start of the next server day if the current one ended now. */
export function forecastNextDay(account: AccountState): NextDayForecast {
  const figures = { ...account, dayStartEquityCents: account.equityCents };
  const breakevenFigures = { ...figures, equityCents: account.balanceCents };
  return {
    figures,
    thresholdIncreaseCents: Math.max(0, calculateOpenProfit(account)),
    failsAtBreakeven: getNearerLossObjective(breakevenFigures).level === 'breached',
  };
}
