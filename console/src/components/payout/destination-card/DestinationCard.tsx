import { formatPlainAmount, type Payout } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApproverNotice } from './ApproverNotice';
import styles from './DestinationCard.module.css';
import { useDestinationRows } from './useDestinationRows';
import { Badge } from '../../ui/badge/Badge';
import { Card } from '../../ui/card/Card';
import { CopyButton } from '../../ui/copy-button/CopyButton';
import { Text } from '../../ui/text/Text';

export function DestinationCard({
  payout: { id, status, destination, amountCents },
}: {
  payout: Payout;
}): ReactElement {
  const { t } = useTranslation('payouts');
  // Without a symbol or grouping, the amount pastes into any bank's form.
  const amountRow = { label: t('destination.amount'), text: formatPlainAmount(amountCents) };
  const rows = [...useDestinationRows(destination), amountRow];
  const isOpen = status === 'requested' || status === 'approved';

  return (
    <Card
      title={t('destination.title')}
      accessory={destination && <Badge tone="accent" label={t(`method.${destination.kind}`)} />}
    >
      {status === 'approved' ? (
        <ApproverNotice payoutId={id} />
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
                {isOpen && <CopyButton name={label} value={text} />}
              </dd>
            </div>
          ))}
        </dl>
      )}
    </Card>
  );
}
