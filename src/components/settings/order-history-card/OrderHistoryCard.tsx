import type { Order, OrderStatus } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatDateTime } from '../../../formatting/dates';
import { formatMoney } from '../../../formatting/money';
import { colors, iconSizes, spacing, type Tone } from '../../../styles/tokens';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { AppText } from '../../ui/app-text/AppText';
import { Badge } from '../../ui/badge/Badge';
import { Card } from '../../ui/card/Card';
import { LabeledValue } from '../../ui/labeled-value/LabeledValue';

const TONES_BY_STATUS: Record<OrderStatus, Tone> = {
  pending: 'neutral',
  paid: 'profit',
  failed: 'loss',
  refunded: 'info',
};

export function OrderHistoryCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'orders' });
  const navigation = useNavigation();
  const getTitle = useAccountTitle();
  const { accountId, status, failureReason, refundedAt } = order;

  return (
    <Card
      title={getTitle(order.rules)}
      accessory={<Badge label={t(`status.${status}`)} tone={TONES_BY_STATUS[status]} />}
      onPress={
        accountId === null ? undefined : () => navigation.navigate('AccountDetail', { accountId })
      }
      accessibilityHint={t('openAccountHint')}
      style={styles.card}
    >
      <LabeledValue
        label={formatDateTime(order.createdAt)}
        value={formatMoney(order.amountCents)}
      />
      {failureReason !== null && <AppText color="secondary">{failureReason}</AppText>}
      {refundedAt !== null && (
        <AppText color="secondary">{t('refundedOn', { date: formatDate(refundedAt) })}</AppText>
      )}
      <View style={styles.footer}>
        <AppText variant="caption" color="muted" style={styles.reference}>
          {t('reference', { id: order.id })}
        </AppText>
        {accountId !== null && <ChevronRight size={iconSizes.sm} color={colors.textMuted} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center' },
  reference: { flex: 1 },
});
