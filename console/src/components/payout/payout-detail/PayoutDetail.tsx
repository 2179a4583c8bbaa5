import type { Payout } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../../../src/formatting/money';
import { useEarlierPayouts, usePayoutAssignment } from '../../../hooks/payoutQueries';
import { useDocument } from '../../../hooks/useDocument';
import { StatisticsCard } from '../../account/statistics-card/StatisticsCard';
import { PAGE_SKELETON_HEIGHT } from '../../shell/detail-view/DetailView';
import { PageLayout } from '../../shell/page-layout/PageLayout';
import { TraderCard } from '../../trader/trader-card/TraderCard';
import { SplitView, Stack } from '../../ui/layout/Layout';
import { QueryView } from '../../ui/query-view/QueryView';
import { StatusBadge } from '../../ui/status-badge/StatusBadge';
import { DestinationCard } from '../destination-card/DestinationCard';
import { PayoutAccountCard } from '../payout-account-card/PayoutAccountCard';
import { PayoutActions } from '../payout-actions/PayoutActions';
import { PayoutHistoryCard } from '../payout-history-card/PayoutHistoryCard';
import { PayoutRequestCard } from '../payout-request-card/PayoutRequestCard';
import { PayoutWarnings } from '../payout-warnings/PayoutWarnings';

interface PayoutDetailProps {
  payout: Payout;
  /** The latest refetch of `payout` failed, so it could be missing a takeover. */
  isOutdated: boolean;
}

export function PayoutDetail({ payout, isOutdated }: PayoutDetailProps): ReactElement {
  const { t } = useTranslation('payouts');
  const accountQuery = useDocument('accounts', payout.accountId);
  const earlierPayouts = useEarlierPayouts(payout);
  const canSendTransfer = usePayoutAssignment(payout).isAssignee && !isOutdated;

  return (
    <QueryView query={accountQuery} skeletonHeight={PAGE_SKELETON_HEIGHT}>
      {(account) => (
        <PageLayout
          title={t('detailTitle', { amount: formatMoney(payout.amountCents) })}
          parentSection="payouts"
          badges={<StatusBadge status={payout.status} />}
          actions={
            account && (
              <PayoutActions payout={payout} account={account} canSendTransfer={canSendTransfer} />
            )
          }
        >
          {account && <PayoutWarnings payout={payout} account={account} />}
          <SplitView>
            <Stack>
              <DestinationCard payout={payout} canSendTransfer={canSendTransfer} />
              {account && <PayoutAccountCard account={account} />}
              {account && <StatisticsCard accountId={account.id} phase={account.phase} />}
              <PayoutHistoryCard
                title={t('history.earlier')}
                emptyMessage={t('history.noEarlier')}
                payouts={earlierPayouts}
              />
            </Stack>
            <Stack>
              <PayoutRequestCard payout={payout} />
              <TraderCard userId={payout.userId} />
            </Stack>
          </SplitView>
        </PageLayout>
      )}
    </QueryView>
  );
}
