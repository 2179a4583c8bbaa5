import type { PhaseRecord } from '@phasecrest/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OverviewPanel } from './OverviewPanel';
import { SymbolsPanel } from './SymbolsPanel';
import { TradesPanel } from './TradesPanel';
import { EmptyState } from '../../ui/empty-state/EmptyState';

export const ANALYSIS_VIEWS = ['overview', 'trades', 'symbols'] as const;
export type AnalysisView = (typeof ANALYSIS_VIEWS)[number];

const PANELS_BY_VIEW = { overview: OverviewPanel, trades: TradesPanel, symbols: SymbolsPanel };

interface AnalysisPanelProps {
  phaseRecord: PhaseRecord;
  view: AnalysisView;
}

export function AnalysisPanel({ phaseRecord, view }: AnalysisPanelProps): ReactElement {
  const { t } = useTranslation('analysis', { keyPrefix: 'empty' });
  if (phaseRecord.performance.closedTradeCount === 0) {
    const message = t(phaseRecord.result === 'in_progress' ? 'message' : 'endedMessage');
    return <EmptyState icon={ChartColumn} title={t('title')} message={message} />;
  }
  const Panel = PANELS_BY_VIEW[view];
  return <Panel key={phaseRecord.phase} phaseRecord={phaseRecord} />;
}
