import { isDataDelayed } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCount } from '../../../../../src/formatting/numbers';
import { useShardHealth } from '../../../hooks/overviewQueries';
import { Badge } from '../../ui/badge/Badge';
import { Card } from '../../ui/card/Card';
import { ElapsedTime } from '../../ui/elapsed-time/ElapsedTime';
import { Notice } from '../../ui/notice/Notice';
import { QueryView } from '../../ui/query-view/QueryView';
import { Table } from '../../ui/table/Table';
import { Text } from '../../ui/text/Text';

export function FeedHealthCard(): ReactElement {
  const { t } = useTranslation(['overview', 'common']);
  const shardsQuery = useShardHealth();

  return (
    <Card title={t('feed.title')}>
      <QueryView query={shardsQuery} skeletonHeight={70}>
        {(shards) =>
          shards.length === 0 ? (
            <Notice tone="warning" message={t('feed.neverSynced')} />
          ) : (
            <Table
              label={t('feed.title')}
              items={shards}
              getItemKey={({ shardIndex }) => String(shardIndex)}
              columns={[
                {
                  header: t('feed.shard'),
                  renderCell: ({ shardIndex }) => (
                    <strong>{t('feed.shardName', { shardIndex })}</strong>
                  ),
                },
                {
                  header: t('common:columns.status'),
                  renderCell: ({ syncedAt }) =>
                    isDataDelayed(syncedAt, shardsQuery.dataUpdatedAt) ? (
                      <Badge tone="loss" label={t('feed.delayed')} />
                    ) : (
                      <Badge tone="profit" label={t('feed.live')} />
                    ),
                },
                {
                  header: t('feed.lastSync'),
                  width: '25%',
                  renderCell: ({ syncedAt }) => <ElapsedTime since={syncedAt} />,
                },
                {
                  header: t('feed.affectedAccounts'),
                  align: 'end',
                  renderCell: ({ affectedAccountCount: count }) => (
                    <Text variant="figure" tone={count > 0 ? 'warning' : undefined}>
                      {formatCount(count)}
                    </Text>
                  ),
                },
              ]}
            />
          )
        }
      </QueryView>
    </Card>
  );
}
