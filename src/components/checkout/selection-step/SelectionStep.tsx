import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { Button } from '../../ui/button/Button';
import { ScreenContainer } from '../../ui/screen-container/ScreenContainer';
import type { CheckoutStep } from '../checkout-flow/useCheckoutSteps';
import { StepHeading } from '../step-heading/StepHeading';

interface SelectionStepProps {
  step: CheckoutStep;
  /** The step's option cards. */
  children: ReactNode;
  notice?: ReactNode;
  disabledReason?: string | null;
  onContinue: () => void;
}

export function SelectionStep({
  step,
  children,
  notice,
  disabledReason,
  onContinue,
}: SelectionStepProps): ReactElement {
  const { t } = useTranslation('checkout');

  return (
    <ScreenContainer
      footer={<Button label={t('continue')} disabledReason={disabledReason} onPress={onContinue} />}
    >
      <StepHeading step={step} />
      {notice}
      <View role="radiogroup" aria-label={t(`stepTitle.${step}`)} style={styles.options}>
        {children}
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
