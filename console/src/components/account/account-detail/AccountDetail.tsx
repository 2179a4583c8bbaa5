import type { TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountPayouts } from '../../../hooks/payoutQueries';
import { useChallengeTitle } from '../../../hooks/useChallengeTitle';
import { AccountBreaches } from '../../breach/account-breaches/AccountBreaches';
import { OrdersCard } from '../../order/orders-card/OrdersCard';
import { PayoutHistoryCard } from '../../payout/payout-history-card/PayoutHistoryCard';
import { PageLayout } from '../../shell/page-layout/PageLayout';
import { TraderCard } from '../../trader/trader-card/TraderCard';
import { SplitView, Stack } from '../../ui/layout/Layout';
import { StatusBadge } from '../../ui/status-badge/StatusBadge';
import { AccountActions } from '../account-actions/AccountActions';
import { AccountFigures } from '../account-figures/AccountFigures';
import { AccountRulesCard } from '../account-rules-card/AccountRulesCard';
import { AccountStatusNotice } from '../account-status-notice/AccountStatusNotice';
import { ObjectivesCard } from '../objectives-card/ObjectivesCard';
import { PhaseBadge } from '../phase-badge/PhaseBadge';
import { PhasesCard } from '../phases-card/PhasesCard';
import { TradingHistory } from '../trading-history/TradingHistory';

export function AccountDetail({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const getChallengeTitle = useChallengeTitle();
  const payouts = useAccountPayouts(account.id);
  const { login, server } = account;

  return (
    <PageLayout
      title={getChallengeTitle(account.rules)}
      description={login === null ? t('common:noLogin') : t('loginOnServer', { login, server })}
      parentSection="accounts"
      badges={
        <>
          <PhaseBadge phase={account.phase} />
          <StatusBadge status={account.status} />
        </>
      }
      actions={<AccountActions account={account} />}
    >
      <AccountStatusNotice account={account} />
      <AccountFigures account={account} />
      <SplitView>
        <Stack>
          <AccountBreaches account={account} />
          <ObjectivesCard account={account} />
          <PhasesCard account={account} />
        </Stack>
        <Stack>
          <TraderCard userId={account.userId} />
          <AccountRulesCard account={account} />
        </Stack>
      </SplitView>
      <OrdersCard account={account} />
      {account.phase === 'funded' && (
        <PayoutHistoryCard
          title={t('common:sections.payouts')}
          emptyMessage={t('noPayouts')}
          payouts={payouts}
        />
      )}
      <TradingHistory account={account} />
    </PageLayout>
  );
}
