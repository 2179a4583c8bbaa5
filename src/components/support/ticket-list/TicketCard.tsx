import type { Ticket } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDateTime } from '../../../formatting/dates';
import { spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { TicketStatusBadge } from '../ticket-status-badge/TicketStatusBadge';

export function TicketCard({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const lastReply = ticket.replies.at(-1);

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
    >
      <View style={styles.heading}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.subject}>
          {ticket.subject}
        </AppText>
        <TicketStatusBadge status={ticket.status} />
      </View>
      <AppText color="secondary" numberOfLines={2}>
        {t('tickets.preview', {
          author: t(`author.${lastReply?.from ?? 'trader'}`),
          text: lastReply?.text ?? ticket.message,
        })}
      </AppText>
      <AppText variant="caption" color="muted">
        {formatDateTime(ticket.updatedAt)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subject: { flex: 1 },
});
