import { PAYOUT_STATUSES, type PayoutStatus } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutQueue } from '../components/payout/payout-queue/PayoutQueue';
import { PageLayout } from '../components/shell/page-layout/PageLayout';
import { Card } from '../components/ui/card/Card';
import { ChipGroup } from '../components/ui/chip-group/ChipGroup';
import { useQueueTotals } from '../hooks/overviewQueries';
import { useUrlOption } from '../hooks/useUrlFilter';

export function PayoutsPage(): ReactElement {
  const { t } = useTranslation(['common', 'payouts']);
  const [status = 'requested', setStatus] = useUrlOption('status', PAYOUT_STATUSES);
  const totals = useQueueTotals().data;
  const waitingCounts: Partial<Record<PayoutStatus, number>> = {
    requested: totals?.requestedPayouts.count,
    approved: totals?.approvedPayouts.count,
  };

  return (
    <PageLayout
      title={t('sections.payouts')}
      description={t(`payouts:queue.${status}.description`)}
    >
      <ChipGroup
        label={t('columns.status')}
        options={PAYOUT_STATUSES.map((value) => ({
          value,
          label: t(`status.${value}`),
          count: waitingCounts[value],
        }))}
        value={status}
        onChange={setStatus}
      />
      <Card>
        <PayoutQueue status={status} />
      </Card>
    </PageLayout>
  );
}
