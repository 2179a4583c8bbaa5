import { SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PATHS, type Section } from '../../../navigation/paths';
import { ButtonLink } from '../../ui/button/ButtonLink';
import { Card } from '../../ui/card/Card';
import { EmptyState } from '../../ui/empty-state/EmptyState';
import { PageLayout } from '../page-layout/PageLayout';

export function NotFound({ section }: { section: Section }): ReactElement {
  const { t } = useTranslation();
  return (
    <PageLayout title={t('notFound.pageTitle')}>
      <Card>
        <EmptyState icon={SearchX} title={t('notFound.title')} message={t('notFound.message')}>
          <ButtonLink
            variant="secondary"
            to={PATHS[section]}
            label={t('notFound.action', { section: t(`sections.${section}`) })}
          />
        </EmptyState>
      </Card>
    </PageLayout>
  );
}
