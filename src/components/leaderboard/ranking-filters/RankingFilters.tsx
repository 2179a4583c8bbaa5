import { CHALLENGE_TYPES, type LeaderboardFilter } from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatShortMoney } from '../../../formatting/money';
import { ChipGroup } from '../../ui/chip/ChipGroup';

interface RankingFiltersProps {
  filter: LeaderboardFilter;
  /** Undefined while a ranking loads; the previous sizes then stay on the screen. */
  sizesCents: number[] | undefined;
  onChange: (filter: LeaderboardFilter) => void;
}

export function RankingFilters({
  filter,
  sizesCents,
  onChange,
}: RankingFiltersProps): ReactElement {
  const { t } = useTranslation(['leaderboard', 'account']);
  const [shownSizesCents, setShownSizesCents] = useState(sizesCents ?? []);
  if (sizesCents !== undefined && sizesCents !== shownSizesCents) setShownSizesCents(sizesCents);

  return (
    <View>
      <ChipGroup
        isScrollable
        label={t('filter.type')}
        options={[
          { value: null, label: t('filter.allTypes') },
          ...CHALLENGE_TYPES.map((value) => ({ value, label: t(`account:type.${value}`) })),
        ]}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <ChipGroup
        isScrollable
        label={t('filter.size')}
        options={[
          { value: null, label: t('filter.allSizes') },
          ...shownSizesCents.map((value) => ({ value, label: formatShortMoney(value) })),
        ]}
        value={filter.sizeCents}
        onChange={(sizeCents) => onChange({ ...filter, sizeCents })}
      />
    </View>
  );
}
