import type { LossObjective } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ObjectiveBar } from './ObjectiveBar';
import { formatMoney, formatShortMoney } from '../../../formatting/money';

const TONES_BY_LEVEL = { safe: 'accent', warning: 'warning', breached: 'loss' } as const;

export function LossObjectiveBar({ objective }: { objective: LossObjective }): ReactElement {
  const { t } = useTranslation('account');
  const { rule, usedCents, limitCents, thresholdCents, level } = objective;
  return (
    <ObjectiveBar
      label={t(`lossRule.${rule}`)}
      valueText={t('objective.progress', {
        current: formatMoney(usedCents),
        total: formatShortMoney(limitCents),
      })}
      caption={t('objective.lossThreshold', { amount: formatMoney(thresholdCents) })}
      fraction={usedCents / limitCents}
      tone={TONES_BY_LEVEL[level]}
    />
  );
}
