import type { AccountState } from '../accounts/account';
import {
  calculateDailyLoss,
  calculateMaxDrawdown,
  calculateProfitObjective,
  getNearerLossObjective,
  type LossObjective,
} from '../accounts/objectives';
import { applyRateRoundingDown } from '../money/cents';
import { calculatePayoutSplit, MIN_PAYOUT_CENTS } from '../payouts/amounts';

/** The net result of one losing and of one winning trade. Both are positive. */
export interface PlannedTrade {
  riskCents: number;
  rewardCents: number;
}

export interface LossPlan extends LossObjective {
  /** The consecutive losses that leave equity above this rule's threshold. */
  lossCount: number;
}

export interface WinPlan {
  /** A funded account has no profit target. */
  goal: 'profit_target' | 'minimum_payout';
  winCount: number;
  remainingProfitCents: number;
  remainingTradingDays: number;
  /** The trader's share of a win. Null before funding. */
  payoutPerWinCents: number | null;
}

export interface RiskPlan {
  /** The consecutive losses that leave the account active today. One more fails it. */
  maxLossCount: number;
  lossPlans: LossPlan[];
  winPlan: WinPlan;
}

function calculateLossCount(objective: LossObjective, riskCents: number): number {
  // Equity exactly at the threshold breaches, so one cent must remain.
  const availableCents = Math.max(0, objective.remainingLossCents - 1);
  return Math.floor(availableCents / riskCents);
}

function calculateRemainingGoal(
  account: AccountState,
  rewardCents: number,
): Omit<WinPlan, 'winCount'> {
  const objective = calculateProfitObjective(account);
  if (objective !== null) {
    const { remainingProfitCents, remainingTradingDays } = objective;
    return {
      goal: 'profit_target',
      remainingProfitCents,
      remainingTradingDays,
      payoutPerWinCents: null,
    };
  }
  const { newBalanceCents } = calculatePayoutSplit(account, MIN_PAYOUT_CENTS);
  return {
    goal: 'minimum_payout',
    remainingProfitCents: Math.max(0, account.startBalanceCents - newBalanceCents),
    remainingTradingDays: 0,
    payoutPerWinCents: applyRateRoundingDown(rewardCents, account.rules.profitSplitBps),
  };
}

/** Counts from current equity, as if the open trades closed at their current prices. */
export function calculateRiskPlan(
  account: AccountState,
  { riskCents, rewardCents }: PlannedTrade,
): RiskPlan {
  const remainingGoal = calculateRemainingGoal(
    { ...account, balanceCents: account.equityCents },
    rewardCents,
  );
  return {
    maxLossCount: calculateLossCount(getNearerLossObjective(account), riskCents),
    lossPlans: [calculateDailyLoss(account), calculateMaxDrawdown(account)].map((objective) => ({
      ...objective,
      lossCount: calculateLossCount(objective, riskCents),
    })),
    winPlan: {
      ...remainingGoal,
      winCount: Math.ceil(remainingGoal.remainingProfitCents / rewardCents),
    },
  };
}
