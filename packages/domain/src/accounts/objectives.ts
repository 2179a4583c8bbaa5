import type { AccountState, LossRule } from './account';
import { PHASES_BY_TYPE } from './phases';
import { applyRateRoundingUp } from '../money/cents';

const WARNING_LEVEL_BPS = 8000;

export type LossInputs = Pick<
  AccountState,
  'rules' | 'startBalanceCents' | 'dayStartEquityCents' | 'equityCents'
>;

export interface LossObjective {
  rule: LossRule;
  limitCents: number;
  /** The account fails when equity is at or below this value. */
  thresholdCents: number;
  usedCents: number;
  remainingLossCents: number;
  level: 'safe' | 'warning' | 'breached';
}

export interface ProfitObjective {
  targetCents: number;
  targetBalanceCents: number;
  /** Closed profit; negative when the balance is below `startBalanceCents`. */
  profitCents: number;
  remainingProfitCents: number;
  remainingTradingDays: number;
  isMet: boolean;
}

function getLossLevel(usedCents: number, limitCents: number): LossObjective['level'] {
  if (usedCents >= limitCents) return 'breached';
  return usedCents >= applyRateRoundingUp(limitCents, WARNING_LEVEL_BPS) ? 'warning' : 'safe';
}

function calculateLossObjective(
  rule: LossRule,
  referenceCents: number,
  limitCents: number,
  equityCents: number,
): LossObjective {
  const thresholdCents = referenceCents - limitCents;
  const usedCents = Math.max(0, referenceCents - equityCents);
  return {
    rule,
    limitCents,
    thresholdCents,
    usedCents,
    remainingLossCents: Math.max(0, equityCents - thresholdCents),
    level: getLossLevel(usedCents, limitCents),
  };
}

export function calculateDailyLoss(account: LossInputs): LossObjective {
  const limitCents = applyRateRoundingUp(account.startBalanceCents, account.rules.dailyLossBps);
  return calculateLossObjective(
    'daily_loss',
    account.dayStartEquityCents,
    limitCents,
    account.equityCents,
  );
}

export function calculateMaxDrawdown(account: LossInputs): LossObjective {
  const limitCents = applyRateRoundingUp(account.startBalanceCents, account.rules.maxDrawdownBps);
  return calculateLossObjective(
    'max_drawdown',
    account.startBalanceCents,
    limitCents,
    account.equityCents,
  );
}

/** Returns the limit with the higher threshold, which falling equity reaches first. */
export function getNearerLossObjective(account: LossInputs): LossObjective {
  const dailyLoss = calculateDailyLoss(account);
  const maxDrawdown = calculateMaxDrawdown(account);
  return dailyLoss.thresholdCents >= maxDrawdown.thresholdCents ? dailyLoss : maxDrawdown;
}

/** Returns null for the funded phase, which has no target. */
export function calculateProfitTarget(
  account: Pick<AccountState, 'rules' | 'phase' | 'startBalanceCents'>,
): number | null {
  if (account.phase === 'funded') return null;
  const { type, profitTargetBps } = account.rules;
  const targetBps = profitTargetBps[PHASES_BY_TYPE[type].indexOf(account.phase)];
  if (targetBps === undefined) {
    throw new Error(
      `profitTargetBps [${profitTargetBps.join(', ')}] has no target for ${type} ${account.phase}`,
    );
  }
  return applyRateRoundingUp(account.startBalanceCents, targetBps);
}

export function calculateProfitObjective(account: AccountState): ProfitObjective | null {
  const targetCents = calculateProfitTarget(account);
  if (targetCents === null) return null;
  const profitCents = account.balanceCents - account.startBalanceCents;
  const remainingProfitCents = Math.max(0, targetCents - profitCents);
  const remainingTradingDays = Math.max(0, account.rules.minTradingDays - account.tradingDays);
  return {
    targetCents,
    targetBalanceCents: account.startBalanceCents + targetCents,
    profitCents,
    remainingProfitCents,
    remainingTradingDays,
    isMet:
      remainingProfitCents === 0 && remainingTradingDays === 0 && account.openTrades.length === 0,
  };
}

export function calculateTodayProfit(
  account: Pick<AccountState, 'equityCents' | 'dayStartEquityCents'>,
): number {
  return account.equityCents - account.dayStartEquityCents;
}

export function calculateOpenProfit(
  account: Pick<AccountState, 'equityCents' | 'balanceCents'>,
): number {
  return account.equityCents - account.balanceCents;
}
