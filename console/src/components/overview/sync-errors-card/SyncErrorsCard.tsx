import type { SyncError } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';

import { useSyncErrors } from '../../../hooks/overviewQueries';
import { getDetailPath } from '../../../navigation/paths';
import { Card } from '../../ui/card/Card';
import { PagedTable } from '../../ui/table/PagedTable';
import { Text } from '../../ui/text/Text';
import { Timestamp } from '../../ui/timestamp/Timestamp';

function ErrorSource({
  error: { accountId, login, shardIndex },
}: {
  error: SyncError;
}): ReactElement {
  const { t } = useTranslation(['overview', 'common']);
  return (
    <>
      {accountId === null ? (
        t('syncErrors.gateway')
      ) : (
        <Link to={getDetailPath('accounts', accountId)}>{t('common:login', { login })}</Link>
      )}
      <Text variant="caption">{t('feed.shardName', { shardIndex })}</Text>
    </>
  );
}

export function SyncErrorsCard(): ReactElement {
  const { t } = useTranslation(['overview', 'common']);
  const errors = useSyncErrors();
  return (
    <Card title={t('syncErrors.title')}>
      <PagedTable
        label={t('syncErrors.title')}
        list={errors}
        getItemKey={({ id }) => id}
        emptyState={<Text variant="secondary">{t('syncErrors.empty')}</Text>}
        columns={[
          {
            header: t('syncErrors.source'),
            width: '140px',
            renderCell: (error) => <ErrorSource error={error} />,
          },
          {
            header: t('syncErrors.cause'),
            renderCell: ({ kind, cause }) => (
              <>
                {t(`common:feedIssue.${kind}`)}
                <Text variant="caption">{cause}</Text>
              </>
            ),
          },
          {
            header: t('syncErrors.occurredAt'),
            align: 'end',
            renderCell: ({ occurredAt }) => <Timestamp time={occurredAt} showsAge />,
          },
        ]}
      />
    </Card>
  );
}
