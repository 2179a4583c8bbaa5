import type { Ticket } from '@phasecrest/domain';
import type { ReactElement } from 'react';

import { BreachPanel } from '../../breach/breach-panel/BreachPanel';
import { PageLayout } from '../../shell/page-layout/PageLayout';
import { TraderAccountsCard } from '../../trader/trader-accounts-card/TraderAccountsCard';
import { TraderCard } from '../../trader/trader-card/TraderCard';
import { SplitView, Stack } from '../../ui/layout/Layout';
import { CloseTicketButton } from '../close-ticket-button/CloseTicketButton';
import { ReplyForm } from '../reply-form/ReplyForm';
import { TicketBadges } from '../ticket-badges/TicketBadges';
import { TicketThread } from '../ticket-thread/TicketThread';

export function TicketDetail({ ticket }: { ticket: Ticket }): ReactElement {
  return (
    <PageLayout
      title={ticket.subject}
      parentSection="tickets"
      badges={<TicketBadges ticket={ticket} />}
      actions={<CloseTicketButton ticket={ticket} />}
    >
      <SplitView>
        <Stack>
          <TicketThread ticket={ticket} />
          <ReplyForm ticket={ticket} />
        </Stack>
        <Stack>
          {ticket.breachReference !== null && <BreachPanel {...ticket.breachReference} />}
          <TraderCard userId={ticket.userId} />
          <TraderAccountsCard userId={ticket.userId} />
        </Stack>
      </SplitView>
    </PageLayout>
  );
}
