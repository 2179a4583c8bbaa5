import {
  applyRateRoundingDown,
  calculateDailyLoss,
  calculateMaxDrawdown,
  calculateProfitObjective,
  createAccountState,
  getFirstPhase,
  PHASES_BY_TYPE,
  type ChallengeRules,
} from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

import { formatShortMoney } from '../../../formatting/money';
import { formatBps } from '../../../formatting/numbers';
import type { LabeledValueProps } from '../../ui/labeled-value/LabeledValue';

const EXAMPLE_PROFIT_CENTS = 100_000;

/** States each rule in dollars, as the rule engine computes it for an account with `rules`. */
export function useRuleRows(
  rules: ChallengeRules,
  descriptionLength: 'short' | 'long' = 'short',
): LabeledValueProps[] {
  const { t } = useTranslation('account');
  const account = createAccountState(rules, getFirstPhase(rules.type));
  const dailyLimit = formatShortMoney(calculateDailyLoss(account).limitCents);
  const maxDrawdown = calculateMaxDrawdown(account);

  const targetRows = PHASES_BY_TYPE[rules.type].flatMap((phase, phaseIndex) => {
    const objective = calculateProfitObjective({ ...account, phase });
    const targetBps = rules.profitTargetBps[phaseIndex];
    if (objective === null || targetBps === undefined) return [];
    return {
      label: t('rules.phaseTarget', { phase: t(`phase.${phase}`) }),
      value: formatShortMoney(objective.targetCents),
      description: t(`rules.${descriptionLength}.target`, {
        rate: formatBps(targetBps),
        balance: formatShortMoney(objective.targetBalanceCents),
        count: rules.minTradingDays,
      }),
    };
  });
  const splitExample = t('rules.long.profitSplit', {
    share: formatShortMoney(applyRateRoundingDown(EXAMPLE_PROFIT_CENTS, rules.profitSplitBps)),
    profit: formatShortMoney(EXAMPLE_PROFIT_CENTS),
  });

  return [
    ...(targetRows.length > 0
      ? targetRows
      : [{ label: t('objective.profitTarget'), value: t('rules.noTarget') }]),
    {
      label: t('rules.dailyLoss'),
      value: dailyLimit,
      description: t(`rules.${descriptionLength}.dailyLoss`, {
        rate: formatBps(rules.dailyLossBps),
        amount: dailyLimit,
      }),
    },
    {
      label: t('lossRule.max_drawdown'),
      value: formatShortMoney(maxDrawdown.limitCents),
      description: t(`rules.${descriptionLength}.maxDrawdown`, {
        rate: formatBps(rules.maxDrawdownBps),
        threshold: formatShortMoney(maxDrawdown.thresholdCents),
      }),
    },
    {
      label: t('rules.profitSplit'),
      value: formatBps(rules.profitSplitBps),
      description: descriptionLength === 'long' ? splitExample : undefined,
    },
  ];
}
