import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCountsCard } from '../components/overview/account-counts-card/AccountCountsCard';
import { FailedCommandsCard } from '../components/overview/failed-commands-card/FailedCommandsCard';
import { FeedHealthCard } from '../components/overview/feed-health-card/FeedHealthCard';
import { OverviewTotals } from '../components/overview/overview-totals/OverviewTotals';
import { SyncErrorsCard } from '../components/overview/sync-errors-card/SyncErrorsCard';
import { PageLayout } from '../components/shell/page-layout/PageLayout';
import { SplitView, Stack } from '../components/ui/layout/Layout';

export function OverviewPage(): ReactElement {
  const { t } = useTranslation(['overview', 'common']);
  return (
    <PageLayout title={t('common:sections.overview')} description={t('description')}>
      <OverviewTotals />
      <FailedCommandsCard />
      <SplitView>
        <Stack>
          <FeedHealthCard />
          <SyncErrorsCard />
        </Stack>
        <AccountCountsCard />
      </SplitView>
    </PageLayout>
  );
}
