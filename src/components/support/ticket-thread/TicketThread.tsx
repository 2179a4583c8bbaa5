import type { Ticket } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessageBubble } from './MessageBubble';
import { TicketScreenshot } from './TicketScreenshot';
import { formatDate } from '../../../formatting/dates';
import { spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { Button } from '../../ui/button/Button';
import { Divider } from '../../ui/divider/Divider';
import { TicketStatusBadge } from '../ticket-status-badge/TicketStatusBadge';

interface TicketThreadProps {
  ticket: Ticket;
  /** Fires when the thread appears and when a reply makes it grow. */
  onLayout: () => void;
}

export function TicketThread({ ticket, onLayout }: TicketThreadProps): ReactElement {
  const { t } = useTranslation('support', { keyPrefix: 'thread' });
  const navigation = useNavigation();
  const { breachReference } = ticket;

  return (
    <View style={styles.thread} onLayout={onLayout}>
      <AppText variant="heading" role="heading">
        {ticket.subject}
      </AppText>
      <View style={styles.summary}>
        <TicketStatusBadge status={ticket.status} />
        <AppText variant="caption" color="muted">
          {t('opened', { date: formatDate(ticket.createdAt) })}
        </AppText>
      </View>
      {breachReference !== null && (
        <Button
          variant="secondary"
          isCompact
          icon={ShieldX}
          label={t('viewBreachReport')}
          onPress={() => navigation.navigate('BreachReport', breachReference)}
        />
      )}
      <Divider />
      <MessageBubble from="trader" text={ticket.message} at={ticket.createdAt}>
        {ticket.hasAttachment && <TicketScreenshot ticketId={ticket.id} />}
      </MessageBubble>
      {ticket.replies.map((reply) => (
        <MessageBubble key={reply.id} {...reply} />
      ))}
      {ticket.status === 'open' && (
        <AppText variant="caption" color="muted" align="center">
          {t('awaitingReply')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 1, gap: spacing.sm },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
