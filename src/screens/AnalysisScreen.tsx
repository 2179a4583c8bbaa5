import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { AnalysisControls } from '../components/analysis/analysis-controls/AnalysisControls';
import {
  AnalysisPanel,
  type AnalysisView,
} from '../components/analysis/analysis-panels/AnalysisPanel';
import { ExportButton } from '../components/analysis/export-button/ExportButton';
import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { usePhaseRecords } from '../hooks/account/usePhaseRecords';
import type { ScreenProps } from '../navigation/routes';

const SKELETON_HEIGHTS = [44, 138, 260, 300];

export function AnalysisScreen({ route, navigation }: ScreenProps<'Analysis'>): ReactElement {
  const [view, setView] = useState<AnalysisView>('overview');
  const scrollView = useRef<ScrollView>(null);
  const phaseRecords = usePhaseRecords(route.params.accountId);
  const records = phaseRecords.data ?? [];
  const record = records.find(({ phase }) => phase === route.params.phase) ?? records.at(-1);
  const hasTrades = record !== undefined && record.performance.closedTradeCount > 0;
  const isListShown = hasTrades && view === 'trades';

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: hasTrades ? () => <ExportButton phaseRecord={record} /> : undefined,
    });
  }, [hasTrades, navigation, record]);

  function handleChangeView(selectedView: AnalysisView): void {
    setView(selectedView);
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }

  const pinnedContent = (
    <>
      <ConnectionBanner />
      {record && (
        <AnalysisControls
          phaseRecords={records}
          selectedRecord={record}
          view={view}
          onChangePhase={(phase) => navigation.setParams({ phase })}
          onChangeView={handleChangeView}
        />
      )}
    </>
  );

  return (
    <ScreenContainer banner={pinnedContent} isScrollable={!isListShown} scrollViewRef={scrollView}>
      <ResourceView resource={phaseRecords} skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}>
        {() => record && <AnalysisPanel phaseRecord={record} view={view} />}
      </ResourceView>
    </ScreenContainer>
  );
}
