import {
  getBreachCalculation,
  type BreachEvidence,
  type BreachLine,
  type ChallengeRules,
} from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '../../../formatting/money';
import { formatBps } from '../../../formatting/numbers';
import { colors, radii, spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { Divider } from '../../ui/divider/Divider';
import { LabeledValue } from '../../ui/labeled-value/LabeledValue';
import { Notice } from '../../ui/notice/Notice';

interface CalculationCardProps {
  evidence: BreachEvidence;
  /** Supplies only the rates in the labels. */
  rules: ChallengeRules;
}

export function CalculationCard({ evidence, rules }: CalculationCardProps): ReactElement {
  const { t } = useTranslation('breach');
  const { sums, shortfallCents, usesEstimate } = getBreachCalculation(evidence);
  const rates = {
    dailyRate: formatBps(rules.dailyLossBps),
    drawdownRate: formatBps(rules.maxDrawdownBps),
  };

  function renderLine({ name, amountCents }: BreachLine): ReactElement {
    return (
      <LabeledValue
        key={name}
        label={t(`calculation.line.${name}`, rates)}
        value={formatMoney(amountCents)}
        color={name === 'equity' ? 'loss' : 'primary'}
      />
    );
  }

  return (
    <Card title={t('calculation.title')}>
      {sums.map(({ terms, total }) => (
        <View key={total.name} style={styles.sum}>
          {terms.map(renderLine)}
          <Divider />
          {renderLine(total)}
        </View>
      ))}
      <AppText variant="bodyStrong">
        {shortfallCents === 0
          ? t('calculation.atThreshold')
          : t('calculation.belowThreshold', { amount: formatMoney(shortfallCents) })}
      </AppText>
      {evidence.openTrades.length > 0 && (
        <AppText color="secondary">{t('calculation.finalBalance')}</AppText>
      )}
      {usesEstimate && (
        <Notice tone="warning" title={t('estimate.title')} message={t('estimate.message')} />
      )}
      <AppText variant="caption" color="muted">
        {t(`calculation.rule.${evidence.rule}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  sum: {
    gap: spacing.xs,
    marginHorizontal: -spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
});
