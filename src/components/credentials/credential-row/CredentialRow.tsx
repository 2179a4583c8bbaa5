import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fontSizes, spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';

const MASK = '••••••••••••';

interface CredentialRowProps {
  label: string;
  /** Null shows a mask. */
  value: string | null;
  description?: string;
  /** The row's buttons. */
  children?: ReactNode;
}

export function CredentialRow({
  label,
  value,
  description,
  children,
}: CredentialRowProps): ReactElement {
  const { t } = useTranslation('credentials');
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <AppText
            variant="figure"
            aria-label={value === null ? t('masked') : undefined}
            style={styles.value}
          >
            {value ?? MASK}
          </AppText>
        </View>
        {children}
      </View>
      {description ? (
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
  value: { fontSize: fontSizes.md, lineHeight: 24 },
});
