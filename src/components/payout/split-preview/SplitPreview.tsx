import type { PayoutSplit } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../formatting/money';
import { Card } from '../../ui/card/Card';
import { Divider } from '../../ui/divider/Divider';
import { LabeledValue } from '../../ui/labeled-value/LabeledValue';

export function SplitPreview({ split }: { split: PayoutSplit }): ReactElement {
  const { t } = useTranslation('payout', { keyPrefix: 'split' });
  return (
    <Card title={t('title')}>
      <LabeledValue label={t('youReceive')} value={formatMoney(split.amountCents)} color="profit" />
      <LabeledValue label={t('firmShare')} value={formatMoney(split.firmShareCents)} />
      <Divider />
      <LabeledValue label={t('newBalance')} value={formatMoney(split.newBalanceCents)} />
    </Card>
  );
}
