import {
  calculateProfitObjective,
  type AccountState,
  type ProfitObjective,
} from '@phasecrest/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ObjectiveBar } from './ObjectiveBar';
import { formatMoney, formatShortMoney } from '../../../formatting/money';

function describeRemainingSteps(objective: ProfitObjective, t: TFunction<'account'>): string {
  const count = objective.remainingTradingDays;
  if (objective.remainingProfitCents > 0) {
    const amount = formatMoney(objective.remainingProfitCents);
    return count > 0
      ? t('objective.profitAndDaysRemaining', { amount, count })
      : t('objective.profitRemaining', { amount });
  }
  if (count > 0) return t('objective.daysRemaining', { count });
  return objective.isMet ? t('objective.targetMet') : t('objective.closeTrades');
}

/** Renders nothing for a funded account, which has no target. */
export function ProfitTargetBar({ account }: { account: AccountState }): ReactElement | null {
  const { t } = useTranslation('account');
  const objective = calculateProfitObjective(account);
  if (objective === null) return null;

  const { profitCents, targetCents, targetBalanceCents } = objective;
  const canPass = account.status !== 'failed' && account.status !== 'suspended';
  return (
    <ObjectiveBar
      label={t('objective.profitTarget')}
      valueText={t('objective.progress', {
        current: formatMoney(profitCents),
        total: formatShortMoney(targetCents),
      })}
      caption={
        canPass
          ? describeRemainingSteps(objective, t)
          : t('objective.targetBalance', { amount: formatMoney(targetBalanceCents) })
      }
      fraction={profitCents / targetCents}
      tone={canPass ? 'profit' : 'neutral'}
    />
  );
}
