import type { ChallengeRules } from '@phasecrest/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, spacing } from '../../../styles/tokens';
import { useRuleRows } from '../../account/rule-rows/useRuleRows';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { LabeledValue } from '../../ui/labeled-value/LabeledValue';

export function AccountRulesCard({ rules }: { rules: ChallengeRules }): ReactElement {
  const { t } = useTranslation('accountDetail');
  const rows = useRuleRows(rules, 'long');
  const fixedLabel = (
    <View style={styles.fixedLabel}>
      <Lock size={iconSizes.sm} color={colors.textMuted} />
      <AppText variant="caption" color="muted">
        {t('rules.fixed')}
      </AppText>
    </View>
  );
  return (
    <Card title={t('rules.title')} accessory={fixedLabel}>
      {rows.map((row) => (
        <LabeledValue key={row.label} {...row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fixedLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
