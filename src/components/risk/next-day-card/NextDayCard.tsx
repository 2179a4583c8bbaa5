import {
  calculateDailyLoss,
  forecastNextDay,
  getNearerLossObjective,
  type AccountState,
  type LossInputs,
} from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../formatting/money';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { LabeledValue } from '../../ui/labeled-value/LabeledValue';
import { Notice } from '../../ui/notice/Notice';

/** Shows the equity that fails the account, which is not the daily threshold if that is the lower one. */
function ThresholdRow({ label, figures }: { label: string; figures: LossInputs }): ReactElement {
  const { t } = useTranslation('risk', { keyPrefix: 'nextDay' });
  const { rule, thresholdCents } = getNearerLossObjective(figures);
  const dailyThreshold = formatMoney(calculateDailyLoss(figures).thresholdCents);
  return (
    <LabeledValue
      label={label}
      value={formatMoney(thresholdCents)}
      description={rule === 'max_drawdown' ? t('drawdownFirst', { dailyThreshold }) : undefined}
    />
  );
}

export function NextDayCard({ account }: { account: AccountState }): ReactElement {
  const { t } = useTranslation('risk', { keyPrefix: 'nextDay' });
  const { figures, thresholdIncreaseCents, failsAtBreakeven } = forecastNextDay(account);

  return (
    <Card title={t('title')}>
      <ThresholdRow label={t('today')} figures={account} />
      <ThresholdRow label={t('tomorrow')} figures={figures} />
      {thresholdIncreaseCents > 0 && (
        <Notice
          tone={failsAtBreakeven ? 'loss' : 'warning'}
          title={t('warningTitle')}
          message={t(failsAtBreakeven ? 'breakevenWarning' : 'warning', {
            amount: formatMoney(thresholdIncreaseCents),
          })}
        />
      )}
      <AppText variant="caption" color="muted">
        {t('rule')}
      </AppText>
    </Card>
  );
}
