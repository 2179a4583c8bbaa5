import type { PhaseRecord } from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../ui/chip/ChipGroup';
import { ClosedTradeList } from '../closed-trade-list/ClosedTradeList';

const SORT_DIRECTIONS = ['desc', 'asc'] as const;

export function TradesPanel({ phaseRecord }: { phaseRecord: PhaseRecord }): ReactElement {
  const { t } = useTranslation('analysis', { keyPrefix: 'sort' });
  const [sortDirection, setSortDirection] = useState<(typeof SORT_DIRECTIONS)[number]>('desc');
  const options = SORT_DIRECTIONS.map((value) => ({ value, label: t(value) }));

  return (
    <ClosedTradeList
      phaseRecord={phaseRecord}
      sortDirection={sortDirection}
      header={
        <ChipGroup
          label={t('label')}
          options={options}
          value={sortDirection}
          onChange={setSortDirection}
        />
      }
    />
  );
}
