import type { Payout } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../../formatting/dates';
import { colors, iconSizes, spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { PayoutStatusBadge } from '../payout-status-badge/PayoutStatusBadge';

export function PayoutHistoryRow({ payout }: { payout: Payout }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      style={styles.row}
      onPress={() => navigation.navigate('PayoutDetail', { payoutId: payout.id })}
    >
      <View style={styles.summary}>
        <MoneyText cents={payout.amountCents} />
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {formatDate(payout.createdAt)} · {payout.destination?.label}
        </AppText>
      </View>
      <PayoutStatusBadge status={payout.status} />
      <ChevronRight size={iconSizes.md} color={colors.textMuted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  summary: { flex: 1, gap: 2 },
});
