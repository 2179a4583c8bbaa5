import { calculateForfeitedPayout, type TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../formatting/money';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { useLoginLabel } from '../../account/account-title/useLoginLabel';
import { PhaseBadge } from '../../account/phase-badge/PhaseBadge';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { Divider } from '../../ui/divider/Divider';
import { LabeledValue } from '../../ui/labeled-value/LabeledValue';

export function ForfeitureCard({ accounts }: { accounts: TradingAccount[] }): ReactElement | null {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion.forfeiture' });
  const getTitle = useAccountTitle();
  const getLoginLabel = useLoginLabel();
  const liveAccounts = accounts.filter(({ status }) => status !== 'failed');
  const payoutCents = calculateForfeitedPayout(accounts);
  if (liveAccounts.length === 0) return null;

  return (
    <Card title={t('title')}>
      {liveAccounts.map((account) => (
        <LabeledValue
          key={account.id}
          label={getTitle(account.rules)}
          description={getLoginLabel(account)}
          value={<PhaseBadge phase={account.phase} />}
        />
      ))}
      <Divider />
      {payoutCents > 0 && (
        <LabeledValue label={t('payout')} value={formatMoney(payoutCents)} color="loss" />
      )}
      <AppText variant="caption" color="muted">
        {t('noRefund')}
      </AppText>
    </Card>
  );
}
