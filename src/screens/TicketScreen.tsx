import type { ReactElement } from 'react';

import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { ReplyForm } from '../components/support/reply-form/ReplyForm';
import { TicketThread } from '../components/support/ticket-thread/TicketThread';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { useTicket } from '../hooks/support/ticketResources';
import { useScrollToEndOnKeyboard } from '../hooks/useScrollToEndOnKeyboard';
import type { ScreenProps } from '../navigation/routes';

const SKELETON_HEIGHTS = [60, 112, 88];

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactElement {
  const ticketResource = useTicket(route.params.ticketId);
  const scrollView = useScrollToEndOnKeyboard();

  return (
    <ScreenContainer banner={<ConnectionBanner />} scrollViewRef={scrollView}>
      <ResourceView
        resource={ticketResource}
        skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}
      >
        {(ticket) => (
          <>
            <TicketThread
              ticket={ticket}
              onLayout={() => scrollView.current?.scrollToEnd({ animated: false })}
            />
            <ReplyForm ticket={ticket} />
          </>
        )}
      </ResourceView>
    </ScreenContainer>
  );
}
