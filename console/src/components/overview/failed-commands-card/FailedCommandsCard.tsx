import type { OutboxCommand } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RetryCommandButton } from './RetryCommandButton';
import { useFailedCommands, useQueueTotals } from '../../../hooks/overviewQueries';
import { TargetLink } from '../../audit/target-link/TargetLink';
import { TraderName } from '../../trader/trader-name/TraderName';
import { Badge } from '../../ui/badge/Badge';
import { Card } from '../../ui/card/Card';
import { PagedTable } from '../../ui/table/PagedTable';
import { Text } from '../../ui/text/Text';
import { Timestamp } from '../../ui/timestamp/Timestamp';

function CommandTarget({ command }: { command: OutboxCommand }): ReactElement | null {
  if ('payoutId' in command) return <TargetLink targetType="payout" targetId={command.payoutId} />;
  if ('orderId' in command) return <TargetLink targetType="order" targetId={command.orderId} />;
  if ('accountId' in command)
    return <TargetLink targetType="account" targetId={command.accountId} />;
  return null;
}

export function FailedCommandsCard(): ReactElement {
  const { t } = useTranslation(['overview', 'common']);
  const entries = useFailedCommands();
  const total = useQueueTotals().data?.failedCommandCount ?? 0;

  return (
    <Card
      title={t('commands.title')}
      accessory={total > 0 && <Badge tone="loss" label={t('commands.total', { total })} />}
    >
      <PagedTable
        label={t('commands.title')}
        list={entries}
        getItemKey={({ id }) => id}
        emptyState={<Text variant="secondary">{t('commands.empty')}</Text>}
        columns={[
          {
            header: t('commands.command'),
            width: '240px',
            renderCell: ({ command }) => (
              <>
                <strong>{t(`common:command.${command.type}`)}</strong>
                <Text variant="caption">
                  <CommandTarget command={command} />
                </Text>
              </>
            ),
          },
          {
            header: t('common:columns.trader'),
            width: '240px',
            renderCell: ({ userId }) => userId && <TraderName userId={userId} />,
          },
          {
            header: t('commands.lastError'),
            renderCell: ({ lastError, attemptCount }) => (
              <>
                <Text variant="secondary">{lastError}</Text>
                <Text variant="caption">{t('commands.attemptCount', { count: attemptCount })}</Text>
              </>
            ),
          },
          {
            header: t('commands.createdAt'),
            renderCell: ({ createdAt }) => <Timestamp time={createdAt} showsAge />,
          },
          {
            header: t('common:columns.actions'),
            align: 'end',
            renderCell: (entry) => <RetryCommandButton entry={entry} />,
          },
        ]}
      />
    </Card>
  );
}
