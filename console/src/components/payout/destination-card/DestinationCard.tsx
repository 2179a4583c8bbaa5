import { formatPlainAmount, type Payout } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssigneeNotice } from './AssigneeNotice';
import styles from './DestinationCard.module.css';
import { useDestinationRows } from './useDestinationRows';
import { Badge } from '../../ui/badge/Badge';
import { Card } from '../../ui/card/Card';
import { CopyButton } from '../../ui/copy-button/CopyButton';
import { Text } from '../../ui/text/Text';

interface DestinationCardProps {
  payout: Payout;
  canSendTransfer: boolean;
}

export function DestinationCard({ payout, canSendTransfer }: DestinationCardProps): ReactElement {
  const { t } = useTranslation('payouts');
  const { status, destination, amountCents } = payout;
  // Without a symbol or grouping, the amount pastes into any bank's form.
  const amountRow = { label: t('destination.amount'), text: formatPlainAmount(amountCents) };
  const rows = [...useDestinationRows(payout, canSendTransfer), amountRow];

  return (
    <Card
      title={t('destination.title')}
      accessory={destination && <Badge tone="accent" label={t(`method.${destination.kind}`)} />}
    >
      {status === 'approved' ? (
        <AssigneeNotice payout={payout} canSendTransfer={canSendTransfer} />
      ) : (
        <Text variant="secondary">{t(`transfer.${status}`)}</Text>
      )}
      {destination === null ? (
        <Text variant="secondary">{t('destination.deleted')}</Text>
      ) : (
        <dl>
          {rows.map(({ label, text }) => (
            <div key={label} className={styles.row}>
              <dt>{label}</dt>
              <dd>
                <Text variant="code">{text}</Text>
                {canSendTransfer && <CopyButton name={label} value={text} />}
              </dd>
            </div>
          ))}
        </dl>
      )}
    </Card>
  );
}
