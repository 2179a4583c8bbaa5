import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TicketCard } from './TicketCard';
import { useTickets } from '../../../hooks/support/ticketResources';
import { PagedResourceList } from '../../connection/paged-resource-list/PagedResourceList';
import { EmptyState } from '../../ui/empty-state/EmptyState';

export function TicketList(): ReactElement {
  const { t } = useTranslation('support', { keyPrefix: 'tickets.empty' });
  return (
    <PagedResourceList
      resource={useTickets()}
      getItemKey={({ id }) => id}
      renderItem={(ticket) => <TicketCard ticket={ticket} />}
      emptyState={<EmptyState icon={MessageCircle} title={t('title')} message={t('message')} />}
    />
  );
}
