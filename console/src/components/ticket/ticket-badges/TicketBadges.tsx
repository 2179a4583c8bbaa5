import type { Ticket } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../ui/badge/Badge';
import { Row } from '../../ui/layout/Layout';
import { StatusBadge } from '../../ui/status-badge/StatusBadge';

export function TicketBadges({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('tickets');
  return (
    <Row>
      <StatusBadge status={ticket.status} />
      {ticket.breachReference !== null &&
        (ticket.isDecisionPending ? (
          <Badge tone="loss" label={t('breachReview.pending')} />
        ) : (
          <Badge tone="neutral" label={t('breachReview.decided')} />
        ))}
    </Row>
  );
}
