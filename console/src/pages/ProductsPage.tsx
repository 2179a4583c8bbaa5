import { CHALLENGE_TYPES } from '@phasecrest/domain';
import { Plus, Tags } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductsTable } from '../components/product/products-table/ProductsTable';
import { PageLayout } from '../components/shell/page-layout/PageLayout';
import { ButtonLink } from '../components/ui/button/ButtonLink';
import { Card } from '../components/ui/card/Card';
import { OptionalFilter } from '../components/ui/chip-group/OptionalFilter';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { NoMatches } from '../components/ui/empty-state/NoMatches';
import { Row } from '../components/ui/layout/Layout';
import { useProducts } from '../hooks/useProducts';
import { useUrlOption } from '../hooks/useUrlFilter';
import { NEW_PRODUCT_PATH } from '../navigation/paths';

const AVAILABILITIES = ['active', 'inactive'] as const;

export function ProductsPage(): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const [type, setType] = useUrlOption('type', CHALLENGE_TYPES);
  const [availability, setAvailability] = useUrlOption('status', AVAILABILITIES);
  const products = useProducts({ type, active: availability && availability === 'active' });
  const emptyState =
    type || availability ? (
      <NoMatches message={t('list.noMatch')} />
    ) : (
      <EmptyState icon={Tags} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
    );

  return (
    <PageLayout
      title={t('common:sections.products')}
      description={t('list.description')}
      actions={<ButtonLink to={NEW_PRODUCT_PATH} icon={Plus} label={t('create')} />}
    >
      <Row justify="space-between">
        <OptionalFilter
          label={t('fields.type')}
          values={CHALLENGE_TYPES}
          getLabel={(value) => t(`common:challengeType.${value}`)}
          value={type}
          onChange={setType}
        />
        <OptionalFilter
          label={t('common:columns.status')}
          values={AVAILABILITIES}
          getLabel={(value) => t(`availability.${value}`)}
          value={availability}
          onChange={setAvailability}
        />
      </Row>
      <Card>
        <ProductsTable products={products} emptyState={emptyState} />
      </Card>
    </PageLayout>
  );
}
