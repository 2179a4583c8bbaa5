import type { DayStart } from '../accounts/account';
import type { BreachEvidence } from '../accounts/history';
import { calculateOpenProfit } from '../accounts/objectives';

export interface BreachLine {
  name:
    | 'day_start'
    | 'estimated_day_start'
    | 'reinstatement_equity'
    | 'balance_operations'
    | 'start_balance'
    | 'daily_limit'
    | 'drawdown_limit'
    | 'threshold'
    | 'balance'
    | 'open_profit'
    | 'equity';
  amountCents: number;
}

/** The amounts of `terms` add up to that of `total`. */
export interface BreachSum {
  terms: BreachLine[];
  total: BreachLine;
}

export interface BreachCalculation {
  /** The threshold, then the equity. */
  sums: BreachSum[];
  /** How far equity was below the threshold; 0 if it was exactly at it. */
  shortfallCents: number;
  /** Max drawdown does not depend on the day start, estimated or not. */
  usesEstimate: boolean;
}

function getDayStartLineName(dayStart: DayStart): BreachLine['name'] {
  if (dayStart.isDayStartFromReinstatement) return 'reinstatement_equity';
  return dayStart.isDayStartEstimated ? 'estimated_day_start' : 'day_start';
}

function getDayStartTerms(dayStart: DayStart): BreachLine[] {
  const { dayStartEquityCents, dayStartAdjustmentCents } = dayStart;
  const name = getDayStartLineName(dayStart);
  if (!dayStartAdjustmentCents) return [{ name, amountCents: dayStartEquityCents }];
  return [
    { name, amountCents: dayStartEquityCents - dayStartAdjustmentCents },
    { name: 'balance_operations', amountCents: dayStartAdjustmentCents },
  ];
}

function getThresholdTerms(evidence: BreachEvidence): BreachLine[] {
  const { rule, limitCents, thresholdCents } = evidence;
  if (rule === 'max_drawdown') {
    return [
      { name: 'start_balance', amountCents: thresholdCents + limitCents },
      { name: 'drawdown_limit', amountCents: -limitCents },
    ];
  }
  return [...getDayStartTerms(evidence), { name: 'daily_limit', amountCents: -limitCents }];
}

/** Takes only the evidence, because the account's figures change with a reinstatement. */
export function getBreachCalculation(evidence: BreachEvidence): BreachCalculation {
  const { thresholdCents, balanceCents, equityCents } = evidence;
  return {
    sums: [
      {
        terms: getThresholdTerms(evidence),
        total: { name: 'threshold', amountCents: thresholdCents },
      },
      {
        terms: [
          { name: 'balance', amountCents: balanceCents },
          { name: 'open_profit', amountCents: calculateOpenProfit(evidence) },
        ],
        total: { name: 'equity', amountCents: equityCents },
      },
    ],
    shortfallCents: thresholdCents - equityCents,
    usesEstimate: evidence.rule === 'daily_loss' && evidence.isDayStartEstimated,
  };
}
