import { applyRateRoundingUp, type ProductDefinition } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChallengeTitle } from '../../../hooks/useChallengeTitle';
import { Card } from '../../ui/card/Card';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { Text } from '../../ui/text/Text';
import { ValueList } from '../../ui/value-list/ValueList';

const SAMPLE_PROFIT_CENTS = 100_000;

function ProductAmounts({ product }: { product: ProductDefinition }): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const getChallengeTitle = useChallengeTitle();

  function renderAmount(rateBps: number): ReactElement {
    return <MoneyText cents={applyRateRoundingUp(product.sizeCents, rateBps)} />;
  }

  return (
    <ValueList
      rows={[
        { label: t('columns.product'), value: <strong>{getChallengeTitle(product)}</strong> },
        { label: t('columns.price'), value: <MoneyText cents={product.priceCents} /> },
        ...product.profitTargetBps.map((targetBps, index) => ({
          label: t('preview.target', { phaseNumber: index + 1 }),
          value: renderAmount(targetBps),
        })),
        { label: t('common:lossRule.daily_loss'), value: renderAmount(product.dailyLossBps) },
        { label: t('common:lossRule.max_drawdown'), value: renderAmount(product.maxDrawdownBps) },
        {
          label: t('preview.traderShare'),
          value: (
            <MoneyText cents={applyRateRoundingUp(SAMPLE_PROFIT_CENTS, product.profitSplitBps)} />
          ),
        },
      ]}
    />
  );
}

/** `product` is undefined while the form is incomplete or invalid. */
export function ProductPreview({
  product,
}: {
  product: ProductDefinition | undefined;
}): ReactElement {
  const { t } = useTranslation('products');
  return (
    <Card title={t('preview.title')}>
      {product ? (
        <ProductAmounts product={product} />
      ) : (
        <Text variant="secondary">{t('preview.incomplete')}</Text>
      )}
    </Card>
  );
}
