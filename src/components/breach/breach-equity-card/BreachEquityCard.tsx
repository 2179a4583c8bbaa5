import type { Breach } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EquityThreshold } from '../../../formatting/equityCurveGeometry';
import { formatMoney } from '../../../formatting/money';
import { useBreachEquitySeries } from '../../../hooks/breaches/useBreachEquitySeries';
import { EquityCurve } from '../../account/equity-curve/EquityCurve';
import { CURVE_SKELETON } from '../../account-detail/equity-history-card/EquityRangeCurve';
import { ResourceView } from '../../connection/resource-view/ResourceView';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';

interface BreachEquityCardProps {
  breach: Breach;
  startBalanceCents: number;
}

export function BreachEquityCard({
  breach,
  startBalanceCents,
}: BreachEquityCardProps): ReactElement {
  const { t } = useTranslation('breach', { keyPrefix: 'chart' });
  const series = useBreachEquitySeries(breach, startBalanceCents);
  const threshold: EquityThreshold = {
    label: t('threshold', { amount: formatMoney(breach.thresholdCents) }),
    equityCents: breach.thresholdCents,
    tone: 'warning',
  };

  return (
    <Card
      title={t(breach.rule)}
      accessory={
        <AppText variant="caption" color="muted">
          {t('timeZone')}
        </AppText>
      }
    >
      <ResourceView resource={series} skeleton={CURVE_SKELETON}>
        {(samples) => <EquityCurve samples={samples} thresholds={[threshold]} tone="loss" />}
      </ResourceView>
    </Card>
  );
}
