import type { ChallengeProduct } from '@phasecrest/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBps } from '../../../../../src/formatting/numbers';
import { formatProfitTargets } from '../../../formatting/profitTargets';
import { useChallengeTitle } from '../../../hooks/useChallengeTitle';
import type { PagedList } from '../../../hooks/usePagedList';
import { getDetailPath } from '../../../navigation/paths';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { PagedTable } from '../../ui/table/PagedTable';
import { RowLink } from '../../ui/table/RowLink';
import { AvailabilityBadge } from '../availability-badge/AvailabilityBadge';

interface ProductsTableProps {
  products: PagedList<ChallengeProduct>;
  emptyState: ReactNode;
}

export function ProductsTable({ products, emptyState }: ProductsTableProps): ReactElement {
  const { t } = useTranslation(['common', 'products']);
  const getChallengeTitle = useChallengeTitle();
  return (
    <PagedTable
      label={t('sections.products')}
      list={products}
      getItemKey={({ id }) => id}
      emptyState={emptyState}
      columns={[
        {
          header: t('products:columns.product'),
          renderCell: (product) => (
            <RowLink to={getDetailPath('products', product.id)}>
              {getChallengeTitle(product)}
            </RowLink>
          ),
        },
        {
          header: t('columns.status'),
          renderCell: ({ active }) => <AvailabilityBadge isActive={active} />,
        },
        {
          header: t('rules.profitTarget'),
          align: 'end',
          renderCell: ({ profitTargetBps }) => formatProfitTargets(profitTargetBps),
        },
        {
          header: t('lossRule.daily_loss'),
          align: 'end',
          renderCell: ({ dailyLossBps }) => formatBps(dailyLossBps),
        },
        {
          header: t('lossRule.max_drawdown'),
          align: 'end',
          renderCell: ({ maxDrawdownBps }) => formatBps(maxDrawdownBps),
        },
        {
          header: t('rules.minTradingDays'),
          align: 'end',
          renderCell: ({ minTradingDays }) => minTradingDays,
        },
        {
          header: t('rules.profitSplit'),
          align: 'end',
          renderCell: ({ profitSplitBps }) => formatBps(profitSplitBps),
        },
        {
          header: t('products:columns.price'),
          align: 'end',
          renderCell: ({ priceCents }) => <MoneyText cents={priceCents} />,
        },
      ]}
    />
  );
}
