import { calculateStatistics, type Performance, type Phase } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatCount,
  formatLots,
  formatPercentage,
  formatProfitFactor,
} from '../../../../../src/formatting/numbers';
import { usePhaseRecords } from '../../../hooks/accountQueries';
import { Card } from '../../ui/card/Card';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { QueryView } from '../../ui/query-view/QueryView';
import { Text } from '../../ui/text/Text';
import { ValueList } from '../../ui/value-list/ValueList';

const MONEY_FIELDS = [
  'netProfitCents',
  'grossProfitCents',
  'averageWinCents',
  'averageLossCents',
  'bestTradeCents',
  'worstTradeCents',
] as const;

function StatisticsList({ performance }: { performance: Performance }): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'statistics' });
  const statistics = calculateStatistics(performance);
  const figures = [
    { label: t('closedTradeCount'), text: formatCount(statistics.closedTradeCount) },
    { label: t('winRate'), text: formatPercentage(statistics.winRatePct) },
    { label: t('profitFactor'), text: formatProfitFactor(statistics.profitFactor) },
    { label: t('totalLots'), text: formatLots(statistics.totalLots) },
    { label: t('longestWinStreak'), text: formatCount(statistics.longestWinStreak) },
    { label: t('longestLossStreak'), text: formatCount(statistics.longestLossStreak) },
  ];
  return (
    <ValueList
      layout="grid"
      rows={[
        ...figures.map(({ label, text }) => ({
          label,
          value: <Text variant="figure">{text}</Text>,
        })),
        ...MONEY_FIELDS.map((field) => ({
          label: t(field),
          value: <MoneyText cents={statistics[field]} isSigned />,
        })),
      ]}
    />
  );
}

export function StatisticsCard({
  accountId,
  phase,
}: {
  accountId: string;
  phase: Phase;
}): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const recordsQuery = usePhaseRecords(accountId);
  return (
    <Card title={t('statistics.title', { phase: t(`common:phase.${phase}`) })}>
      <QueryView query={recordsQuery}>
        {(records) => {
          const performance = records.find((record) => record.phase === phase)?.performance;
          if (!performance?.closedTradeCount)
            return <Text variant="secondary">{t('statistics.empty')}</Text>;
          return <StatisticsList performance={performance} />;
        }}
      </QueryView>
    </Card>
  );
}
