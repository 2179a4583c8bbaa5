import type { PhaseRecord } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupResultsCard } from '../group-results-card/GroupResultsCard';

export function SymbolsPanel({ phaseRecord }: { phaseRecord: PhaseRecord }): ReactElement {
  const { t } = useTranslation(['analysis', 'account']);
  const { bySymbol, bySide } = phaseRecord.performance;
  const sideResults = bySide.map((result) => ({
    ...result,
    key: t(`account:trade.side.${result.key}`),
  }));
  return (
    <>
      <GroupResultsCard title={t('groups.bySymbol')} results={bySymbol} />
      <GroupResultsCard title={t('groups.bySide')} results={sideResults} />
    </>
  );
}
