import { isExchangeRateExpired } from '@phasecrest/domain';
import { ArrowRightLeft, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RateActions } from '../components/exchange-rate/rate-actions/RateActions';
import { RateDialog } from '../components/exchange-rate/rate-dialog/RateDialog';
import { PageLayout } from '../components/shell/page-layout/PageLayout';
import { Badge } from '../components/ui/badge/Badge';
import { Card } from '../components/ui/card/Card';
import { DialogButton } from '../components/ui/dialog/DialogButton';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { PagedTable } from '../components/ui/table/PagedTable';
import { Text } from '../components/ui/text/Text';
import { Timestamp } from '../components/ui/timestamp/Timestamp';
import { formatSampleConversion, getCurrencyName } from '../formatting/currencies';
import { formatDecimal } from '../formatting/decimals';
import { useExchangeRates } from '../hooks/useExchangeRates';

export function ExchangeRatesPage(): ReactElement {
  const { t } = useTranslation(['rates', 'common']);
  const rates = useExchangeRates();
  const addButton = (
    <DialogButton icon={Plus} label={t('add')}>
      {(closeDialog) => <RateDialog rate={null} onClose={closeDialog} />}
    </DialogButton>
  );

  return (
    <PageLayout title={t('title')} description={t('description')} actions={addButton}>
      <Card>
        <PagedTable
          label={t('title')}
          list={rates}
          getItemKey={({ currency }) => currency}
          emptyState={
            <EmptyState
              icon={ArrowRightLeft}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          }
          columns={[
            {
              header: t('columns.currency'),
              renderCell: ({ currency }) => (
                <>
                  <strong>{currency}</strong>
                  <Text variant="caption">{getCurrencyName(currency)}</Text>
                </>
              ),
            },
            {
              header: t('common:columns.status'),
              renderCell: (rate) =>
                isExchangeRateExpired(rate, rates.query.dataUpdatedAt) ? (
                  <Badge tone="warning" label={t('expired')} />
                ) : (
                  <Badge tone="profit" label={t('current')} />
                ),
            },
            {
              header: t('columns.updatedAt'),
              renderCell: ({ updatedAt }) => <Timestamp time={updatedAt} showsAge />,
            },
            {
              header: t('columns.unitsPerUsd'),
              align: 'end',
              renderCell: ({ unitsPerUsd }) => (
                <Text variant="figure">{formatDecimal(unitsPerUsd)}</Text>
              ),
            },
            {
              header: t('columns.sample'),
              align: 'end',
              renderCell: (rate) => (
                <Text variant="figure" tone="neutral">
                  {formatSampleConversion(rate)}
                </Text>
              ),
            },
            {
              header: t('common:columns.actions'),
              align: 'end',
              renderCell: (rate) => <RateActions rate={rate} />,
            },
          ]}
        />
      </Card>
    </PageLayout>
  );
}
