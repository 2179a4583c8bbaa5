import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';

export function LoginSteps({ server }: { server: string }): ReactElement {
  const { t } = useTranslation('credentials', { keyPrefix: 'steps' });
  const steps = [t('open'), t('server', { server }), t('login')];
  return (
    <Card title={t('title')}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="figure" color="accent">
            {index + 1}
          </AppText>
          <AppText color="secondary" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
