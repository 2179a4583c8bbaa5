import type { PhaseRecord } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button/Button';
import { FigureCell } from '../../ui/figure-cell/FigureCell';
import { FigureRow } from '../../ui/figure-cell/FigureRow';
import { MoneyText } from '../../ui/money-text/MoneyText';

interface PhaseResultProps {
  record: PhaseRecord;
  startBalanceCents: number;
}

/** Renders nothing while the phase is in progress. */
export function PhaseResult({ record, startBalanceCents }: PhaseResultProps): ReactElement | null {
  const { t } = useTranslation(['journey', 'account']);
  const navigation = useNavigation();
  const { accountId, phase, finalFigures } = record;
  if (finalFigures === null) return null;

  // Equity includes the open loss of a phase that failed.
  const resultCents = finalFigures.equityCents - startBalanceCents;
  return (
    <>
      <FigureRow>
        {/* Payouts lower a funded phase's equity, so `resultCents` would count them as a loss. */}
        {phase === 'funded' ? (
          <FigureCell
            label={t('finalEquity')}
            value={<MoneyText cents={finalFigures.equityCents} />}
          />
        ) : (
          <FigureCell label={t('result')} value={<MoneyText cents={resultCents} isSigned />} />
        )}
        <FigureCell label={t('tradingDays')} value={finalFigures.tradingDays} />
      </FigureRow>
      <Button
        isCompact
        variant="secondary"
        icon={ChartColumn}
        label={t('viewAnalysis', { phase: t(`account:phase.${phase}`) })}
        onPress={() => navigation.navigate('Analysis', { accountId, phase })}
      />
    </>
  );
}
