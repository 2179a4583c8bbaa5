import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/empty-state/EmptyState';

interface EmptyRankingProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function EmptyRanking({ isFiltered, onClearFilters }: EmptyRankingProps): ReactElement {
  const { t } = useTranslation('leaderboard', { keyPrefix: 'empty' });
  if (!isFiltered) return <EmptyState icon={Trophy} title={t('title')} message={t('message')} />;
  return (
    <EmptyState
      icon={Trophy}
      title={t('filteredTitle')}
      message={t('filteredMessage')}
      action={{ label: t('clearFilters'), onPress: onClearFilters }}
    />
  );
}
