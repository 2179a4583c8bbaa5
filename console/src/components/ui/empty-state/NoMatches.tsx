import { SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router-dom';

import { EmptyState } from './EmptyState';
import { ButtonLink } from '../button/ButtonLink';

/** The empty state of a filtered list. */
export function NoMatches({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { pathname } = useLocation();
  return (
    <EmptyState icon={SearchX} title={t('noMatches')} message={message}>
      <ButtonLink variant="secondary" to={pathname} label={t('clearFilters')} />
    </EmptyState>
  );
}
