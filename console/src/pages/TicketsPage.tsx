import { TICKET_STATUSES } from '@phasecrest/domain';
import { MessagesSquare } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageLayout } from '../components/shell/page-layout/PageLayout';
import { TicketBadges } from '../components/ticket/ticket-badges/TicketBadges';
import { TraderName } from '../components/trader/trader-name/TraderName';
import { Card } from '../components/ui/card/Card';
import { ChipGroup } from '../components/ui/chip-group/ChipGroup';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { PagedTable } from '../components/ui/table/PagedTable';
import { RowLink } from '../components/ui/table/RowLink';
import { Timestamp } from '../components/ui/timestamp/Timestamp';
import { useTicketQueue } from '../hooks/ticketQueries';
import { useUrlOption } from '../hooks/useUrlFilter';
import { getDetailPath } from '../navigation/paths';

export function TicketsPage(): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const [status = 'open', setStatus] = useUrlOption('status', TICKET_STATUSES);
  const tickets = useTicketQueue(status);

  return (
    <PageLayout title={t('common:sections.tickets')} description={t(`queue.${status}.description`)}>
      <ChipGroup
        label={t('common:columns.status')}
        options={TICKET_STATUSES.map((value) => ({ value, label: t(`common:status.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <Card>
        <PagedTable
          label={t('common:sections.tickets')}
          list={tickets}
          getItemKey={({ id }) => id}
          emptyState={
            <EmptyState
              icon={MessagesSquare}
              title={t(`queue.${status}.emptyTitle`)}
              message={t(`queue.${status}.emptyMessage`)}
            />
          }
          columns={[
            {
              header: t('columns.subject'),
              width: '38%',
              renderCell: ({ id, subject }) => (
                <RowLink to={getDetailPath('tickets', id)}>{subject}</RowLink>
              ),
            },
            {
              header: t('common:columns.trader'),
              width: '26%',
              renderCell: ({ userId }) => <TraderName userId={userId} />,
            },
            {
              header: t('common:columns.status'),
              renderCell: (ticket) => <TicketBadges ticket={ticket} />,
            },
            {
              header: t('columns.replyCount'),
              align: 'end',
              renderCell: ({ replies }) => replies.length,
            },
            {
              header: t('columns.updatedAt'),
              align: 'end',
              renderCell: ({ updatedAt }) => <Timestamp time={updatedAt} showsAge />,
            },
          ]}
        />
      </Card>
    </PageLayout>
  );
}
