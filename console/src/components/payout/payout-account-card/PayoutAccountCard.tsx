import type { TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';

import { formatDate } from '../../../../../src/formatting/dates';
import { formatBps } from '../../../../../src/formatting/numbers';
import { useChallengeTitle } from '../../../hooks/useChallengeTitle';
import { getDetailPath } from '../../../navigation/paths';
import { Card } from '../../ui/card/Card';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { StatusBadge } from '../../ui/status-badge/StatusBadge';
import { ValueList } from '../../ui/value-list/ValueList';

export function PayoutAccountCard({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const getChallengeTitle = useChallengeTitle();
  return (
    <Card
      title={t('common:columns.account')}
      accessory={<Link to={getDetailPath('accounts', account.id)}>{t('openAccount')}</Link>}
    >
      <ValueList
        layout="grid"
        rows={[
          { label: t('fields.challenge'), value: getChallengeTitle(account.rules) },
          { label: t('fields.login'), value: account.login },
          { label: t('common:columns.status'), value: <StatusBadge status={account.status} /> },
          { label: t('fields.fundedAt'), value: account.fundedAt && formatDate(account.fundedAt) },
          { label: t('figures.balance'), value: <MoneyText cents={account.balanceCents} /> },
          { label: t('figures.equity'), value: <MoneyText cents={account.equityCents} /> },
          { label: t('objectives.tradingDays'), value: account.tradingDays },
          { label: t('common:rules.profitSplit'), value: formatBps(account.rules.profitSplitBps) },
        ]}
      />
    </Card>
  );
}
