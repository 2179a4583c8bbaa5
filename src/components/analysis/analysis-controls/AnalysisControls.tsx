import type { Phase, PhaseRecord } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { ChipGroup } from '../../ui/chip/ChipGroup';
import { SegmentedControl } from '../../ui/segmented-control/SegmentedControl';
import { ANALYSIS_VIEWS, type AnalysisView } from '../analysis-panels/AnalysisPanel';

interface AnalysisControlsProps {
  phaseRecords: PhaseRecord[];
  selectedRecord: PhaseRecord;
  view: AnalysisView;
  onChangePhase: (phase: Phase) => void;
  onChangeView: (view: AnalysisView) => void;
}

export function AnalysisControls({
  phaseRecords,
  selectedRecord,
  view,
  onChangePhase,
  onChangeView,
}: AnalysisControlsProps): ReactElement {
  const { t } = useTranslation(['analysis', 'account']);
  return (
    <View style={styles.controls}>
      {phaseRecords.length > 1 && (
        <ChipGroup
          isScrollable
          label={t('phaseLabel')}
          options={phaseRecords.map(({ phase }) => ({
            value: phase,
            label: t(`account:phase.${phase}`),
          }))}
          value={selectedRecord.phase}
          onChange={onChangePhase}
        />
      )}
      {selectedRecord.performance.closedTradeCount > 0 && (
        <SegmentedControl
          label={t('viewLabel')}
          options={ANALYSIS_VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={onChangeView}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
});
