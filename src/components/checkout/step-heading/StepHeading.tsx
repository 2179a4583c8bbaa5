import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { CHECKOUT_STEPS, type CheckoutStep } from '../checkout-flow/useCheckoutSteps';

export function StepHeading({ step }: { step: CheckoutStep }): ReactElement {
  const { t } = useTranslation('checkout');
  const stepIndex = CHECKOUT_STEPS.indexOf(step);

  return (
    <View style={styles.heading}>
      <View aria-hidden style={styles.segments}>
        {CHECKOUT_STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <AppText variant="overline" color="muted">
        {t('stepPosition', { stepNumber: stepIndex + 1, stepCount: CHECKOUT_STEPS.length })}
      </AppText>
      <AppText variant="title" role="heading">
        {t(`stepTitle.${step}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
  segments: { flexDirection: 'row', gap: spacing.xxs, marginBottom: spacing.xs },
  segment: {
    flex: 1,
    height: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  reachedSegment: { backgroundColor: colors.accent },
});
