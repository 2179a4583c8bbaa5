import type { FeedRecord } from './feedRecord';
import type { AccountState, WarningRule } from '../accounts/account';
import type { BreachEvidence } from '../accounts/history';
import {
  calculateDailyLoss,
  calculateMaxDrawdown,
  calculateProfitObjective,
  getNearerLossObjective,
} from '../accounts/objectives';
import { getNextPhase, type Phase } from '../accounts/phases';

/** Each event is also a `NotificationEvent`. */
export type AccountEvent =
  | { type: 'account_failed'; rule: BreachEvidence['rule']; evidence: BreachEvidence }
  | { type: 'phase_passed'; phase: Phase; nextPhase: Phase }
  | { type: 'rule_warning'; rule: WarningRule };

export interface Evaluation<Account extends AccountState> {
  account: Account;
  events: AccountEvent[];
}

function findBreach(account: AccountState, record: FeedRecord): BreachEvidence | null {
  const { rule, level, limitCents, thresholdCents } = getNearerLossObjective(account);
  if (level !== 'breached') return null;
  return {
    rule,
    limitCents,
    thresholdCents,
    equityCents: account.equityCents,
    balanceCents: account.balanceCents,
    dayStartEquityCents: account.dayStartEquityCents,
    isDayStartEstimated: account.isDayStartEstimated,
    isDayStartFromReinstatement: account.isDayStartFromReinstatement,
    dayStartAdjustmentCents: account.dayStartAdjustmentCents,
    serverTime: record.serverTime,
    breachedAt: record.recordedAt,
    openTrades: account.openTrades,
  };
}

function findDueWarnings(account: AccountState): WarningRule[] {
  const dailyLoss = calculateDailyLoss(account);
  const rules: WarningRule[] = [dailyLoss, calculateMaxDrawdown(account)]
    .filter((objective) => objective.level === 'warning')
    .map((objective) => objective.rule);
  if (account.lossAlertCents !== null && dailyLoss.usedCents >= account.lossAlertCents)
    rules.push('loss_alert');
  return rules.filter((rule) => account.lastWarningDays[rule] !== account.serverDay);
}

/** Evaluates an account that holds `record`'s figures: a breach first, then the target, then warnings. */
export function evaluateObjectives<Account extends AccountState>(
  account: Account,
  record: FeedRecord,
): Evaluation<Account> {
  if (account.status !== 'active') return { account, events: [] };

  const evidence = findBreach(account, record);
  if (evidence !== null) {
    return {
      account: { ...account, status: 'failed', breachCount: account.breachCount + 1 },
      events: [{ type: 'account_failed', rule: evidence.rule, evidence }],
    };
  }

  const nextPhase = getNextPhase(account.rules.type, account.phase);
  if (nextPhase !== null && calculateProfitObjective(account)?.isMet) {
    return {
      account: { ...account, status: 'passed' },
      events: [{ type: 'phase_passed', phase: account.phase, nextPhase }],
    };
  }

  const warningRules = findDueWarnings(account);
  if (warningRules.length === 0) return { account, events: [] };
  const warningDays = Object.fromEntries(warningRules.map((rule) => [rule, account.serverDay]));
  return {
    account: { ...account, lastWarningDays: { ...account.lastWarningDays, ...warningDays } },
    events: warningRules.map((rule) => ({ type: 'rule_warning', rule })),
  };
}
