import { calculateStatistics, type PhaseRecord, type ServerDay } from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../ui/app-text/AppText';
import { DayTradesSheet } from '../day-trades-sheet/DayTradesSheet';
import { ProfitCalendar } from '../profit-calendar/ProfitCalendar';
import { WinLossCard } from '../win-loss-card/WinLossCard';
import { WinRateCard } from '../win-rate-card/WinRateCard';

export function OverviewPanel({ phaseRecord }: { phaseRecord: PhaseRecord }): ReactElement {
  const { t } = useTranslation('analysis');
  // `day` stays set after the sheet closes, so that its content remains while it fades out.
  const [daySheet, setDaySheet] = useState<{ day: ServerDay; isVisible: boolean } | null>(null);
  const statistics = calculateStatistics(phaseRecord.performance);

  return (
    <>
      <WinRateCard statistics={statistics} />
      <WinLossCard statistics={statistics} />
      <ProfitCalendar
        dayResults={Object.values(phaseRecord.performance.byDay)}
        onSelectDay={(day) => setDaySheet({ day, isVisible: true })}
      />
      <AppText variant="caption" color="muted">
        {t('statistics.note')}
      </AppText>
      {daySheet && (
        <DayTradesSheet
          {...daySheet}
          phaseRecord={phaseRecord}
          onClose={() => setDaySheet({ ...daySheet, isVisible: false })}
        />
      )}
    </>
  );
}
